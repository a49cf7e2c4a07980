import { Text, View } from 'react-native';

export default function Avatar({ name, size = 48 }) {
  const [initial = '?'] = name?.trim() ?? '';
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-gray-300"
      style={{ width: size, height: size }}
    >
      <Text allowFontScaling={false} className="font-bold text-ink" style={{ fontSize: size * 0.42 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
