import { Text } from 'react-native';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { formatMoment } from '@/utils/dates';

function Unsent({ ticketId, outboxId }) {
  const state = useOutbox(ticketId).items.find(({ id }) => id === outboxId)?.state;
  return state === 'refused' || state === 'blocked' ? (
    <Text className="text-sm font-semibold text-danger">Not sent</Text>
  ) : (
    <Text className="text-sm text-muted">Waiting to send</Text>
  );
}

/** When a comment or a timeline entry was made, or that it has not reached the server. */
export default function EntryTime({ entry }) {
  if (entry.pending) return <Unsent ticketId={entry.ticketId} outboxId={entry.outboxId} />;
  return <Text className="text-sm text-muted">{formatMoment(entry.at)}</Text>;
}
