// Every change to a ticket passes through here, which keeps the feed, the open count and the sockets in step with it.
import { canSeeTicket } from '../../domain/roles.js';
import { isOpen } from '../../domain/statuses.js';
import { refuse } from '../http/refusals.js';
import { fullTicket } from './history.js';
import { findTicket, insertTicket, updateTicket } from './queries.js';

/** The ticket as it is now, under the project's lock. */
export async function loadTicket(tx, id) {
  const ticket = await findTicket(tx.db, id);
  if (ticket?.projectId !== tx.project.id || !canSeeTicket(ticket, tx.member)) throw refuse.notFound('ticket');
  return ticket;
}

/** The same, for a change that was decided on `version`. */
export async function loadTicketAtVersion(tx, id, version) {
  const ticket = await loadTicket(tx, id);
  if (ticket.version !== version) throw refuse.stale(await fullTicket(tx.db, ticket));
  return ticket;
}

export async function storeNewTicket(tx, fields) {
  const ticket = { ...fields, number: ++tx.project.lastTicketNumber, seq: tx.nextSeq() };
  if (!(await insertTicket(tx.db, ticket))) throw refuse.badField('id', 'That id belongs to another ticket.');
  tx.project.openTickets += isOpen(ticket);
  tx.afterCommit(({ live }) => live.ticketUpdated(ticket));
  return ticket;
}

/** Gives the changed ticket. Its `version` stays as it is unless `changes` has one. */
export async function changeTicket(tx, before, changes) {
  const ticket = { ...before, ...changes, seq: tx.nextSeq() };
  await updateTicket(tx.db, ticket);
  tx.project.openTickets += isOpen(ticket) - isOpen(before);
  tx.afterCommit(({ live }) => live.ticketUpdated(ticket));
  return ticket;
}
