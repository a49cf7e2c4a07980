import NativeSlider from '@react-native-community/slider';
import { colors } from '@/styles/colors';

export default function Slider({ label, min, max, step, value, onChange }) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      style={{ flex: 1, height: 48 }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      thumbTintColor={colors.ink}
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.edge}
      onValueChange={onChange}
    />
  );
}
