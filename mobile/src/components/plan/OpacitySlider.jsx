import Slider from '@react-native-community/slider';
import { useField } from 'formik';
import { Text, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { colors } from '@/styles/colors';

const percentOf = (opacity) => Math.round(opacity * 100);

export default function OpacitySlider() {
  const [{ value }, , { setValue }] = useField('opacity');
  const [min, max, now] = [LIMITS.planOpacity.min, LIMITS.planOpacity.max, value].map(percentOf);
  return (
    <View className="flex-row items-center gap-3">
      <Text className="text-base font-semibold text-ink">Opacity</Text>
      <Slider
        aria-label="Opacity"
        aria-valuenow={now}
        style={{ flex: 1, height: 48 }}
        minimumValue={min}
        maximumValue={max}
        step={5}
        value={now}
        thumbSize={28}
        thumbTintColor={colors.ink}
        minimumTrackTintColor={colors.ink}
        maximumTrackTintColor={colors.edge}
        onValueChange={(percent) => setValue(Math.round(percent) / 100)}
      />
      <Text className="min-w-12 text-right text-base text-body">{now}%</Text>
    </View>
  );
}
