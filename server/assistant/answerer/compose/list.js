import { isPrivate } from '../../../../domain/roles.js';
import { isOpen, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { asksFor, CONDITIONS, groupConditions, isAboutHistory, periodUse } from '../find/conditions.js';
import { firstBy } from '../find/ranking.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import { concernsIn, countOf, mostPressing, numbersOf, tally, ticketLines } from './ticket-lines.js';
import { isOrAre, joinWithAnd, paragraphs, plural, section } from './writer.js';

const ORDERS = {
  oldest: { says: 'The oldest', compare: (a, b) => a.createdAt - b.createdAt || a.number - b.number },
  newest: { says: 'The newest', compare: (a, b) => b.createdAt - a.createdAt || b.number - a.number },
  mostOverdue: { says: 'The most overdue', compare: (a, b) => a.dueDate.localeCompare(b.dueDate) },
};
const MOST_CONTRACTORS = 10;

const hasStatus = (status) => (ticket) => ticket.status === status;

function headline(count, question, context) {
  const { calendar } = context;
  const use = periodUse(question, calendar.today);
  const says = ({ name, isNegated }) => (isNegated ? 'not ' : '') + CONDITIONS[name].says;
  const states = groupConditions(question.conditions).map((group) => group.map(says).join(' or '));
  if (use === 'due' && !asksFor(question, 'due')) states.push('due');
  if (use === 'activity') states.push('updated');
  const isPast = use === 'activity' || question.conditions.some((condition) => isAboutHistory(condition, question));
  const verb = isPast ? (count === 1 ? 'was' : 'were') : isOrAre(count);
  const [subject, people] = [subjectLabel(question), peopleLabel(question, context)];
  const isStaff = question.personIds.some((id) => context.project.people.get(id)?.role !== 'contractor');
  return [
    count === 0 && !question.wantsCount ? 'No tickets' : plural(count, 'ticket'),
    question.within && 'of those',
    subject && `on ${subject}`,
    people && `${isStaff ? 'from' : 'with'} ${people}`,
    states.length ? `${verb} ${joinWithAnd(states)}` : 'in all',
    use && periodLabel(question.period, calendar),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A second sentence, where the count alone could mislead. */
function qualification(tickets, scope, question, today) {
  const breakdown = [
    [countOf(tickets, isOpen), 'open'],
    ...['accepted', 'cancelled'].map((status) => [countOf(tickets, hasStatus(status)), status]),
  ];
  if (tickets.length === 0) return '';
  if (asksFor(question, 'done') || (asksFor(question, 'completed') && question.period)) {
    const parts = [
      [countOf(tickets, hasStatus('accepted')), 'accepted'],
      [countOf(tickets, hasStatus('completed')), 'still awaiting review'],
      [countOf(tickets, ({ status }) => UNFINISHED_STATUSES.includes(status)), 'back with the contractor'],
    ];
    return tally(parts) && `Of those, ${tally(parts)}.`;
  }
  if (asksFor(question, 'completed'))
    return `That work still awaits review; ${countOf(scope, hasStatus('accepted'))} more ${isOrAre(countOf(scope, hasStatus('accepted')))} accepted.`;
  if (breakdown.filter(([count]) => count > 0).length > 1) return `Of those, ${tally(breakdown)}.`;
  const concerns = asksFor(question, 'open') && tickets.length > 1 && concernsIn(tickets, today);
  return concerns ? `Of those, ${concerns}.` : '';
}

function byContractor(tickets, writer) {
  const counts = new Map();
  for (const { assigneeId } of tickets) counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_CONTRACTORS)
    .map(([id, count]) => ({ id, count, name: writer.name(id) }));
}

function contractorNote(tickets, lead, pressing) {
  return (writer) => {
    const firms = byContractor(tickets, writer);
    const leaders = firms.filter(({ count }) => count === firms[0].count);
    const line = ({ id, count, name }) => {
      const theirs = pressing.filter(({ assigneeId }) => assigneeId === id);
      return `${name}: ${count}${theirs.length ? ` (${numbersOf(theirs, count, writer)})` : ''}`;
    };
    const verdict = `**${joinWithAnd(leaders.slice(0, 3).map(({ name }) => name))} ${leaders.length > 1 ? 'have' : 'has'} the most, with ${firms[0].count}.**`;
    return paragraphs(`${verdict} ${lead}.`, section(null, firms.map(line)));
  };
}

export function listNote({ question, tickets, scope }, context) {
  const { today } = context.calendar;
  const lead = headline(tickets.length, question, context);
  // Asked for by priority or contractor alone, closed tickets are counted but are no news.
  const namesState = question.conditions.some(({ name }) => CONDITIONS[name].actions);
  const open = tickets.filter(isOpen);
  const listed = namesState || question.wantsAll || question.period || open.length === 0 ? tickets : open;
  if (question.order && listed.length > 0) {
    const { says, compare } = ORDERS[question.order];
    const first = firstBy(
      question.order === 'mostOverdue' ? listed.filter(({ dueDate }) => dueDate) : listed,
      compare,
      1,
    );
    return (writer) => paragraphs(`**${says}:** ${ticketLines(first, writer)[0] ?? 'none.'}`, `${lead}.`);
  }
  const pressing = mostPressing(listed, today);
  if (question.byContractor && listed.length > 0)
    return contractorNote(listed, listed === tickets ? lead : `${plural(open.length, 'ticket')} open`, pressing);
  const detail = qualification(tickets, scope, question, today);
  const drafts = question.conditions.length
    ? 0
    : countOf(scope, (ticket) => isPrivate(ticket) && ticket.status === 'draft');
  const named = question.wantsCount && listed.length > 8 ? pressing.slice(0, 3).filter(isOpen) : pressing;
  return (writer) => {
    const lines = ticketLines(named, writer);
    const rest = named.slice(lines.length);
    return paragraphs(
      `**${lead}.** ${detail}`.trim(),
      section(named.length < pressing.length ? 'To look at first' : null, lines),
      rest.length > 0 && `Also ${numbersOf(rest, listed.length - lines.length, writer)}.`,
      drafts > 0 && `Not counted: ${plural(drafts, 'draft')} that nobody has sent.`,
    );
  };
}
