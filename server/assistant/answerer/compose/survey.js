import { isPrivate } from '../../../../domain/roles.js';
import { isOpen } from '../../../../domain/statuses.js';
import { emailLines, freshness } from './email-lines.js';
import { peopleLabel, periodLabel, subjectLabel } from './labels.js';
import {
  concernsIn,
  countOf,
  mostPressing,
  needsAttention,
  numbersOf,
  ticketLine,
  ticketLines,
} from './ticket-lines.js';
import { capitalise, isOrAre, paragraphs, plural, section } from './writer.js';

const FEW = 4;
const inStatus = (tickets, status) => tickets.filter((ticket) => ticket.status === status);

/** Cancelled tickets are not work, so they are no part of the totals. */
function standingOf(open, accepted, today) {
  const total = open.length + accepted.length;
  if (total === 0) return { lead: 'no tickets are open', rest: '' };
  if (open.length === 0)
    return { lead: total === 1 ? 'its one ticket is accepted' : `all ${total} tickets are accepted`, rest: '' };
  const concerns = concernsIn(open, today);
  const lead = accepted.length
    ? `${open.length} of ${total} tickets ${isOrAre(open.length)} still open`
    : `${plural(total, 'ticket')} ${isOrAre(total)} open`;
  return {
    lead,
    rest: open.length === 1 ? '' : concerns ? ` Of those, ${concerns}.` : ' Nothing is overdue or waiting on you.',
  };
}

function openSections(pressing, total, writer) {
  const lines = ticketLines(pressing, writer);
  const urgent = countOf(pressing.slice(0, lines.length), (ticket) => needsAttention(ticket, writer.calendar.today));
  const rest = pressing.slice(lines.length);
  return [
    section('Needs attention', lines.slice(0, urgent)),
    section(urgent ? 'Also open' : 'Open', lines.slice(urgent)),
    rest.length > 0 && `The rest of the open tickets: ${numbersOf(rest, total - lines.length, writer)}.`,
  ];
}

export function surveyNote({ question, tickets, related, emails, matches }, context) {
  const { calendar } = context;
  const [open, accepted] = [tickets.filter(isOpen), inStatus(tickets, 'accepted')];
  const cancelled = open.length + accepted.length === 0 ? inStatus(tickets, 'cancelled').slice(0, FEW) : [];
  const pressing = mostPressing(open, calendar.today);
  const lastAccepted = accepted.slice(-12);
  const { lead, rest } = standingOf(open, accepted, calendar.today);
  const period = question.period?.from <= calendar.today && periodLabel(question.period, calendar);
  const label = [peopleLabel(question, context), subjectLabel(question), period].filter(Boolean).join(', ');
  const onlyEmails = tickets.length === 0;
  const footer = freshness(context);
  return (writer) =>
    paragraphs(
      `**${capitalise(label)}: ${onlyEmails ? 'this is what the emails say' : lead}.**${rest}`,
      openSections(pressing, open.length, writer),
      section(
        'May be related',
        related.slice(0, writer.room.emails).map((ticket) => ticketLine(ticket, writer)),
      ),
      section('From the emails', emailLines(emails, { matches }, writer)),
      open.length + accepted.length <= FEW
        ? section('Accepted', ticketLines(accepted, writer))
        : accepted.length > 0 && `Accepted: ${numbersOf(lastAccepted, accepted.length, writer)}.`,
      section('Cancelled', ticketLines(cancelled, writer)),
      footer,
    );
}

export function overviewNote({ tickets }, context) {
  const { today } = context.calendar;
  const [open, accepted] = [tickets.filter(isOpen), inStatus(tickets, 'accepted')];
  const drafts = countOf(tickets, (ticket) => isPrivate(ticket) && ticket.status === 'draft');
  const { lead, rest } = standingOf(open, accepted, today);
  const pressing = mostPressing(open, today).slice(0, 6);
  const troubled = countOf(open, (ticket) => needsAttention(ticket, today));
  const shown = troubled ? pressing.slice(0, troubled) : pressing;
  const footer = freshness(context);
  return (writer) => {
    const lines = ticketLines(shown, writer);
    return paragraphs(
      `**${capitalise(lead.replace('its one', "the project's one"))}.**${rest}`,
      section(troubled ? 'Needs attention first' : 'Next up', lines),
      troubled > lines.length &&
        `${troubled - lines.length} more need attention. Ask what is overdue, or about a trade or a contractor.`,
      drafts > 0 && `Not counted: ${plural(drafts, 'draft')} that nobody has sent.`,
      footer,
    );
  };
}
