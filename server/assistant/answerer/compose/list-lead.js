// The opening of a list: how many tickets fit, in the terms that were understood.
import { isOpen, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { asksFor, CONDITIONS, groupConditions, isAboutHistory, periodUse } from '../find/conditions.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import { concernsIn, tally } from './ticket-lines.js';
import { isOrAre, joinWithAnd, plural } from './writer.js';

/** "urgent and overdue", with any period. After a follow-up, only what it added. */
function statesAsked(question, calendar) {
  const use = periodUse(question, calendar.today);
  const says = ({ name, isNegated }) => (isNegated ? 'not ' : '') + CONDITIONS[name].says;
  const conditions = question.conditions.filter(({ isEarlier }) => !(isEarlier && question.isNarrowed));
  const states = groupConditions(conditions).map((group) => group.map(says).join(' or '));
  if (use === 'due' && !asksFor(question, 'due')) states.push('due');
  if (use === 'raising') states.push('raised');
  if (use === 'activity') states.push('updated');
  const isPast = use === 'activity' || conditions.some((condition) => isAboutHistory(condition, question));
  const isRunning = isPast && question.period?.from < calendar.today && question.period.to >= calendar.today;
  const period = use && periodLabel(isRunning ? { from: question.period.from } : question.period, calendar);
  return { isPast, words: states.length > 0 && [joinWithAnd(states), period].filter(Boolean).join(' ') };
}

export function headline(count, question, context) {
  const { isPast, words } = statesAsked(question, context.calendar);
  const isOne = count === 1 || (count === 0 && question.isNarrowed);
  const verb = isPast ? (isOne ? 'was' : 'were') : isOne ? 'is' : 'are';
  if (question.isNarrowed && words) return `${count || 'None'} of those ${verb} ${words}`;
  const [subject, people] = [subjectLabel(question), peopleLabel(question, context)];
  const isStaff = question.personIds.some((id) => !context.project.isFirm(id));
  return [
    count === 0 && !question.wantsCount ? 'No tickets' : plural(count, 'ticket'),
    subject && `on ${subject}`,
    people && `${isStaff ? 'from' : 'with'} ${people}`,
    words ? `${verb} ${words}` : count > 0 && 'in all',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What contractors are ranked by: "overdue tickets", "tickets that were reopened since May 6". */
export function ticketsCounted(question, onlyOpen, { calendar }) {
  const { isPast, words } = statesAsked(question, calendar);
  if (!words) return onlyOpen ? 'open tickets' : 'tickets';
  return words.includes(' ') ? `tickets that ${isPast ? 'were' : 'are'} ${words}` : `${words} tickets`;
}

/** A second sentence, where the count alone could mislead. */
export function qualification(census, { question, tickets, scope }) {
  const { count, open } = census;
  if (tickets.length === 0) return '';
  const others = asksFor(question, 'inProgress') && question.personIds.length > 0 && scope.filter(isOpen).length - open;
  if (others > 0) return `They have ${others} more open, but not under way.`;
  if (asksFor(question, 'done') || (asksFor(question, 'completed') && question.period)) {
    const since = tally([
      [count('accepted'), 'accepted'],
      [count('completed'), 'still awaiting review'],
      [count(...UNFINISHED_STATUSES), 'back with the contractor'],
    ]);
    return tickets.length > 1 && since ? `Of those, ${since}.` : '';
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
  return asksFor(question, 'open') && open > 1 && !question.isNarrowed
    ? concernsIn(
        census,
        question.conditions.map(({ name }) => name),
      )
    : '';
}
