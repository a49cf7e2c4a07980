import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { describeError } from '@/services/errors';
import { colors } from '@/styles/colors';
import Button from './Button';
import EmptyState from './EmptyState';

/** Calls `children(data)` once the query has data, however old; until then it says why there is none. */
export default function QueryState({ query, children }) {
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) return <EmptyState icon={WifiOff} title="You're offline" text="This will load when you have signal." />;
  // From the first failure on: the retries that follow it can take many seconds.
  const error = query.error ?? query.failureReason;
  if (error) {
    return (
      <EmptyState icon={CircleAlert} title="This didn't load" text={describeError(error).message}>
        <Button variant="secondary" label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.ink} />
    </View>
  );
}
