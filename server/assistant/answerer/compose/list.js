import { isOpen, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { takeCensus } from '../find/census.js';
import { asksFor, CONDITIONS, groupConditions, isAboutHistory, periodUse } from '../find/conditions.js';
import { firstBy } from '../find/ranking.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import { concernsIn, draftsLine, MOST_NAMED, numbersOf, tally, ticketLines } from './ticket-lines.js';
import { isOrAre, joinWithAnd, paragraphs, plural, section } from './writer.js';

const ORDERS = {
  oldest: { says: 'The oldest', compare: (a, b) => a.createdAt - b.createdAt || a.number - b.number },
  newest: { says: 'The newest', compare: (a, b) => b.createdAt - a.createdAt || b.number - a.number },
  mostOverdue: { says: 'The most overdue', compare: (a, b) => a.dueDate.localeCompare(b.dueDate) },
};
const MOST_UNDER_A_COUNT = 8;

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
function qualification(census, { question, tickets, scope }) {
  const { count, open } = census;
  if (tickets.length === 0) return '';
  if (asksFor(question, 'done') || (asksFor(question, 'completed') && question.period)) {
    const since = tally([
      [count('accepted'), 'accepted'],
      [count('completed'), 'still awaiting review'],
      [count(...UNFINISHED_STATUSES), 'back with the contractor'],
    ]);
    return since && `Of those, ${since}.`;
  }
  if (asksFor(question, 'completed') && count('completed') === tickets.length) {
    const accepted = scope.filter(({ status }) => status === 'accepted').length;
    return `That work still awaits review${accepted ? `; ${accepted} more ${isOrAre(accepted)} accepted` : ''}.`;
  }
  const parts = [
    [open, 'open'],
    [count('accepted'), 'accepted'],
    [count('cancelled'), 'cancelled'],
  ];
  if (parts.every(([size]) => size < tickets.length) && count('draft') === 0) return `Of those, ${tally(parts)}.`;
  return asksFor(question, 'open') && open > 1 ? concernsIn(census) : '';
}

function contractorNote(tickets, pressing, lead) {
  const counts = new Map();
  for (const { assigneeId } of tickets) counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
  const ranking = [...counts].sort((a, b) => b[1] - a[1]);
  const most = ranking[0][1];
  const leaders = ranking.filter(([, count]) => count === most).slice(0, 3);
  return (writer) => {
    const lines = ranking.slice(0, writer.room.lines).map(([id, count]) => {
      const theirs = pressing.filter(({ assigneeId }) => assigneeId === id);
      const hasRoom = theirs.length > 0 && (pressing.length <= 2 * writer.room.links || writer.room.links === 0);
      return `**${writer.name(id)}**: ${count}${hasRoom ? ` (${numbersOf(theirs, count, writer)})` : ''}`;
    });
    const names = joinWithAnd(leaders.map(([id]) => writer.name(id)));
    return paragraphs(
      `**${names} ${leaders.length > 1 ? 'have' : 'has'} the most, with ${most}.** ${lead}`,
      section(null, lines),
    );
  };
}

function firstNote(tickets, order, lead) {
  const { says, compare } = ORDERS[order];
  const first = firstBy(order === 'mostOverdue' ? tickets.filter(({ dueDate }) => dueDate) : tickets, compare, 1);
  return (writer) => paragraphs(`**${says}:** ${ticketLines(first, writer)[0] ?? 'none.'}`, lead);
}

export function listNote(finding, context) {
  const { question, tickets, scope } = finding;
  const census = takeCensus(tickets, context.calendar.today);
  // Asked for by priority or contractor alone, closed tickets are counted but are no news.
  const namesStep = question.conditions.some(({ name }) => CONDITIONS[name].actions);
  const onlyOpen = !namesStep && !question.wantsAll && !question.period && census.open > 0;
  const listed = () => (onlyOpen ? tickets.filter(isOpen) : tickets);
  const total = onlyOpen ? census.open : tickets.length;
  const [count, detail] = [`${headline(tickets.length, question, context)}.`, qualification(census, finding)];
  const lead = `${count} ${detail}`.trim();
  if (question.order && total > 0) return firstNote(listed(), question.order, lead);

  const isBareCount = question.wantsCount && !question.byContractor && total > MOST_UNDER_A_COUNT;
  const named = (onlyOpen || isBareCount ? census.mostPressingOpen : census.mostPressing)(isBareCount ? 3 : MOST_NAMED);
  if (question.byContractor && total > 0) return contractorNote(listed(), named, lead);
  const drafts = question.conditions.length > 0 ? 0 : scope.filter(({ status }) => status === 'draft').length;
  return (writer) => {
    const lines = ticketLines(named, writer);
    const rest = named.slice(lines.length);
    return paragraphs(
      `**${count}** ${detail}`.trim(),
      section(isBareCount && 'To look at first', lines),
      rest.length > 0 && !isBareCount && `Also ${numbersOf(rest, total - lines.length, writer)}.`,
      draftsLine(drafts),
    );
  };
}
