import { Pressable, Text } from 'react-native';
import { colors } from '@/styles/colors';

/** A choice. `role` is "checkbox" for a filter, "radio" for one of several, or "button" for a suggestion. */
export default function Chip({ label, icon: Icon, iconColor = colors.ink, selected, role = 'checkbox', ...props }) {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-1 active:opacity-70 ${selected ? 'border-ink bg-ink' : 'border-edge bg-white'}`}
      {...props}
    >
      {Icon && <Icon size={18} color={selected ? colors.white : iconColor} />}
      <Text className={`shrink text-base font-semibold ${selected ? 'text-white' : 'text-ink'}`}>{label}</Text>
    </Pressable>
  );
}
