import { ActivityIndicator, Pressable, Text } from 'react-native';
import { colors } from '@/styles/colors';

const LOOKS = {
  primary: { ground: 'bg-ink', color: colors.white },
  secondary: { ground: 'bg-line', color: colors.ink },
  danger: { ground: 'bg-danger-pale', color: colors.danger },
  disabled: { ground: 'bg-line', color: colors.edge },
};

/** A pill. `className` places it, such as "flex-1" in a row. */
export default function Button({ label, icon: Icon, variant = 'primary', disabled, busy, className = '', ...props }) {
  const { ground, color } = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      disabled={Boolean(disabled || busy)}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70 ${ground} ${className}`}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon size={20} color={color} />}
      <Text className="shrink text-center text-base font-bold" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
