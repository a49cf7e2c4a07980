import { View } from 'react-native';
import Row from './Row';

/** The whole row is the switch: the platform's own is too small for a glove. */
export default function SwitchRow({ value, onChange, ...row }) {
  const track = (
    <View className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-ink' : 'items-start bg-edge'}`}>
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return <Row role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} {...row} />;
}
