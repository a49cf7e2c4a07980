import { useMemo } from 'react';
import { byUrgency } from '@domain/priorities';
import { isAwaitingReview, isLive } from '@domain/statuses';
import { useSession } from '@/contexts/SessionContext';
import { useAllTickets } from './useTickets';

const latestFirst = (a, b) => b.updatedAt.localeCompare(a.updatedAt);

/** The person's own tickets across projects, in four views: `current`, `review`, `returned` and `closed`. */
export function useMyTickets() {
  const { user } = useSession();
  const query = useAllTickets();

  const data = useMemo(() => {
    if (!query.data) return undefined;
    const mine = query.data.filter(({ assigneeId, creatorId }) => assigneeId === user.id || creatorId === user.id);
    // A contractor's list of things to do leaves out what they have handed back.
    const isReturned = ({ assigneeId, creatorId, status }) =>
      assigneeId === user.id && creatorId !== user.id && ['completed', 'declined'].includes(status);
    const view = (keep, order = byUrgency) => {
      const tickets = mine.filter(keep).sort(order);
      return {
        assigned: tickets.filter(({ assigneeId }) => assigneeId === user.id),
        created: tickets.filter(({ assigneeId }) => assigneeId !== user.id),
      };
    };
    return {
      current: view((ticket) => isLive(ticket) && !isReturned(ticket)),
      returned: view(isReturned),
      review: view((ticket) => isAwaitingReview(ticket) && ticket.creatorId === user.id),
      closed: view((ticket) => !isLive(ticket), latestFirst),
    };
  }, [query.data, user.id]);

  return { data, error: query.error, refetch: query.refetch };
}
