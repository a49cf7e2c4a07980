import { isPrivate } from '../../../../domain/roles.js';
import { isAwaitingReview, isOpen, isOverdue, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';

const inStatus =
  (...statuses) =>
  (ticket) =>
    statuses.includes(ticket.status);
const isUnfinished = inStatus(...UNFINISHED_STATUSES);
const hasPriority = (priority) => (ticket) => ticket.priority === priority;

/**
 * `says` completes "3 tickets are …". With a period, a condition that has `actions` asks who made that move then.
 * Two conditions of one `family` cannot both hold, so asking for both means either.
 */
export const CONDITIONS = {
  open: { says: 'open', holds: isOpen },
  unfinished: { says: 'not finished', holds: isUnfinished },
  overdue: { says: 'overdue', holds: isOverdue },
  due: { says: 'due', holds: (ticket) => isUnfinished(ticket) && Boolean(ticket.dueDate) },
  undated: { says: 'without a due date', holds: (ticket) => isOpen(ticket) && !ticket.dueDate },
  unseen: { says: 'not yet seen by the contractor', holds: (ticket) => ticket.isUnseen },
  unassigned: { says: 'without a contractor', holds: (ticket) => isOpen(ticket) && Boolean(ticket.assigneeRemoved) },
  notStarted: { says: 'not started', holds: inStatus('sent'), family: 'status' },
  inProgress: { says: 'in progress', holds: inStatus('in_progress'), family: 'status' },
  started: { says: 'started', holds: inStatus('in_progress'), family: 'status', actions: ['start'] },
  awaitingReview: { says: 'awaiting review', holds: isAwaitingReview, family: 'status' },
  completed: { says: 'completed', holds: isAwaitingReview, family: 'status', actions: ['complete'] },
  done: { says: 'finished', holds: inStatus('completed', 'accepted'), family: 'status', actions: ['complete'] },
  accepted: { says: 'accepted', holds: inStatus('accepted'), family: 'status', actions: ['accept'] },
  reopened: { says: 'reopened', holds: inStatus('reopened'), family: 'status', actions: ['reopen'] },
  declined: { says: 'declined', holds: inStatus('declined'), family: 'status', actions: ['decline'] },
  rejected: {
    says: 'reopened or declined',
    holds: inStatus('reopened', 'declined'),
    family: 'status',
    actions: ['reopen', 'decline'],
  },
  cancelled: { says: 'cancelled', holds: inStatus('cancelled'), family: 'status', actions: ['cancel'] },
  draft: { says: 'still in draft', holds: inStatus('draft'), family: 'status' },
  reassigned: {
    says: 'reassigned',
    holds: (ticket) => ticket.moves.some(({ action }) => action === 'reassign'),
    actions: ['reassign'],
  },
  created: { says: 'raised', holds: () => true, actions: ['send'] },
  urgent: { says: 'urgent', holds: hasPriority('urgent'), family: 'priority' },
  normal: { says: 'normal priority', holds: hasPriority('normal'), family: 'priority' },
  low: { says: 'low priority', holds: hasPriority('low'), family: 'priority' },
};

/** Every group must hold, and any one condition in a group will do. */
export function groupConditions(conditions) {
  const groups = [];
  for (const condition of conditions) {
    const { family } = CONDITIONS[condition.name];
    const isKin = (other) =>
      !other.isNegated &&
      !condition.isNegated &&
      other.isEarlier === condition.isEarlier &&
      CONDITIONS[other.name].family === family;
    const group = condition.isAlternative ? groups.at(-1) : family && groups.find((members) => members.some(isKin));
    if (groups.flat().some(({ name }) => name === condition.name)) continue;
    if (group) group.push(condition);
    else groups.push([condition]);
  }
  return groups;
}

export const asksFor = ({ conditions }, name) => conditions.some((condition) => condition.name === name);

/** Whether a condition is about moves that were made, not about where tickets stand now. */
export const isAboutHistory = ({ name }, { period, wantsEver }) =>
  Boolean(CONDITIONS[name].actions) && Boolean((period && !period.isAge) || wantsEver);

/** What a question's period is a period of: 'due' dates, 'raising', 'moves', any 'activity', or nothing. */
export function periodUse(question, today) {
  const { period, conditions } = question;
  if (!period) return null;
  if (period.isAge) return asksFor(question, 'overdue') ? 'due' : 'raising';
  if (asksFor(question, 'due') || period.from > today) return 'due';
  if (conditions.some((condition) => isAboutHistory(condition, question))) return 'moves';
  if (period.from === today && period.to > today && conditions.length === 0) return 'due';
  // "What's overdue today?" asks how things stand.
  return conditions.length > 0 && (period.to ?? '') >= today ? null : 'activity';
}

/** A test of a ticket against the question's conditions and period. Drafts count only when asked for. */
export function ticketTest(question, calendar) {
  const { today } = calendar;
  const { period } = question;
  const use = periodUse(question, today);
  const isDuring = period ? calendar.during(period) : () => true;
  const testOf = (condition) => {
    const { holds, actions } = CONDITIONS[condition.name];
    const test =
      isAboutHistory(condition, question) && use !== 'due'
        ? (ticket) => ticket.moves.some((move) => actions.includes(move.action) && isDuring(move.at))
        : (ticket) => holds(ticket, today);
    return condition.isNegated ? (ticket) => !test(ticket) : test;
  };
  const tests = groupConditions(question.conditions).map((group) => {
    const options = group.map(testOf);
    return options.length === 1 ? options[0] : (ticket) => options.some((test) => test(ticket));
  });
  if (!asksFor(question, 'draft')) tests.push((ticket) => !isPrivate(ticket));
  if (use === 'due' || asksFor(question, 'due')) {
    const [from, to] = period ? [period.from ?? '', period.to ?? '9999'] : [today, '9999'];
    tests.push((ticket) => CONDITIONS.due.holds(ticket) && ticket.dueDate >= from && ticket.dueDate <= to);
  }
  if (use === 'raising') tests.push((ticket) => isDuring(ticket.createdAt));
  if (use === 'activity') {
    tests.push((ticket) => ticket.moves.some(({ at }) => isDuring(at)) || ticket.notes.some(({ at }) => isDuring(at)));
  }
  return (ticket) => tests.every((test) => test(ticket));
}
