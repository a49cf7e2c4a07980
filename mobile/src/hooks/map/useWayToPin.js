import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';
import { bearingBetween, distanceBetween, isAtTheSpot } from '@domain/geometry';
import { usePosition } from './usePosition';

const ARRIVAL_BUZZ = [0, 200, 100, 200];

function wayBetween(position, pin) {
  const distance = distanceBetween(position, pin);
  const { accuracy } = position;
  return { distance, accuracy, bearing: bearingBetween(position, pin), hasArrived: isAtTheSpot(distance, accuracy) };
}

/** usePosition, plus `way`: { distance, bearing, accuracy, hasArrived } or null. Vibrates on arrival. */
export function useWayToPin(pin) {
  const location = usePosition();
  const way = location.position && wayBetween(location.position, pin);

  // A fix wanders in and out at the edge of the spot, so it takes twice the distance to have left.
  const hasLeft = way && !isAtTheSpot(way.distance / 2, way.accuracy);
  const hasArrived = way?.hasArrived;
  const isExpected = useRef(true);
  useEffect(() => {
    if (hasArrived && isExpected.current) Vibration.vibrate(ARRIVAL_BUZZ);
    if (hasArrived || hasLeft) isExpected.current = !hasArrived;
  }, [hasArrived, hasLeft]);

  return { ...location, way };
}
