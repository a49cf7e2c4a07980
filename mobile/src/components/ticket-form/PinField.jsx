import { useIsFocused } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Move from 'lucide-react-native/icons/move';
import { useMemo, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { formatCoordinates } from '@domain/coordinates';
import Labelled from '@/components/controls/Labelled';
import PlanMap from '@/components/map/PlanMap';
import { usePosition } from '@/hooks/map/usePosition';
import { colors } from '@/styles/colors';
import MovePin from './MovePin';
import NearbyTickets from './NearbyTickets';

/** The pin on a strip of the plan, with its coordinates and the way to move it. */
export default function PinField({ projectId, planId, ticket, exceptId }) {
  const { values, errors, submitCount, setValues } = useFormikContext();
  const isFocused = useIsFocused();
  const { position } = usePosition();
  const [isMoving, setMoving] = useState(false);
  const { lat, lng, priority } = values;
  const { status = 'draft', number } = ticket ?? {};
  const pins = useMemo(
    () => (lat === null ? [] : [{ id: 'pin', title: 'Pin', status, number, priority, lat, lng }]),
    [lat, lng, priority, status, number],
  );
  const [pin] = pins;

  function moveTo(point) {
    setValues({ ...values, ...point });
    setMoving(false);
  }

  return (
    <>
      <Labelled error={submitCount > 0 && (errors.lat || errors.lng) && 'Place the pin on the map.'}>
        <Pressable
          role="button"
          aria-label={pin ? `Move pin from ${formatCoordinates(pin)}` : 'Place pin'}
          onPress={() => setMoving(true)}
          className="overflow-hidden rounded-2xl border border-edge active:opacity-70"
        >
          {/* The map is taller than its frame, so that the pin's head and not its tip is in the middle. */}
          <View aria-hidden className="h-24 overflow-hidden">
            <View className="h-36">
              <PlanMap projectId={projectId} planId={planId} tickets={pins} position={position} focus={pin && pins} />
            </View>
          </View>
          <View className="min-h-11 flex-row items-center gap-2 border-t border-line px-4">
            <Text className="flex-1 text-sm text-body">{pin ? formatCoordinates(pin) : 'No pin yet'}</Text>
            <Move size={18} color={colors.link} />
            <Text className="text-base font-bold text-link">{pin ? 'Move pin' : 'Place pin'}</Text>
          </View>
        </Pressable>
      </Labelled>
      {pin && <NearbyTickets projectId={projectId} lat={lat} lng={lng} exceptId={exceptId} />}
      {isMoving && isFocused && (
        <MovePin {...{ projectId, planId }} point={pin} onMove={moveTo} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
