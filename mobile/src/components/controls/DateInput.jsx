import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { colors } from '@/styles/colors';
import { calendarDate, formatDay, fromCalendarDate } from '@/utils/dates';
import Button from './Button';
import Sheet from './Sheet';

/** A calendar date, YYYY-MM-DD or null, from the phone's own calendar. */
export default function DateInput({ label, value, onChange }) {
  const [shown, setShown] = useState(null);

  function open() {
    const day = fromCalendarDate(value ?? calendarDate());
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setShown(day);
    DateTimePickerAndroid.open({ mode: 'date', value: day, onValueChange: (_, date) => onChange(calendarDate(date)) });
  }

  // iOS reports no tap on the day that is already marked, so the choice needs a button.
  function confirm() {
    onChange(calendarDate(shown));
    setShown(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${value ? formatDay(value) : 'none'}`}
        onPress={open}
        className="min-h-14 flex-row items-center gap-2 rounded-2xl border border-edge bg-white px-4 active:opacity-70"
      >
        <Text className={`flex-1 text-base ${value ? 'text-ink' : 'text-muted'}`}>
          {value ? formatDay(value) : 'None'}
        </Text>
        <Calendar size={20} color={colors.ink} />
      </Pressable>
      {shown && (
        <Sheet visible title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.ink}
            value={shown}
            onValueChange={(_, date) => setShown(date)}
          />
          <Button label="Set date" onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
