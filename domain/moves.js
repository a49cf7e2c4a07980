import { NO_RECEIPT } from './alerts.js';
import { wrongActor, wrongStatus } from './refusals.js';
import { isOpen, LIVE_STATUSES } from './statuses.js';

/**
 * Every status move. The server enforces this table; the app draws its buttons and its offline preview from it.
 * `needs` is the input without which the move is refused. `newRound` asks for fresh proof afterwards.
 */
export const MOVES = {
  send: {
    label: 'Send',
    from: ['draft'],
    to: 'sent',
    actor: 'assignor',
    needs: 'assignee',
    alert: { kind: 'sent', to: 'assignee' },
  },
  start: { label: 'Start', from: ['sent', 'reopened'], to: 'in_progress', actor: 'assignee' },
  complete: {
    label: 'Complete',
    from: ['in_progress'],
    to: 'completed',
    actor: 'assignee',
    needs: 'photo',
    alert: { kind: 'completed', to: 'creator' },
  },
  decline: {
    label: 'Decline',
    from: ['sent', 'in_progress'],
    to: 'declined',
    actor: 'assignee',
    needs: 'reason',
    alert: { kind: 'declined', to: 'creator' },
  },
  accept: { label: 'Accept', from: ['completed'], to: 'accepted', actor: 'assignor' },
  reopen: {
    label: 'Reopen',
    from: ['completed'],
    to: 'reopened',
    actor: 'assignor',
    needs: 'reason',
    newRound: true,
    alert: { kind: 'reopened', to: 'assignee' },
  },
  reassign: {
    label: 'Reassign',
    from: ['declined'],
    to: 'sent',
    actor: 'assignor',
    needs: 'assignee',
    newRound: true,
    alert: { kind: 'reassigned', to: 'assignee' },
  },
  cancel: {
    label: 'Cancel',
    from: LIVE_STATUSES,
    to: 'cancelled',
    actor: 'assignor',
    alert: { kind: 'cancelled', to: 'assignee' },
  },
};

export const ACTIONS = Object.keys(MOVES);

export const STALE_TICKET_MESSAGE = 'This ticket changed; review and retry';

const NEEDS = {
  assignee: { field: 'assigneeId', isMet: (input) => input.assigneeId, message: 'Choose a contractor.' },
  reason: { field: 'note', isMet: (input) => input.note?.trim(), message: 'Give a reason.' },
  photo: { field: 'photos', isMet: (input) => input.hasProof, message: 'Add a photo of the finished work.' },
};

const startsFrom = (ticket, action) =>
  MOVES[action].from.includes(ticket.status) || (action === 'reassign' && ticket.assigneeRemoved && isOpen(ticket));

/** Why this member cannot make this move now, as { cause: 'actor' | 'status', message }, or null. */
export const refuseMove = (ticket, member, action) =>
  wrongActor(ticket, member, MOVES[action].actor, `${action} it`) ??
  (startsFrom(ticket, action) ? null : wrongStatus(ticket, action));

/** What the move still lacks in { assigneeId, note, hasProof }, as { field, message }, or null. */
export function missingInput(action, input) {
  const need = NEEDS[MOVES[action].needs];
  return !need || need.isMet(input) ? null : { field: need.field, message: need.message };
}

export const availableMoves = (ticket, member) => ACTIONS.filter((action) => !refuseMove(ticket, member, action));

/** The fields that a move changes. */
export function moveChanges(ticket, action, { assigneeId, at }) {
  const move = MOVES[action];
  return {
    status: move.to,
    version: ticket.version + 1,
    updatedAt: at,
    ...(move.needs === 'assignee' && { assigneeId: assigneeId ?? ticket.assigneeId, sentAt: at }),
    ...(move.newRound && { round: ticket.round + 1, completedAt: null }),
    ...(action === 'complete' && { completedAt: at }),
    ...((move.needs === 'assignee' || !isOpen({ status: move.to })) && { assigneeRemoved: false }),
    ...(alertFor(ticket, action)?.to === 'assignee' && { receipt: NO_RECEIPT }),
  };
}

/** Who hears of a move made on `ticket` (as it was before), as { kind, to: 'assignee' | 'creator' }, or null. */
export const alertFor = (ticket, action) =>
  action === 'cancel' && ticket.status === 'draft' ? null : (MOVES[action].alert ?? null);

/** Proof is a completion photo added since the last reopen or reassign. */
export const isProof = (photo, ticket) => photo.kind === 'completion' && photo.round === ticket.round;
