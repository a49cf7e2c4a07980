import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flame from 'lucide-react-native/icons/flame';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/styles/colors';
import { PIN_SHAPE } from './mapLook';

const DROP = 'M28 58C22 50 7 41 7 26a21 21 0 0 1 42 0C49 41 34 50 28 58Z';

const SYNC_MARKS = {
  pending: { icon: CloudUpload, ground: colors.ink },
  refused: { icon: CircleAlert, ground: colors.danger },
};

function Mark({ icon: Icon, ground, side }) {
  return (
    <View
      className="absolute top-0 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-white"
      style={{ backgroundColor: ground, [side]: 0 }}
    >
      <Icon size={12} color={colors.white} strokeWidth={3} />
    </View>
  );
}

function Band({ band }) {
  return (
    <View className="my-0.5 h-2.5 w-[26px] flex-row gap-px overflow-hidden rounded-full">
      {band.split(',').map((color) => (
        <View key={color} className="flex-1" style={{ backgroundColor: color }} />
      ))}
    </View>
  );
}

/**
 * A drop with an icon, or a `band` of colours with commas between, over a short text. Its shoulders are marked for
 * urgency and unsent changes.
 */
export default function PinFace({ fill, color, icon: Icon, band, text, pressing, sync }) {
  return (
    <View aria-hidden className="flex-1">
      <View>
        <Svg width={PIN_SHAPE.width} height={PIN_SHAPE.height}>
          <Path d={DROP} fill={fill} stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
      </View>
      <View className="absolute inset-x-0 top-[7px] h-[38px] items-center justify-center">
        {band ? <Band band={band} /> : <Icon size={text ? 14 : 22} color={color} strokeWidth={2.5} />}
        {Boolean(text) && (
          <Text
            allowFontScaling={false}
            className="font-bold"
            style={{ color, fontSize: text.length > 3 ? 12 : 15, lineHeight: 17 }}
          >
            {text}
          </Text>
        )}
      </View>
      {pressing && <Mark icon={Flame} ground={colors.danger} side="right" />}
      {Boolean(sync) && <Mark {...SYNC_MARKS[sync]} side="left" />}
    </View>
  );
}
