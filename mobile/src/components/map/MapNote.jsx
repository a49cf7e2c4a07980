import { Pressable, Text, View } from 'react-native';
import { colors } from '@/styles/colors';

/** A short remark that floats on a map. `action` is { label, onPress }. */
export default function MapNote({ icon: Icon, text, action }) {
  return (
    <View
      role="status"
      className="max-w-full flex-row items-center gap-2 rounded-3xl border border-edge bg-white px-4"
      style={{ pointerEvents: action ? 'auto' : 'none' }}
    >
      <View>
        <Icon size={18} color={colors.ink} />
      </View>
      <Text numberOfLines={2} className="my-1.5 shrink text-sm font-semibold text-ink">
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-12 min-w-12 justify-center active:opacity-50"
        >
          <Text className="text-center text-base font-bold text-link">{action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}
