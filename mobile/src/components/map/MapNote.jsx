import { Text, View } from 'react-native';
import TextButton from '@/components/controls/TextButton';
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
      {action && <TextButton className="-mr-2" {...action} />}
    </View>
  );
}
