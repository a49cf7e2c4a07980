import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/styles/colors';

// Open in the middle, so that the spot itself stays in sight.
const SIGHT = 'M32 4v19M32 41v19M4 32h19M41 32h19M32 14a18 18 0 0 1 0 36a18 18 0 0 1 0-36M32 32h.01';

/** Marks the centre of the map under it. */
export default function Crosshair() {
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
      <View role="img" aria-label="Crosshair">
        <Svg width={64} height={64} fill="none" strokeLinecap="round">
          <Path d={SIGHT} stroke={colors.white} strokeWidth={7} />
          <Path d={SIGHT} stroke={colors.ink} strokeWidth={3} />
        </Svg>
      </View>
    </View>
  );
}
