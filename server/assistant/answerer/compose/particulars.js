// Answers about particular records: tickets asked for by number, and the best match for a question.
import { emailLine, emailLines, freshness, leadingEmail } from './email-lines.js';
import { peopleLabel, periodLabel } from './labels.js';
import { bestPassage } from './passages.js';
import { ticketAccount } from './ticket-account.js';
import { latestNote, listedTickets, noteLine, ticketLine } from './ticket-lines.js';
import { paragraphs, plural, section } from './writer.js';

const MOST_TOLD = 3;
const MOST_ASKED = 20;

export function ticketsNote({ question, tickets, matches }) {
  const focus = {
    matches,
    valueKinds: question.valueKinds,
    ...(tickets.length === 1 && {
      asksWho: question.asksWho,
      asksWhoRaised: question.asksWhoRaised,
      asksIfSeen: question.asksIfSeen,
    }),
  };
  const found = tickets.filter(Boolean).slice(0, MOST_ASKED);
  const missing = question.numbers.filter((_, index) => !tickets[index]).slice(0, MOST_ASKED);
  return (writer) =>
    paragraphs(
      missing.length > 0 && `I found no ticket ${missing.map((number) => `#${number}`).join(' or ')} in this project.`,
      found.length <= Math.min(MOST_TOLD, writer.room.steps)
        ? found.map((ticket) => ticketAccount(ticket, question, focus, writer))
        : listedTickets(found, found.length, writer),
    );
}

function supportingLine(source, question, focus, writer) {
  const { record, isSuperseded } = source;
  const length = 2 * writer.room.quoteLength;
  if (record.type === 'email') return (isSuperseded ? 'Earlier: ' : '') + emailLine(source, focus, writer, length);
  const line = ticketLine(record, writer);
  const notes = new Set([question.asksFact && bestPassage(record, focus), latestNote(record)].filter(Boolean));
  return [line, ...[...notes].map((note) => noteLine(record, note, writer, length))].join(' ');
}

export function answerNote({ question, sources: [first, ...others], matches, isSure }, context) {
  const focus = { matches, valueKinds: question.valueKinds, isDoubtful: !isSure };
  const footer = !question.asksFact && freshness(context);
  return (writer) =>
    paragraphs(
      !isSure && 'Nothing says that in so many words. This is the closest:',
      question.checksChange && !first.change && 'I found no earlier or later email that says otherwise.',
      first.record.type === 'email'
        ? leadingEmail(first, focus, writer)
        : ticketAccount(first.record, question, focus, writer),
      section(
        'Related',
        others.slice(0, writer.room.quotes).map((source) => supportingLine(source, question, focus, writer)),
      ),
      footer,
    );
}

export function emailsNote({ question, count, emails }, context) {
  const people = peopleLabel(question, context);
  const period = question.period ? ` ${periodLabel(question.period, context.calendar)}` : '';
  const footer = freshness(context);
  if (question.order && emails.length > 0) return (writer) => leadingEmail(emails[0], {}, writer);
  return (writer) =>
    paragraphs(
      `**${plural(count, 'email')}${people && ` from or about ${people}`}${period || (people ? '' : ' on file')}.**`,
      section(emails.length < count && 'The latest', emailLines(emails, {}, writer)),
      footer,
    );
}
