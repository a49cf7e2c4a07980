import { Pressable } from 'react-native';
import { colors } from '@/styles/colors';

/** `label` is its accessible name. `onDark` is for the header and the drawer. */
export default function IconButton({ icon: Icon, label, onDark, color, disabled, className = '', ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={Boolean(disabled)}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon size={24} color={color ?? (onDark ? colors.white : colors.ink)} />
    </Pressable>
  );
}
