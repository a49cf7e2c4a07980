// Which queued item may go when.
//
// An item is { id, op, ticketId, projectId, payload, at, attempts, lastError }, and:
//   before     the ticket as its author saw it
//   version    the version that it is sent with (an edit or a move), or 0 (a create)
//   follows    the author's own earlier item, whose reply gives that version
//   refused    true once the server has said no; `after` then holds the server's ticket, if it was a conflict
//   reply      the server's answer; the item stays until the stored cache has it too

export const LANES = ['records', 'uploads'];

const laneOf = (item) => (item.op === 'photo' ? 'uploads' : 'records');

export const isUnsent = (item) => !item.reply;

export const isVersioned = (item) => item.version !== undefined;

export const isProofFor = (photo, item) =>
  item.payload.action === 'complete' && photo.ticketId === item.ticketId && photo.payload.kind === 'completion';

const needs = (item, other) =>
  item !== other && (other.op === 'create' || item.follows === other.id || isProofFor(other, item));

export function groupByTicket(items) {
  const groups = new Map();
  for (const item of items) groups.set(item.ticketId, [...(groups.get(item.ticketId) ?? []), item]);
  return groups;
}

/** Refused, or in need of something that is. `siblings` are the ticket's unsent items. */
export const isParked = (item, siblings) =>
  Boolean(item.refused) || siblings.some((other) => needs(item, other) && isParked(other, siblings));

/** What a lane may send now, oldest first: one item a ticket at most. */
export function sendable(items, lane) {
  return [...groupByTicket(items.filter(isUnsent)).values()].flatMap((siblings) => {
    const first = siblings.find((item) => laneOf(item) === lane && !isParked(item, siblings));
    return first && !siblings.some((other) => needs(first, other)) ? [first] : [];
  });
}
