import { Image } from 'expo-image';
import { Text, View } from 'react-native';

function Corner({ text, className }) {
  return (
    <View className={`absolute h-8 w-8 items-center justify-center rounded-full bg-ink ${className}`}>
      <Text allowFontScaling={false} className="text-xs font-bold text-white">
        {text}
      </Text>
    </View>
  );
}

/** The chosen sheet before it has a place on the map, with the two corners that the form asks for. */
export default function PlacingGuide({ uri, aspect }) {
  return (
    <View className="pointer-events-none w-full max-w-xl flex-row items-center gap-5 rounded-2xl bg-white p-4 md:flex-col md:p-6">
      <View className="h-24 w-28 items-center justify-center md:h-80 md:w-80">
        <View className="border border-edge" style={{ aspectRatio: aspect, [aspect > 1 ? 'width' : 'height']: '100%' }}>
          <Image source={{ uri }} accessibilityLabel="The chosen sheet" contentFit="fill" style={{ flex: 1 }} />
          <Corner text="SW" className="-bottom-3 -left-3" />
          <Corner text="NE" className="-right-3 -top-3" />
        </View>
      </View>
      <Text className="shrink text-base text-ink">
        Find these two corners in any maps app, and paste their coordinates here.
      </Text>
    </View>
  );
}
