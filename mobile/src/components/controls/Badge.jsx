import { Text, View } from 'react-native';

export default function Badge({ icon: Icon, label, color, ground }) {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: ground }}
    >
      {Icon && <Icon size={14} color={color} strokeWidth={2.5} />}
      <Text className="shrink text-sm font-semibold" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
