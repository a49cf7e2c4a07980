import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/styles/colors';

const turn = (degrees) => `rotate(${Math.round(degrees + 360) % 360})`;

/** Points at the pin from the way that the phone faces, or from north without a `heading`. The red tick is north. */
export default function BearingArrow({ bearing, heading, label }) {
  const facing = heading ?? 0;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={120} height={120} viewBox="-60 -60 120 120">
        <Circle r={60} fill={colors.ink} />
        <G transform={turn(-facing)}>
          <Path d="M0 -59 L5 -49 H-5 Z" fill="#f87171" />
        </G>
        <G testID="arrow" transform={turn(bearing - facing)}>
          <Path d="M0 -42 L27 30 L0 16 L-27 30 Z" fill={colors.white} />
        </G>
      </Svg>
    </View>
  );
}
