// Tickets as they will be once the queue has gone through. The server may hold an item before its reply is here,
// so nothing is applied to a copy that has it already.
import { moveChanges, MOVES } from '@domain/moves';
import { newDraft } from '@domain/new-ticket';
import { groupByTicket, isParked, isVersioned } from './order';

function newTicket({ ticketId: id, projectId, payload, at }, creatorId) {
  const draft = newDraft(payload, { id, projectId, creatorId, at });
  return { ...draft, ...(payload.send && moveChanges(draft, 'send', { at })), version: draft.version, seq: 0 };
}

function applied(ticket, { op, payload, at }) {
  if (op === 'edit') return { ...ticket, ...payload, version: ticket.version + 1, updatedAt: at };
  return { ...ticket, ...moveChanges(ticket, payload.action, { assigneeId: payload.assigneeId, at }) };
}

/** The ticket after its queued changes, and those of them that still stand. */
function afterQueue(row, items, userId) {
  const creation = items.find((item) => item.op === 'create');
  let ticket = row ?? (creation && newTicket(creation, userId));
  if (!ticket) return {};
  const standing = items.filter((item) => isVersioned(item) && (creation || !isParked(item, items)));
  for (const item of standing) {
    if (item.op !== 'create' && ticket.version === item.version) ticket = applied(ticket, item);
  }
  return { standing, ticket: { ...ticket, sync: items.some((item) => item.refused) ? 'refused' : 'pending' } };
}

/** The timeline entry that the server writes for a create, an edit or a move. */
export function eventOf({ id, op, ticketId, payload, before, at }, userId) {
  const action = { create: payload.send ? 'send' : null, edit: 'edit', move: payload.action }[op];
  if (!action) return null;
  const fromStatus = before.status ?? 'draft';
  return {
    ...{ id, ticketId, actorId: userId, action, fromStatus, toStatus: MOVES[action]?.to ?? fromStatus, at },
    note: payload.note || null,
    assigneeId: payload.assigneeId ?? before.assigneeId ?? null,
    round: (before.round ?? 1) + (MOVES[action]?.newRound ? 1 : 0),
    changedFields: op === 'edit' ? Object.keys(payload) : [],
  };
}

/** Rows in their order, then the tickets that have no number yet. Untouched rows keep their identity. */
export function previewList(rows, items, userId) {
  if (items.length === 0) return rows;
  const groups = groupByTicket(items);
  const known = rows.map((row) => {
    const group = groups.get(row.id);
    return groups.delete(row.id) ? afterQueue(row, group, userId).ticket : row;
  });
  return known.concat([...groups.values()].flatMap((group) => afterQueue(undefined, group, userId).ticket ?? []));
}

const NO_DETAILS = { version: 0, photos: [], events: [], comments: [] };

/** One ticket in full, from its list row, its details (which may be older, or missing) and its queued `items`. */
export function previewTicket(row, details, items, userId) {
  const { ticket, standing = [] } = items.length > 0 ? afterQueue(row, items, userId) : { ticket: row };
  if (!ticket) return undefined;
  const { version, photos, events, comments } = details ?? NO_DETAILS;
  const pending = (item, record) => ({ ...record, ticketId: ticket.id, pending: true, outboxId: item.id });
  const queued = (op, stored, fieldsOf) =>
    items
      .filter((item) => item.op === op && !stored.some(({ id }) => id === item.payload.id))
      .map((item) => pending(item, { ...item.payload, ...fieldsOf(item) }));
  const roundOf = (item) => item.before.round ?? 1;

  return {
    ...ticket,
    photos: [
      ...photos,
      ...queued('photo', photos, (item) => ({ uploadedBy: userId, uploadedAt: item.at, round: roundOf(item) })),
    ],
    comments: [...comments, ...queued('comment', comments, ({ at }) => ({ authorId: userId, at }))],
    events: [
      ...events,
      ...standing
        .filter((item) => version <= item.version && eventOf(item, userId))
        .map((item) => pending(item, eventOf(item, userId))),
    ],
  };
}
