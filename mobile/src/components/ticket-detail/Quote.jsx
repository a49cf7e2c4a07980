import { Text, View } from 'react-native';

/** Someone's own words, in a grey bubble. */
export default function Quote({ author, text }) {
  return (
    <View className="rounded-xl rounded-tl-none bg-page px-3 py-2">
      {Boolean(author) && <Text className="text-sm font-bold text-ink">{author}</Text>}
      <Text selectable className="text-base text-body">
        {text}
      </Text>
    </View>
  );
}
