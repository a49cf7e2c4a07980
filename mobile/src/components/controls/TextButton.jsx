import { Pressable, Text } from 'react-native';

/** A lesser action, as words alone, that must not compete with the screen's pill. `onDark` is for the header. */
export default function TextButton({ label, danger, onDark, disabled, className = '', ...props }) {
  const color = onDark ? 'text-white' : danger ? 'text-danger' : 'text-link';
  return (
    <Pressable
      role="button"
      disabled={Boolean(disabled)}
      className={`min-h-12 min-w-12 justify-center px-2 active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Text className={`text-center text-base font-bold ${color}`}>{label}</Text>
    </Pressable>
  );
}
