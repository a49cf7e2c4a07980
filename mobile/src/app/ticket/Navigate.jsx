import { useKeepAwake } from 'expo-keep-awake';
import Car from 'lucide-react-native/icons/car';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { issuePhotosOf } from '@domain/photo-rules';
import { isAssignee } from '@domain/roles';
import { ticketLabel } from '@domain/ticket-label';
import Button from '@/components/controls/Button';
import Notice from '@/components/controls/Notice';
import Screen from '@/components/controls/Screen';
import MapButton from '@/components/map/MapButton';
import PlanMap from '@/components/map/PlanMap';
import Guidance from '@/components/navigate/Guidance';
import PhotoTile from '@/components/photo/PhotoTile';
import MoveControl from '@/components/ticket/MoveControl';
import WithTicket from '@/components/ticket/WithTicket';
import { useWayToPin } from '@/hooks/map/useWayToPin';
import { openDrivingDirections } from '@/services/location/drivingDirections';
import { showError } from '@/utils/toast';

/** From farther away, fitting both ends would shrink the plan to a dot. */
const ON_SITE_M = 1500;

function WayToPin({ ticket, member, steps }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const location = useWayToPin(ticket);
  const { way, position } = location;
  const map = useRef(null);
  const [isPanned, setIsPanned] = useState(false);
  const pins = useMemo(() => [ticket], [ticket]);
  const [before] = issuePhotosOf(ticket);
  const next = isAssignee(ticket, member) && steps.next;

  function recentre() {
    map.current.showFocus();
    setIsPanned(false);
  }

  const drive = () => openDrivingDirections(ticket).catch(() => showError('This phone has no maps app to open.'));

  return (
    <Screen
      wide
      title={`Navigate to ${ticketLabel(ticket)}`}
      subtitle={ticket.title}
      actions={
        before && <PhotoTile ticket={ticket} photo={before} label="What to look for" className="mx-1 h-12 w-12" />
      }
      footer={
        (next || !way?.hasArrived) && (
          <View className="flex-row gap-2">
            {!way?.hasArrived && (
              <Button variant="secondary" className="flex-1" icon={Car} label="Drive there" onPress={drive} />
            )}
            {next && <MoveControl ticket={ticket} action={next} className="flex-1" />}
          </View>
        )
      }
    >
      {ticket.status === 'cancelled' && (
        <View className="bg-white px-4 pt-3">
          <Notice tone="warning" title="This ticket is cancelled" />
        </View>
      )}
      <Guidance {...location} />
      <View className="flex-1">
        <PlanMap
          ref={map}
          interactive
          projectId={ticket.projectId}
          planId={ticket.planId}
          tickets={pins}
          position={position}
          focus={way?.distance <= ON_SITE_M ? [ticket, position] : pins}
          onGesture={() => setIsPanned(true)}
        />
        {isPanned && (
          <View className="absolute bottom-3 right-3 z-[1000]">
            <MapButton icon={Scan} text="Back to the pin" onPress={recentre} />
          </View>
        )}
      </View>
    </Screen>
  );
}

export default function Navigate({ route }) {
  return <WithTicket ticketId={route.params.ticketId} title="Navigate" view={WayToPin} />;
}
