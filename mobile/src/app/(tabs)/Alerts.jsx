import { useFocusEffect } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useRef } from 'react';
import AlertRow from '@/components/alerts/AlertRow';
import EmptyState from '@/components/controls/EmptyState';
import List from '@/components/controls/List';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import TextButton from '@/components/controls/TextButton';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useMinute } from '@/hooks/useMinute';
import { useTopOnNews } from '@/hooks/useTopOnNews';

export default function Alerts() {
  const { query, unread, open, markAllSeen, dismissArrivals } = useAlerts();
  const now = useMinute();
  const list = useRef(null);
  useTopOnNews(query.data?.[0]?.id, () => list.current?.scrollToOffset({ offset: 0, animated: false }));

  // The list has all that the banner said.
  useFocusEffect(dismissArrivals);

  const markAll = unread > 0 && <TextButton onDark label="Mark all read" onPress={() => markAllSeen()} />;

  return (
    <Screen title="Alerts" back={false} actions={markAll}>
      <QueryState query={query}>
        {(alerts) => (
          <List
            ref={list}
            query={query}
            data={alerts}
            empty={
              <EmptyState
                icon={BellOff}
                title="No alerts yet"
                text="You hear here when a ticket is sent to you or comes back."
              />
            }
            renderItem={({ item }) => <AlertRow alert={item} now={now} onPress={() => open(item)} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
