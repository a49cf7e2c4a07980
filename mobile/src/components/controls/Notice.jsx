import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';
import TextButton from './TextButton';

const TONES = {
  info: { ground: 'bg-tint', color: colors.ink, icon: Info },
  success: { ground: 'bg-success-pale', color: colors.success, icon: CircleCheck },
  warning: { ground: 'bg-warning-pale', color: colors.warning, icon: TriangleAlert },
  danger: { ground: 'bg-danger-pale', color: colors.danger, icon: CircleAlert },
};

/** A message in place. `action` is { label, onPress }; children go under the text. */
export default function Notice({ tone = 'info', icon, title, text, action, children }) {
  const { ground, color } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} className={`rounded-2xl px-4 ${ground}`}>
      <View className="flex-row items-center gap-3">
        <Icon size={20} color={color} />
        <View className="flex-1 gap-0.5 py-3">
          {Boolean(title) && (
            <Text className="text-base font-semibold" style={{ color }}>
              {title}
            </Text>
          )}
          {Boolean(text) && <Text className="text-base text-ink">{text}</Text>}
        </View>
        {action && <TextButton {...action} />}
      </View>
      {children && <View className="gap-2 pb-4">{children}</View>}
    </View>
  );
}
