import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, Text, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { alertHeadline } from '@domain/alerts';
import IconButton from '@/components/controls/IconButton';
import { useAlertLinks, useAlerts } from '@/hooks/alerts/useAlerts';
import { useBannerPlace } from '@/hooks/alerts/useBannerPlace';
import { useChime } from '@/hooks/alerts/useChime';
import { colors } from '@/styles/colors';
import { openTab } from '@/utils/navigation';

const isOneTicket = (alerts) => alerts.every(({ ticketId }) => ticketId === alerts[0].ticketId);

/** `alerts` are newest first, and of one ticket's only the newest still holds. */
function wordsFor(alerts) {
  const urgent = alerts.filter(({ priority }) => priority === 'urgent').length;
  const [first] = alerts;
  if (isOneTicket(alerts)) {
    const lead = `${urgent ? 'Urgent: ' : ''}${alertHeadline(first)}`;
    return { urgent, lead, title: first.title, note: first.note && `“${first.note}”` };
  }
  const lead = [...new Set(alerts.map(({ actorName }) => actorName))].join(', ');
  return { urgent, lead, title: `${alerts.length} new alerts${urgent ? `, ${urgent} urgent` : ''}` };
}

/** Lies over whichever screen is open. Alerts for several tickets are one banner, which leads to the Alerts tab. */
export default function AlertBanner() {
  const { arrivals, dismissArrivals, open } = useAlerts();
  const navigation = useNavigation();
  const { top, shownForMs } = useBannerPlace(arrivals);
  useAlertLinks();
  useChime(arrivals);

  useEffect(() => {
    if (arrivals.length === 0) return;
    const { lead, title } = wordsFor(arrivals);
    AccessibilityInfo.announceForAccessibility(`${lead}. ${title}`);
  }, [arrivals]);

  useEffect(() => {
    if (arrivals.length === 0) return undefined;
    const timer = setTimeout(dismissArrivals, shownForMs);
    return () => clearTimeout(timer);
  }, [arrivals, dismissArrivals, shownForMs]);

  if (arrivals.length === 0) return null;
  const { urgent, lead, title, note } = wordsFor(arrivals);

  function follow() {
    dismissArrivals();
    if (isOneTicket(arrivals)) open(arrivals[0]);
    else openTab(navigation, 'Alerts');
  }

  return (
    <Animated.View
      entering={FadeInUp}
      style={{ position: 'absolute', top, left: 8, right: 8, pointerEvents: 'box-none' }}
    >
      <View
        role="alert"
        className={`w-full max-w-xl flex-row items-center self-center rounded-3xl border-2 bg-white pr-1 shadow-lg ${urgent ? 'border-danger' : 'border-ink'}`}
      >
        <Pressable
          role="button"
          aria-label={['New alert', lead, title, note].filter(Boolean).join('. ')}
          onPress={follow}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70"
        >
          <View className={`h-12 w-12 items-center justify-center rounded-full ${urgent ? 'bg-danger' : 'bg-ink'}`}>
            <BellRing size={24} color={colors.white} />
          </View>
          <View className="flex-1">
            <Text
              numberOfLines={isOneTicket(arrivals) ? undefined : 2}
              className={`text-sm font-semibold ${urgent ? 'text-danger' : 'text-body'}`}
            >
              {lead}
            </Text>
            <Text numberOfLines={2} className="text-base font-bold text-ink">
              {title}
            </Text>
            {Boolean(note) && (
              <Text numberOfLines={2} className="text-sm text-body">
                {note}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton icon={X} label="Dismiss" onPress={dismissArrivals} />
      </View>
    </Animated.View>
  );
}
