import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Pressable, Text, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertHeadline } from '@domain/alerts';
import IconButton from '@/components/controls/IconButton';
import { useAlertLinks, useAlerts } from '@/contexts/AlertsContext';
import { useChime } from '@/hooks/useChime';
import { colors } from '@/styles/colors';
import { openTab } from '@/utils/navigation';

// Long enough to pull a glove off. The Alerts tab keeps its badge afterwards.
const SHOWN_FOR_MS = 20_000;

function wordsFor(alerts) {
  const urgent = alerts.filter(({ priority }) => priority === 'urgent').length;
  const [first] = alerts;
  if (alerts.length === 1) {
    const lead = `${urgent ? 'Urgent: ' : ''}${alertHeadline(first)}`;
    return { urgent, lead, title: first.title, note: first.note && `“${first.note}”` };
  }
  const lead = [...new Set(alerts.map(({ actorName }) => actorName))].join(', ');
  return { urgent, lead, title: `${alerts.length} new alerts${urgent ? `, ${urgent} urgent` : ''}` };
}

/** Lies over whichever screen is open. Several alerts at once are one banner, which leads to the Alerts tab. */
export default function AlertBanner() {
  const { arrivals, dismissArrivals, open } = useAlerts();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useAlertLinks();
  useChime(arrivals);

  useEffect(() => {
    if (arrivals.length === 0) return undefined;
    const timer = setTimeout(dismissArrivals, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [arrivals, dismissArrivals]);

  if (arrivals.length === 0) return null;
  const { urgent, lead, title, note } = wordsFor(arrivals);

  function follow() {
    dismissArrivals();
    if (arrivals.length === 1) open(arrivals[0]);
    else openTab(navigation, 'Alerts');
  }

  return (
    <Animated.View
      entering={FadeInUp}
      style={{ position: 'absolute', top: insets.top + 8, left: 8, right: 8, pointerEvents: 'box-none' }}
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
            <Text numberOfLines={2} className={`text-sm font-semibold ${urgent ? 'text-danger' : 'text-body'}`}>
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
