import Check from 'lucide-react-native/icons/check';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { ActivityIndicator, Text, View } from 'react-native';
import Notice from '@/components/controls/Notice';
import { useHeading } from '@/hooks/map/usePosition';
import { colors } from '@/styles/colors';
import { compassPoint, formatDistance } from '@/utils/distances';
import BearingArrow from './BearingArrow';

/** Past this, "the spot" is a wide circle, and the reader should not trust it alone. */
const WEAK_GPS_M = 15;

const PANEL = 'min-h-[152px] flex-row items-center gap-4 p-4';

const accuracyText = (accuracy) => (accuracy == null ? 'GPS accuracy unknown' : `GPS ±${formatDistance(accuracy)}`);

function Arrived({ distance, accuracy }) {
  return (
    <View className={`${PANEL} bg-success-pale`}>
      <View className="h-20 w-20 items-center justify-center rounded-full bg-success">
        <Check size={44} strokeWidth={3} color={colors.white} />
      </View>
      <View className="flex-1 gap-1">
        <Text role="alert" className="text-2xl font-bold text-success">
          You're at the spot
        </Text>
        <Text className="text-base text-ink">
          {formatDistance(distance)} from the pin · {accuracyText(accuracy)}
        </Text>
        {accuracy > WEAK_GPS_M && <Text className="text-sm text-body">GPS is weak here, so check the plan too.</Text>}
      </View>
    </View>
  );
}

function OnTheWay({ distance, bearing, accuracy }) {
  const heading = useHeading();
  const direction = compassPoint(bearing);
  return (
    <View className={`${PANEL} bg-white`}>
      <BearingArrow bearing={bearing} heading={heading} label={`The pin is to the ${direction}`} />
      <View className="flex-1">
        <Text testID="distance" numberOfLines={1} adjustsFontSizeToFit className="text-[40px] font-bold text-ink">
          {formatDistance(distance)}
        </Text>
        <Text className="text-lg font-semibold text-ink">Head {direction}</Text>
        <Text className="text-sm text-muted">{accuracyText(accuracy)}</Text>
        {heading === null && <Text className="text-sm text-muted">No compass: north is up</Text>}
      </View>
    </View>
  );
}

/** How to get to the pin, or why that is not known. The props are useWayToPin's. */
export default function Guidance({ way, permission, openSettings }) {
  if (way) return way.hasArrived ? <Arrived {...way} /> : <OnTheWay {...way} />;
  if (permission === 'denied') {
    return (
      <View className="bg-white p-4">
        <Notice
          tone="warning"
          icon={LocateOff}
          title="Location off — your position is hidden"
          text="The pin is on the plan below."
          action={{ label: 'Settings', onPress: openSettings }}
        />
      </View>
    );
  }
  return (
    <View role="status" className={`${PANEL} bg-white`}>
      <View className="h-[120px] w-[120px] items-center justify-center rounded-full bg-page">
        <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      </View>
      <View className="flex-1 gap-1">
        <Text className="text-lg font-semibold text-ink">Finding your position…</Text>
        <Text className="text-sm text-muted">It is quicker under open sky.</Text>
      </View>
    </View>
  );
}
