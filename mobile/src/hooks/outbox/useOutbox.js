import { useMemo } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useSignal } from '@/hooks/useSignal';
import { describeItems } from '@/services/outbox/describeItems';
import { useQueued } from './useQueued';

/** What has yet to reach the server, oldest first: one ticket's, or all. */
export function useOutbox(ticketId) {
  const { outbox, retryNow } = usePersonalData();
  const queued = useQueued(ticketId && 'ticketId', ticketId);
  const sending = useSignal(outbox.sending);
  const items = useMemo(() => describeItems(queued, sending), [queued, sending]);
  return { items, retry: outbox.retry, discard: outbox.discard, retryNow };
}
