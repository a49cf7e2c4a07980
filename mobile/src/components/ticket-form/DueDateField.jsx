import { useField } from 'formik';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import DateInput from '@/components/controls/DateInput';
import IconButton from '@/components/controls/IconButton';
import Labelled from '@/components/controls/Labelled';
import { calendarDate } from '@/utils/dates';

export default function DueDateField() {
  const [{ value }, { touched, error }, { setValue }] = useField('dueDate');
  const hint = value && value < calendarDate() ? 'This day has passed, so the ticket will show as overdue.' : '';
  return (
    <Labelled label="Due date (optional)" error={touched && error} hint={hint}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DateInput label="Due date" value={value} onChange={setValue} />
        </View>
        {Boolean(value) && (
          <IconButton icon={X} label="Clear the due date" className="bg-line" onPress={() => setValue(null)} />
        )}
      </View>
    </Labelled>
  );
}
