import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAlertLinks, useAlerts } from '@/hooks/alerts/useAlerts';
import { useBannerTime } from '@/hooks/alerts/useBannerTime';
import { useChime } from '@/hooks/alerts/useChime';
import { openTab } from '@/utils/navigation';
import { NewsContext } from './AlertBanner';
import { bannerWords, isOneTicket } from './bannerWords';

/** Sounds new alerts and hands them to the banners inside it. Those for several tickets lead to the Alerts tab. */
export default function AlertAnnouncer({ children }) {
  const { arrivals, dismissArrivals, open } = useAlerts();
  const navigation = useNavigation();
  const shownForMs = useBannerTime(arrivals);
  useAlertLinks();
  useChime(arrivals);

  useEffect(() => {
    if (arrivals.length === 0) return;
    const { lead, title } = bannerWords(arrivals);
    AccessibilityInfo.announceForAccessibility(`${lead}. ${title}`);
  }, [arrivals]);

  useEffect(() => {
    if (arrivals.length === 0) return undefined;
    const timer = setTimeout(dismissArrivals, shownForMs);
    return () => clearTimeout(timer);
  }, [arrivals, dismissArrivals, shownForMs]);

  function follow() {
    dismissArrivals();
    if (isOneTicket(arrivals)) open(arrivals[0]);
    else openTab(navigation, 'Alerts');
  }

  const news = arrivals.length > 0 ? { alerts: arrivals, follow, dismiss: dismissArrivals } : null;
  return <NewsContext value={news}>{children}</NewsContext>;
}
