import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Long enough to pull a glove off. The Alerts tab keeps its badge afterwards.
const SHOWN_FOR_MS = 20_000;

const GLIMPSE_MS = 5000;

const HEADER_HEIGHT = 56;

const SCREENS_WITHOUT_BACK = ['Projects', 'MyTickets', 'Alerts', 'Settings'];

/**
 * Where the banner for `alerts` lies, and for how long. It hangs below a header that has Back, and soon leaves a screen
 * that shows the same news. Call it outside any screen.
 */
export function useBannerPlace(alerts) {
  const container = useNavigation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const watch = useCallback((listener) => container.addListener('state', listener), [container]);
  const route = () => (container.isReady() ? container.getCurrentRoute() : undefined);
  const screen = useSyncExternalStore(watch, () => route()?.name);
  const openId = useSyncExternalStore(watch, () => route()?.params?.ticketId);

  const isShownAlready =
    screen === 'Alerts' || (screen === 'TicketDetail' && alerts.every(({ ticketId }) => ticketId === openId));
  const header = SCREENS_WITHOUT_BACK.includes(screen) ? 0 : HEADER_HEIGHT * Math.max(1, fontScale);
  return { top: insets.top + header + 8, shownForMs: isShownAlready ? GLIMPSE_MS : SHOWN_FOR_MS };
}
