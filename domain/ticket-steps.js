// What a screen offers, on top of what moves.js allows.
import { availableMoves } from './moves.js';

/** The moves that carry a ticket forward. Where two are allowed, the earlier is the next step. */
const FORWARD_MOVES = ['accept', 'reassign', 'send', 'start', 'complete'];

const WITH_CONTRACTOR = ['sent', 'in_progress', 'reopened'];

/** The one move that the ticket is waiting for from this member, or null. */
export function nextMove(ticket, member) {
  const moves = availableMoves(ticket, member);
  return FORWARD_MOVES.find((action) => moves.includes(action)) ?? null;
}

/** Work that a contractor holds cannot be reassigned, so it is cancelled and sent again as a copy. */
export function canSendToSomeoneElse(ticket, member) {
  const moves = availableMoves(ticket, member);
  return WITH_CONTRACTOR.includes(ticket.status) && moves.includes('cancel') && !moves.includes('reassign');
}
