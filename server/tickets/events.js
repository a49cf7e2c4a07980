import { newId } from '../database/ids.js';
import { insertEvent } from './history-queries.js';

/** Adds to the timeline the step that took the ticket from `before` to `ticket`. */
export const recordEvent = (tx, before, ticket, { action, note, changedFields }) =>
  insertEvent(tx.db, {
    id: newId(),
    ticketId: ticket.id,
    version: ticket.version,
    actorId: tx.member.userId,
    action,
    fromStatus: before.status,
    toStatus: ticket.status,
    assigneeId: ticket.assigneeId,
    round: ticket.round,
    note,
    changedFields,
    at: tx.now,
  });
