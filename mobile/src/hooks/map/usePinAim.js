import { useEffect, useRef, useState } from 'react';
import { isInside } from '@domain/geometry';
import { usePosition } from './usePosition';

// A vaguer fix than this could put the pin on the wrong lot, so it is used only when asked for.
const TRUSTED_ACCURACY_M = 30;

const FOLLOWING_ZOOM = 18;

/**
 * Where the next pin goes: where the user stands on the plan, until they move the map, and from then on at its
 * crosshair. "Centre on me" goes back to their position. `map` is the ref for the PlanMap.
 */
export function usePinAim(plan) {
  const map = useRef(null);
  const { position, permission, openSettings } = usePosition();
  const [mode, setMode] = useState('untouched');
  const isFollowing = mode === 'following';
  const isTrusted = position && position.accuracy <= TRUSTED_ACCURACY_M && (!plan || isInside(position, plan));
  const isAtMe = Boolean(isFollowing ? position : mode === 'untouched' && isTrusted);

  useEffect(() => {
    if (isFollowing && position) map.current?.centreOn(position);
  }, [isFollowing, position]);

  return {
    map,
    position,
    isAtMe,
    isFollowing,
    isUntouched: mode === 'untouched',
    /** A fix that is still to come could change the aim. */
    awaitsFix: mode !== 'aiming' && permission !== 'denied' && !position,
    point: () => (isAtMe ? { lat: position.lat, lng: position.lng } : map.current?.centre()),
    aimByHand: () => setMode('aiming'),
    follow() {
      if (permission === 'denied') return openSettings();
      if (position) map.current.centreOn(position, FOLLOWING_ZOOM);
      setMode('following');
    },
    showAll() {
      setMode('untouched');
      map.current?.showFocus();
    },
  };
}
