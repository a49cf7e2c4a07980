import { Text, View } from 'react-native';

/** The frame of any form control: its label above, its error or hint below. */
export default function Labelled({ label, error, hint, children }) {
  return (
    <View className="gap-1.5">
      {Boolean(label) && <Text className="text-base font-semibold text-ink">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} className={`text-sm ${error ? 'text-danger' : 'text-muted'}`}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}
