import { needsAttention, takeCensus } from '../find/census.js';
import { speaksOfChange, textOf } from '../find/changes.js';
import { valuesIn } from '../language/values.js';
import { emailLines, freshness, leadingEmail } from './email-lines.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import { concernsIn, draftsLine, MOST_NAMED, numbersOf, ticketLine, ticketLines } from './ticket-lines.js';
import { verdictOn } from './verdict.js';
import { capitalise, isOrAre, paragraphs, plural, section } from './writer.js';

const NO_TOTAL = '**I cannot give a total, since the emails are not the books.** These are the latest sums in them:';
const FEW = 4;
const MOST_ACCEPTED = 12;
const OVERVIEW_LINES = 6;
const NOT_WORTH_CUTTING = 2;

/** Cancelled tickets are not work, so they are no part of the totals. */
function standingOf({ open, count }) {
  const total = open + count('accepted');
  if (total === 0) return 'no tickets are open';
  if (open === 0) return total === 1 ? 'the one ticket is accepted' : `all ${total} tickets are accepted`;
  return open < total
    ? `${open} of ${total} tickets ${isOrAre(open)} still open`
    : `${plural(open, 'ticket')} ${isOrAre(open)} open`;
}

const outlook = (census) =>
  census.open > 1 ? ` ${concernsIn(census) || 'Nothing is overdue or waiting on you.'}` : '';

function openSections(pressing, total, writer) {
  const lines = ticketLines(pressing, writer);
  const troubled = pressing
    .slice(0, lines.length)
    .filter((ticket) => needsAttention(ticket, writer.calendar.today)).length;
  const rest = pressing.slice(lines.length);
  return [
    section('Needs attention', lines.slice(0, troubled)),
    section(troubled > 0 && 'Also open', lines.slice(troubled)),
    rest.length > 0 && `The other open tickets: ${numbersOf(rest, total - lines.length, writer)}.`,
  ];
}

function closedSection(census, writer) {
  const accepted = census.closed('accepted');
  const total = census.open + accepted.length;
  if (total === 0) return section('Cancelled', ticketLines(census.closed('cancelled').slice(0, FEW), writer));
  if (total <= FEW) return section('Accepted', ticketLines(accepted, writer));
  return accepted.length > 0 && `Accepted: ${numbersOf(accepted.slice(-MOST_ACCEPTED), accepted.length, writer)}.`;
}

export function surveyNote({ question, tickets, related, emails, matches }, context) {
  const { calendar } = context;
  const census = takeCensus(tickets, calendar.today);
  const pressing = census.mostPressingOpen(MOST_NAMED);
  const period = question.period?.from <= calendar.today && periodLabel(question.period, calendar);
  const label = [peopleLabel(question, context), subjectLabel(question), period].filter(Boolean).join(', ');
  // A delay is told in an email sooner than in a ticket.
  const leads = ({ record, isFringe }) =>
    !isFringe && !question.wantsTotal && (tickets.length === 0 || (question.asksOfDelay && speaksOfChange(record)));
  const latest = emails.find(leads);
  const others = emails.filter((source) => source !== latest);
  // A topic is more than its tickets, so it is never called done.
  const verdict = census.open > 0 && verdictOn(tickets, question);
  const focus = { matches, valueKinds: question.valueKinds };
  const sums = question.wantsTotal ? emails.filter(({ record }) => valuesIn(textOf(record), 'sum').length > 0) : [];
  if (sums.length > 0)
    return (writer) => paragraphs(NO_TOTAL, section(null, emailLines(sums, focus, writer)), freshness(context));
  return (writer) =>
    paragraphs(
      latest && leadingEmail(latest, focus, writer),
      (!latest || tickets.length > 0) &&
        `**${verdict ? `${verdict} ` : ''}${capitalise(label)}: ${standingOf(census)}.**${outlook(census)}`,
      openSections(pressing, census.open, writer),
      section(latest ? 'Other emails' : 'From the emails', emailLines(others, focus, writer)),
      section(
        'May be related',
        related.slice(0, writer.room.extras).map((ticket) => ticketLine(ticket, writer)),
      ),
      closedSection(census, writer),
      freshness(context),
    );
}

export function overviewNote({ tickets, slip }, context) {
  const census = takeCensus(tickets, context.calendar.today);
  const { troubled } = census;
  const shown = census.mostPressingOpen(
    troubled > 0 && troubled <= OVERVIEW_LINES + NOT_WORTH_CUTTING ? troubled : OVERVIEW_LINES,
  );
  return (writer) => {
    const lines = ticketLines(shown, writer);
    return paragraphs(
      slip && leadingEmail(slip, {}, writer),
      `**${capitalise(standingOf(census))}.**${outlook(census)}`,
      section(troubled ? 'Needs attention first' : 'Next up', lines),
      troubled > lines.length &&
        `That leaves ${troubled - lines.length} more to look at. Ask what is overdue, or about a trade or a contractor.`,
      draftsLine(census.count('draft')),
      freshness(context),
    );
  };
}
