import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/styles/colors';

const ARROW = 'M0 -38 L25 -4 H9 V35 H-9 V-4 H-25 Z';
const LETTER_N = 'M-4 -44 V-54 L4 -44 V-54';

const turn = (degrees) => `rotate(${Math.round(degrees + 360) % 360})`;

/** Points at the pin from the way that the phone faces, or from north without a `heading`. */
export default function BearingArrow({ bearing, heading, label }) {
  const facing = heading ?? 0;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={120} height={120} viewBox="-60 -60 120 120">
        <Circle r={60} fill={colors.ink} />
        <G transform={turn(-facing)}>
          <Path d={LETTER_N} fill="none" stroke={colors['muted-on-ink']} strokeWidth={2} strokeLinejoin="round" />
        </G>
        <G testID="arrow" transform={turn(bearing - facing)}>
          <Path d={ARROW} fill={colors.white} stroke={colors.white} strokeWidth={3} strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}
