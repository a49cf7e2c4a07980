import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/styles/colors';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export default function Logo() {
  return (
    <View className="items-center gap-2">
      <Svg width={88} height={88} viewBox="0 0 96 96">
        <Path d="M32 62H18L6 88h84L78 62H64" stroke={colors.white} strokeWidth={5} {...STROKE} />
        <Path d="M48 6a26 26 0 0 0-26 26c0 18 26 44 26 44s26-26 26-44A26 26 0 0 0 48 6Z" fill={colors.white} />
        <Path d="m37 32 8 8 14-15" stroke={colors.ink} strokeWidth={6} {...STROKE} />
      </Svg>
      <Text className="text-4xl font-bold text-white">Jobsite</Text>
      <Text className="text-center text-base text-muted-on-ink">Pin it. Send it. See it fixed.</Text>
    </View>
  );
}
