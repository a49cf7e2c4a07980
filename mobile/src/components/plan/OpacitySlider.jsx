import { useField } from 'formik';
import { Text, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import Slider from './Slider';

const percentOf = (opacity) => Math.round(opacity * 100);

export default function OpacitySlider() {
  const [{ value }, , { setValue }] = useField('opacity');
  const [min, max, now] = [LIMITS.planOpacity.min, LIMITS.planOpacity.max, value].map(percentOf);
  return (
    <View className="flex-row items-center gap-3">
      <Text className="text-base font-semibold text-ink">Opacity</Text>
      <Slider
        label="Opacity"
        min={min}
        max={max}
        step={5}
        value={now}
        onChange={(percent) => setValue(Math.round(percent) / 100)}
      />
      <Text className="min-w-12 text-right text-base text-body">{now}%</Text>
    </View>
  );
}
