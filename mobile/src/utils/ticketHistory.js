// Views of a ticket's photos and events.
import { MOVES } from '@domain/moves';
import { proofOf } from '@domain/photo-rules';

/** The move that gave the ticket its present status. */
export const lastMoveOf = ({ events }) => events.findLast(({ action }) => action !== 'edit');

/** The last move that alerted the contractor, which the ticket's receipt is for. */
export const lastAlertingMoveOf = ({ events }) =>
  events.findLast(({ action }) => MOVES[action]?.alert?.to === 'assignee');

/** The events, each Complete with its photos. Proof whose Complete never arrived is an entry of its own, 'photos'. */
export function timelineOf(ticket) {
  const entries = ticket.events.map((event) => ({
    ...event,
    photos: event.action === 'complete' ? proofOf(ticket, event.round) : [],
  }));
  for (let round = 1; round <= ticket.round; round += 1) {
    const photos = proofOf(ticket, round).filter(({ pending }) => !pending);
    if (photos.length === 0 || entries.some((entry) => entry.action === 'complete' && entry.round === round)) continue;
    const [{ id, uploadedBy: actorId, uploadedAt: at }] = photos;
    const place = entries.findLastIndex((entry) => !entry.pending && entry.at <= at) + 1;
    entries.splice(place, 0, { id, action: 'photos', actorId, at, photos });
  }
  return entries;
}
