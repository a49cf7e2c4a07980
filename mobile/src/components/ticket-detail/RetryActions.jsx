import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import Button from '@/components/controls/Button';
import { useOneAtATime } from '@/hooks/useOneAtATime';

/** Retry, and Edit for a refused ticket or edit. Unless it met a conflict, the same fields would be refused again. */
export default function RetryActions({ ticket, refusal }) {
  const navigation = useNavigation();
  const [retry, isBusy] = useOneAtATime(refusal.retry);
  const { mendable, seen } = refusal;
  const needsEdit = mendable && !seen;
  const mend = () => navigation.navigate('NewTicket', { projectId: ticket.projectId, outboxId: mendable.id });
  return (
    <View className={`gap-2 ${needsEdit ? 'flex-row-reverse' : 'flex-row'}`}>
      {mendable && (
        <Button
          className="flex-1"
          variant={needsEdit ? 'primary' : 'secondary'}
          icon={Pencil}
          label="Edit"
          onPress={mend}
        />
      )}
      <Button
        className="flex-1"
        variant={needsEdit ? 'secondary' : 'primary'}
        icon={RefreshCw}
        label="Retry"
        busy={isBusy}
        onPress={retry}
      />
    </View>
  );
}
