import { Text, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '@domain/inputs/account';
import Labelled from '@/components/controls/Labelled';

const digitsOf = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH);

/** One unseen input lies over the boxes, so that typing, paste and autofill all work. */
export default function CodeBoxes({ code, error, onChange }) {
  const outline = (index) => {
    if (error) return 'border-2 border-danger';
    return index === code.length ? 'border-2 border-ink' : 'border border-edge';
  };
  return (
    <Labelled error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} className={`min-h-16 flex-1 items-center justify-center rounded-2xl ${outline(index)}`}>
              <Text className="text-2xl font-bold text-ink">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(digitsOf(text))}
          // iOS sends no touches to a view that is less than 1% opaque.
          className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        />
      </View>
    </Labelled>
  );
}
