import { Picker } from '@react-native-picker/picker';
import { useField } from 'formik';
import { Platform, View } from 'react-native';
import { PRIORITIES, PRIORITY_LABELS } from '@domain/priorities';
import Labelled from '@/components/controls/Labelled';
import { colors } from '@/styles/colors';

// iOS draws a wheel, Android a menu and a browser a <select>.
const WHEEL = { height: 120, fontSize: 18, color: colors.ink };
const STYLE = Platform.select({
  android: { height: 54, color: colors.ink },
  web: {
    height: 54,
    paddingLeft: 4,
    fontFamily: 'System',
    fontSize: 16,
    color: colors.ink,
    backgroundColor: colors.white,
  },
});

export default function PriorityField() {
  const [{ value }, , { setValue }] = useField('priority');
  return (
    <Labelled label="Priority">
      <View className="overflow-hidden rounded-2xl border border-edge px-2">
        <Picker
          {...Platform.select({ web: { 'aria-label': 'Priority' }, default: { accessibilityLabel: 'Priority' } })}
          mode="dropdown"
          style={STYLE}
          itemStyle={WHEEL}
          selectedValue={value}
          onValueChange={(priority) => setValue(priority)}
        >
          {PRIORITIES.map((priority) => (
            <Picker.Item key={priority} value={priority} label={PRIORITY_LABELS[priority]} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}
