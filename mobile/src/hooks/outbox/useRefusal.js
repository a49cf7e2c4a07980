import { isProof } from '@domain/moves';
import { isMendable, isStillAllowed } from '@/services/outbox/refusedItems';
import { useOutbox } from './useOutbox';

/** This person's work on a ticket that the server refused, and what can be done about it; or null. */
export function useRefusal(access) {
  const { ticket } = access;
  const outbox = useOutbox(ticket.id);
  const parked = outbox.items.filter(({ state }) => state === 'refused' || state === 'blocked');
  const refused = parked.filter(({ state }) => state === 'refused');
  if (refused.length === 0) return null;

  // A Complete whose photo was refused never reaches the server to get its own 409.
  const outdated =
    refused.find(({ conflict }) => conflict) ??
    parked.find((item) => item.op === 'move' && ticket.number && item.ticket.version < ticket.version);
  const holdsComplete = parked.some(({ payload }) => payload.action === 'complete');
  const isParked = (photo) => parked.some(({ id }) => id === photo.outboxId);

  return {
    parked,
    photos: ticket.photos.filter((photo) => isParked(photo) || (holdsComplete && isProof(photo, ticket))),
    /** The ticket as this person last saw it, if it has changed since. */
    seen: outdated?.ticket,
    reason: refused[0].lastError,
    mendable: refused.find(isMendable),
    canRetry: refused.every((item) => isStillAllowed(item, access)),
    async retry() {
      for (const { id } of refused) await outbox.retry(id);
    },
    // Last first: an item whose blocker has gone would be sent.
    async discard() {
      for (const { id } of [...parked].reverse()) await outbox.discard(id);
    },
  };
}
