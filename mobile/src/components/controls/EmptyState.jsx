import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';

/** Fills a screen that has nothing to list. Children are its buttons. */
export default function EmptyState({ icon: Icon, title, text, children }) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-line">
        <Icon size={36} color={colors.muted} />
      </View>
      <Text className="text-center text-lg font-semibold text-ink">{title}</Text>
      {Boolean(text) && <Text className="text-center text-base text-muted">{text}</Text>}
      {children && <View className="mt-2 w-full max-w-xs gap-3">{children}</View>}
    </View>
  );
}
