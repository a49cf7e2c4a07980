import { alertFor, isProof, missingInput, moveChanges, MOVES, refuseMove } from '../../domain/moves.js';
import { raiseAlerts } from '../alerts/raise.js';
import { refuse } from '../http/refusals.js';
import { recordEvent } from './events.js';
import { photosOf } from './history-queries.js';
import { checkContractor } from './references.js';
import { changeTicket, loadTicketAtVersion } from './store.js';

const holdsProof = async (tx, ticket) => (await photosOf(tx.db, [ticket.id])).some((photo) => isProof(photo, ticket));

/** The fields that the move changes. Throws if it may not be made. */
export async function resolveMove(tx, ticket, { action, note, assigneeId: chosen }) {
  const refusal = refuseMove(ticket, tx.member, action);
  if (refusal) throw refuse.byRule(refusal);

  const { needs } = MOVES[action];
  // A draft may name its contractor already. Reassigning is always a choice.
  const assigneeId = chosen ?? (action === 'send' ? ticket.assigneeId : null);
  const hasProof = needs === 'photo' && (await holdsProof(tx, ticket));
  const missing = missingInput(action, { assigneeId, note, hasProof });
  if (missing) throw refuse.badField(missing.field, missing.message);
  if (needs === 'assignee') await checkContractor(tx, assigneeId);

  return moveChanges(ticket, action, { assigneeId, at: tx.now });
}

export async function recordMove(tx, before, ticket, { action, note }) {
  await recordEvent(tx, before, ticket, { action, note: note || null });
  const alert = alertFor(before, action);
  if (alert) await raiseAlerts(tx, ticket, { ...alert, note: note || null });
}

export async function moveTicket(tx, id, move) {
  const before = await loadTicketAtVersion(tx, id, move.version);
  const ticket = await changeTicket(tx, before, await resolveMove(tx, before, move));
  await recordMove(tx, before, ticket, move);
  return ticket;
}
