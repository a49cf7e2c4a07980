// Why something cannot be done to a ticket, as { cause: 'actor' | 'status', message }. A `deed` is what was tried.
import { canEditTicket, isAssignee, isAssignor } from './roles.js';
import { STATUS_LABELS } from './statuses.js';

const ACTORS = {
  assignor: { is: isAssignor, who: 'the person who created this ticket, or a manager,' },
  assignee: { is: isAssignee, who: 'the contractor who has this ticket' },
};

/** Null for a member who is the ticket's `actor`. */
export function wrongActor(ticket, member, actor, deed) {
  const { is, who } = ACTORS[actor];
  return is(ticket, member) ? null : { cause: 'actor', message: `Only ${who} can ${deed}.` };
}

export const wrongStatus = ({ status }, deed) => ({
  cause: 'status',
  message: `You can't ${deed} a ticket that is ${STATUS_LABELS[status].toLowerCase()}.`,
});

export const refuseEdit = (ticket, member) =>
  canEditTicket(ticket, member)
    ? null
    : (wrongActor(ticket, member, 'assignor', 'edit it') ?? wrongStatus(ticket, 'edit'));
