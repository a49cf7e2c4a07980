import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { watchHeading } from '@/services/location/compass';
import { openLocationSettings } from '@/services/location/locationSettings';
import { readPosition, watchPosition } from '@/services/location/positionWatcher';

const watchNothing = () => () => {};

/**
 * Where the phone is: `position` is { lat, lng, accuracy, at }, or null rather than stale. `permission` is 'unknown',
 * 'granted' or 'denied'. The GPS runs only while the screen is in front.
 */
export function usePosition() {
  const isFocused = useIsFocused();
  const { permission, position } = useSyncExternalStore(isFocused ? watchPosition : watchNothing, readPosition);
  return { permission, position: isFocused ? position : null, openSettings: openLocationSettings };
}

/** Where the phone points, in degrees clockwise from north, or null without a compass. */
export function useHeading() {
  const isWatching = usePosition().position !== null;
  const [heading, setHeading] = useState(null);
  useEffect(() => {
    if (!isWatching) return;
    const stop = watchHeading(setHeading);
    return () => void stop();
  }, [isWatching]);
  return isWatching ? heading : null;
}
