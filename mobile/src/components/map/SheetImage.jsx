import { Image } from 'expo-image';
import { View } from 'react-native';
import { cornersOf, pixelOf } from '@/utils/mercator';

// The image is laid out once and then scaled, since a view the size of a zoomed sheet would exhaust a phone's memory.
const DRAWN = { width: 1024, height: 1024 };

/** A sheet at its `bounds` in a map's `view`, as an ordinary image. */
export default function SheetImage({ uri, label, bounds, view, opacity = 1 }) {
  const [southWest, northEast] = cornersOf(bounds).map((corner) => pixelOf(corner, view));
  const style = {
    ...DRAWN,
    opacity,
    position: 'absolute',
    pointerEvents: 'none',
    left: (southWest.x + northEast.x - DRAWN.width) / 2,
    top: (southWest.y + northEast.y - DRAWN.height) / 2,
    transform: [
      { scaleX: (northEast.x - southWest.x) / DRAWN.width },
      { scaleY: (southWest.y - northEast.y) / DRAWN.height },
    ],
  };
  return (
    <View testID="sheet" style={style}>
      <Image source={{ uri }} accessibilityLabel={label} contentFit="fill" style={DRAWN} />
    </View>
  );
}
