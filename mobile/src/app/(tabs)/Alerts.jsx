import BellOff from 'lucide-react-native/icons/bell-off';
import { Pressable, Text } from 'react-native';
import AlertRow from '@/components/alerts/AlertRow';
import EmptyState from '@/components/controls/EmptyState';
import List from '@/components/controls/List';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useAlerts } from '@/contexts/AlertsContext';
import { useMinute } from '@/hooks/useMinute';

export default function Alerts() {
  const { query, unread, open, markAllSeen } = useAlerts();
  const now = useMinute();

  const markAll = unread > 0 && (
    <Pressable role="button" onPress={() => markAllSeen()} className="min-h-12 justify-center px-3 active:opacity-50">
      <Text className="text-base font-semibold text-white">Mark all read</Text>
    </Pressable>
  );

  return (
    <Screen title="Alerts" back={false} actions={markAll}>
      <QueryState query={query}>
        {(alerts) => (
          <List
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
