// Answers about particular records: tickets asked for by number, and the best match for a question.
import { CONDITIONS } from '../find/conditions.js';
import { changeLine, emailLine, emailLines, emailQuote, emailSource, freshness } from './email-lines.js';
import { peopleLabel, periodLabel } from './labels.js';
import { bestPassage, excerpt } from './passages.js';
import { holderOf, latestNote, noteLine, numbersOf, stateOf, ticketLine, ticketLines } from './ticket-lines.js';
import { paragraphs, plural, section, shorten } from './writer.js';

const MOST_TOLD = 3;
const MOST_ASKED = 20;

/** A ticket's story: what was asked for, then its notes in order. `key` is kept whatever is left out. */
function story(ticket, key, focus, writer) {
  const { steps, quoteLength } = writer.room;
  const told = [
    ...new Set([
      ...ticket.notes,
      ...ticket.moves.filter(({ action }) => ['reassign', 'accept', 'complete', 'cancel'].includes(action)),
    ]),
  ]
    .sort((a, b) => a.at - b.at)
    .filter((step) => step !== key)
    .slice(-steps);
  const description = ticket.passages.find((passage) => passage.isDescription && passage !== key);
  const raised =
    description &&
    noteLine(ticket, { ...description, text: excerpt([description], focus, 2 * quoteLength) }, writer, 2 * quoteLength);
  return [raised, ...told.map((step) => noteLine(ticket, step, writer, 1.5 * quoteLength))].filter(Boolean);
}

function ticketAccount(ticket, key, focus, writer) {
  const head = `**${writer.link(ticket)} ${shorten(ticket.title, 100)}** is ${stateOf(ticket, writer)} (${holderOf(ticket, writer)}).`;
  const length = 2 * writer.room.quoteLength;
  const keyLine = key && noteLine(ticket, { ...key, text: key.text && excerpt([key], focus, length) }, writer, length);
  return paragraphs(keyLine ? `${head} ${keyLine}` : head, section(null, story(ticket, key, focus, writer)));
}

/** "Why was it reopened?" is answered by that move's reason; anything else by the closest or the latest note. */
function keyNote(ticket, question, focus) {
  const actions = question.conditions.flatMap(({ name }) => CONDITIONS[name].actions ?? []);
  const move = ticket.moves.findLast(({ action, text }) => text && actions.includes(action));
  if (!question.asksFact) return latestNote(ticket);
  return move ?? (focus.matches.length ? bestPassage(ticket, focus) : latestNote(ticket));
}

function listed(tickets, writer) {
  const lines = ticketLines(tickets, writer);
  const rest = tickets.slice(lines.length);
  return [section(null, lines), rest.length > 0 && `Also ${numbersOf(rest, rest.length, writer)}.`];
}

export function ticketsNote({ question, tickets, matches }) {
  const focus = { matches, valueKinds: question.valueKinds };
  const found = tickets.filter(Boolean).slice(0, MOST_ASKED);
  const missing = question.numbers.filter((_, index) => !tickets[index]).slice(0, MOST_ASKED);
  return (writer) =>
    paragraphs(
      missing.length > 0 && `I found no ticket ${missing.map((number) => `#${number}`).join(' or ')} in this project.`,
      found.length <= Math.min(MOST_TOLD, writer.room.steps)
        ? found.map((ticket) => ticketAccount(ticket, keyNote(ticket, question, focus), focus, writer))
        : listed(found, writer),
    );
}

function leadingEmail(source, focus, writer) {
  const quote = emailQuote(source, focus, writer, 2.5 * writer.room.quoteLength);
  return [quote, `From ${emailSource(source.record, writer)}.`, source.change && changeLine(source.change, writer)]
    .filter(Boolean)
    .join(' ');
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
  const focus = { matches, valueKinds: question.valueKinds };
  const footer = !question.asksFact && freshness(context);
  return (writer) =>
    paragraphs(
      !isSure && 'Nothing says that in so many words. This is the closest:',
      first.record.type === 'email'
        ? leadingEmail(first, focus, writer)
        : ticketAccount(first.record, keyNote(first.record, question, focus), focus, writer),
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
  return (writer) =>
    paragraphs(
      `**${plural(count, 'email')}${people && ` from or about ${people}`}${period || (people ? '' : ' on file')}.**`,
      section(emails.length < count && 'The latest', emailLines(emails, {}, writer)),
      footer,
    );
}
