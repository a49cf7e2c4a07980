import { refusePhoto } from '@domain/photo-rules';

/** Whether New Ticket can correct the item. */
export const isMendable = ({ op, state }) => state === 'refused' && (op === 'create' || op === 'edit');

/** Whether sending a refused item again could work. The second argument is useTicketAccess's `access`. */
export function isStillAllowed({ op, payload }, { ticket, project, member, steps }) {
  if (project.archived) return false;
  if (op === 'move') return steps.moves.includes(payload.action);
  if (op === 'edit') return steps.canEdit;
  const stored = ticket.photos.filter(({ pending }) => !pending);
  return op !== 'photo' || !refusePhoto({ ...ticket, photos: stored }, member, payload);
}
