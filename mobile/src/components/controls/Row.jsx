import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, Text, View } from 'react-native';
import { colors } from '@/styles/colors';

/** A line of a Group or a Sheet. With `onPress` it is a button that ends in a chevron, unless `trailing` is given. */
export default function Row({ icon: Icon, leading, title, detail, trailing, danger, onPress, ...props }) {
  const Frame = onPress ? Pressable : View;
  const color = danger ? colors.danger : colors.ink;
  return (
    <Frame
      {...(onPress && { role: 'button', onPress })}
      className={`min-h-16 flex-row items-center gap-3 px-4 py-2 ${onPress ? 'active:bg-tint' : ''}`}
      {...props}
    >
      {Icon ? <Icon size={22} color={color} /> : leading}
      <View className="flex-1">
        <Text className="text-base font-medium" style={{ color }}>
          {title}
        </Text>
        {Boolean(detail) && <Text className="text-sm text-muted">{detail}</Text>}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.muted} />)}
    </Frame>
  );
}
