import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAlerts } from './useAlerts';

// An alert is in the list a moment before it is on the banner.
const BANNER_LAG_MS = 200;

function watchApp(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Marks a ticket's alerts as seen while it is on the screen; a phone in a pocket has seen nothing. An alert that comes
 * while the ticket is open has its banner and its sound first.
 */
export function useMarkSeen(ticketId) {
  const { query, arrivals, markTicketSeen } = useAlerts();
  const isInFront = useSyncExternalStore(watchApp, () => AppState.currentState === 'active');
  const isShown = useIsFocused() && isInFront;
  const newest = query.data?.find((alert) => alert.ticketId === ticketId && !alert.seenAt);
  const isOnBanner = arrivals.some(({ id }) => id === newest?.id);

  const shownSince = useRef(null);
  useEffect(() => {
    shownSince.current = isShown ? (shownSince.current ?? Date.now()) : null;
    if (!isShown || !newest) return undefined;
    if (Date.parse(newest.at) < shownSince.current) return void markTicketSeen(ticketId);
    if (isOnBanner) return undefined;
    const timer = setTimeout(markTicketSeen, BANNER_LAG_MS, ticketId);
    return () => clearTimeout(timer);
  }, [isShown, newest, isOnBanner, markTicketSeen, ticketId]);
}
