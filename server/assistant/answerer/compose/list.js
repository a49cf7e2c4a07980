import { isOpen, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { takeCensus } from '../find/census.js';
import { asksFor, CONDITIONS } from '../find/conditions.js';
import { firstBy } from '../find/ranking.js';
import { headline, qualification, ticketsCounted } from './list-lead.js';
import { draftsLine, listedTickets, MOST_NAMED, numbersOf, ticketLines } from './ticket-lines.js';
import { joinWithAnd, paragraphs, section } from './writer.js';

const ORDERS = {
  oldest: { says: 'The oldest', compare: (a, b) => a.createdAt - b.createdAt || a.number - b.number },
  newest: { says: 'The newest', compare: (a, b) => b.createdAt - a.createdAt || b.number - a.number },
  mostOverdue: { says: 'The most overdue', compare: (a, b) => a.dueDate.localeCompare(b.dueDate) },
};
const MOST_UNDER_A_COUNT = 8;

function contractorNote(tickets, pressing, { lead, counted }) {
  const counts = new Map();
  for (const { assigneeId } of tickets) counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
  const ranking = [...counts].sort((a, b) => b[1] - a[1]);
  const [[firstId, most]] = ranking;
  const leaders = ranking.filter(([, count]) => count === most).slice(0, 3);
  return (writer) => {
    if (ranking.length === 1)
      return paragraphs(
        `**Only ${writer.name(firstId)} has ${counted}: ${most}.**`,
        listedTickets(pressing, most, writer),
      );
    const lines = ranking.slice(0, writer.room.lines).map(([id, count]) => {
      const theirs = pressing.filter(({ assigneeId }) => assigneeId === id);
      const hasRoom = theirs.length > 0 && (pressing.length <= 2 * writer.room.links || writer.room.links === 0);
      return `**${writer.name(id)}**: ${count}${hasRoom ? ` (${numbersOf(theirs, count, writer)})` : ''}`;
    });
    const names = joinWithAnd(leaders.map(([id]) => writer.name(id)));
    return paragraphs(
      `**${names} ${leaders.length > 1 ? 'have' : 'has'} the most ${counted}, with ${most}.** ${lead}`,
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
  if (question.byContractor && total > 0)
    return contractorNote(listed(), named, { lead, counted: ticketsCounted(question, onlyOpen, context) });
  const drafts = question.conditions.length > 0 ? 0 : scope.filter(({ status }) => status === 'draft').length;
  // Of the work that got done, what has been sent back since comes last.
  const asksWhatGotDone = asksFor(question, 'done') || asksFor(question, 'completed');
  const isUndone = ({ status }) => asksWhatGotDone && UNFINISHED_STATUSES.includes(status);
  const inOrder = named.toSorted((a, b) => isUndone(a) - isUndone(b));
  return (writer) =>
    paragraphs(
      `**${count}** ${detail}`.trim(),
      isBareCount ? section('To look at first', ticketLines(inOrder, writer)) : listedTickets(inOrder, total, writer),
      draftsLine(drafts),
    );
}
