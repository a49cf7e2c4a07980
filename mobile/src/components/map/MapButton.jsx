import { Pressable, Text } from 'react-native';
import { colors } from '@/styles/colors';

/** A white button that floats on a map. `text` goes beside the icon; `lit` marks a mode that is on. */
export default function MapButton({ icon: Icon, label, text, lit, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border active:opacity-70 ${text ? 'px-3.5' : ''} ${lit ? 'border-link bg-link' : 'border-edge bg-white'}`}
      {...props}
    >
      <Icon size={22} color={lit ? colors.white : colors.ink} />
      {Boolean(text) && (
        <Text maxFontSizeMultiplier={1.2} className="text-base font-bold text-ink">
          {text}
        </Text>
      )}
    </Pressable>
  );
}
