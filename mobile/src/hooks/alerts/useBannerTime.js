import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

// Long enough to pull a glove off. The Alerts tab keeps its badge afterwards.
const SHOWN_FOR_MS = 20_000;

const GLIMPSE_MS = 5000;

const showsSameNews = ({ name, params }, alerts) =>
  name === 'Alerts' || (name === 'TicketDetail' && alerts.every(({ ticketId }) => ticketId === params.ticketId));

/** How long the banner for `alerts` stays, in milliseconds. Call it outside any screen. */
export function useBannerTime(alerts) {
  const container = useNavigation();
  const watch = useCallback((listener) => container.addListener('state', listener), [container]);
  return useSyncExternalStore(watch, () =>
    container.isReady() && showsSameNews(container.getCurrentRoute(), alerts) ? GLIMPSE_MS : SHOWN_FOR_MS,
  );
}
