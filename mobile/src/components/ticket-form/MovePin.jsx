import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCoordinates, readCoordinates } from '@domain/coordinates';
import { ticketFields } from '@domain/inputs/ticket';
import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Overlay from '@/components/controls/Overlay';
import Screen from '@/components/controls/Screen';
import CoordinatesBox from '@/components/map/CoordinatesBox';
import Crosshair from '@/components/map/Crosshair';
import { SPOT_ZOOM } from '@/components/map/mapLook';
import MapToolbar from '@/components/map/MapToolbar';
import PlanMap from '@/components/map/PlanMap';
import { usePinAim } from '@/hooks/map/usePinAim';

const pinInput = ticketFields.pick({ lat: true, lng: true });

function readPin(text) {
  const { point, fault } = readCoordinates(text);
  const problem = fault ?? pinInput.safeParse(point).error?.issues[0].message;
  return problem ? { problem } : { point };
}

/** Slides the plan under a crosshair, where a dragged pin would be hidden by the finger. */
export default function MovePin({ projectId, planId, point, onMove, onClose }) {
  const aim = usePinAim();
  const [centre, setCentre] = useState(point);
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);

  function type(text) {
    setTyped(text);
    setProblem(null);
    aim.aimByHand();
    const pin = readPin(text).point;
    if (pin) aim.map.current.centreOn(pin, SPOT_ZOOM);
  }

  const leavingTyped = (action) => () => {
    setTyped(null);
    setProblem(null);
    action();
  };

  function confirm() {
    if (point && aim.isUntouched) return onClose();
    const pin = typed === null ? { point: aim.point() } : readPin(typed);
    if (pin.problem) setProblem(pin.problem);
    else onMove(pin.point);
  }

  const footer = (
    <>
      <CoordinatesBox
        aria-label="Coordinates"
        value={typed ?? (centre ? formatCoordinates(centre) : '')}
        error={problem}
        onChangeText={type}
      />
      <Button icon={MapPin} label="Put the pin here" onPress={confirm} />
    </>
  );

  return (
    <Overlay label="Move the pin" onClose={onClose}>
      <Screen
        wide
        title="Move the pin"
        subtitle="Slide the map under the crosshair"
        leading={<IconButton onDark icon={X} label="Close" onPress={onClose} />}
        footer={footer}
      >
        <View className="flex-1">
          <PlanMap
            ref={aim.map}
            interactive
            {...{ projectId, planId }}
            position={aim.position}
            focus={point ? [point] : undefined}
            onGesture={leavingTyped(aim.aimByHand)}
            onSettle={setCentre}
          />
          <Crosshair />
          <MapToolbar map={aim.map} isFollowing={aim.isFollowing} onLocate={leavingTyped(aim.follow)} />
        </View>
      </Screen>
    </Overlay>
  );
}
