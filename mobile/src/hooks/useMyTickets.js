import { useMemo } from 'react';
import { byUrgency } from '@domain/priorities';
import { isAwaitingReview, isOpen } from '@domain/statuses';
import { useSession } from '@/contexts/SessionContext';
import { useAllTickets } from './useTickets';

const isCurrent = (ticket) => isOpen(ticket) || ticket.status === 'draft';

/** The person's own tickets across projects, most pressing first, as `current`, `review` and `closed` views. */
export function useMyTickets() {
  const { user } = useSession();
  const query = useAllTickets();

  const data = useMemo(() => {
    if (!query.data) return undefined;
    const mine = query.data.filter(({ assigneeId, creatorId }) => assigneeId === user.id || creatorId === user.id);
    const view = (keep) => {
      const tickets = mine.filter(keep).sort(byUrgency);
      return {
        assigned: tickets.filter(({ assigneeId }) => assigneeId === user.id),
        created: tickets.filter(({ assigneeId }) => assigneeId !== user.id),
      };
    };
    return {
      current: view(isCurrent),
      review: view((ticket) => isAwaitingReview(ticket) && ticket.creatorId === user.id),
      closed: view((ticket) => !isCurrent(ticket)),
    };
  }, [query.data, user.id]);

  return { data, error: query.error, refetch: query.refetch };
}
