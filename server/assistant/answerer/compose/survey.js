import { needsAttention, takeCensus } from '../find/census.js';
import { emailLines, freshness, leadingEmail } from './email-lines.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import { concernsIn, draftsLine, MOST_NAMED, numbersOf, ticketLine, ticketLines } from './ticket-lines.js';
import { capitalise, isOrAre, paragraphs, plural, section } from './writer.js';

const FEW = 4;
const MOST_ACCEPTED = 12;
const OVERVIEW_LINES = 6;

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
    section(troubled ? 'Also open' : 'Open', lines.slice(troubled)),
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
  const latest = tickets.length === 0 && emails.find(({ isFringe }) => !isFringe);
  const others = emails.filter((source) => source !== latest);
  return (writer) =>
    paragraphs(
      latest
        ? `**${capitalise(label)}:** ${leadingEmail(latest, { matches }, writer)}`
        : `**${capitalise(label)}: ${standingOf(census)}.**${outlook(census)}`,
      openSections(pressing, census.open, writer),
      section(latest ? 'Other emails' : 'From the emails', emailLines(others, { matches }, writer)),
      section(
        'May be related',
        related.slice(0, writer.room.extras).map((ticket) => ticketLine(ticket, writer)),
      ),
      closedSection(census, writer),
      freshness(context),
    );
}

export function overviewNote({ tickets }, context) {
  const census = takeCensus(tickets, context.calendar.today);
  const { troubled } = census;
  const shown = census.mostPressingOpen(Math.min(OVERVIEW_LINES, troubled || OVERVIEW_LINES));
  return (writer) => {
    const lines = ticketLines(shown, writer);
    return paragraphs(
      `**${capitalise(standingOf(census))}.**${outlook(census)}`,
      section(troubled ? 'Needs attention first' : 'Next up', lines),
      troubled > lines.length &&
        `That leaves ${troubled - lines.length} more to look at. Ask what is overdue, or about a trade or a contractor.`,
      draftsLine(census.count('draft')),
      freshness(context),
    );
  };
}
