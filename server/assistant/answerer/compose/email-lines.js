import { excerpt } from './passages.js';
import { escape, plural, shorten } from './writer.js';

const emailSource = (email, writer) => `${writer.link(email)} (${shorten(email.sender)}, ${writer.date(email.at)})`;

function emailQuote({ record, change }, focus, writer, length) {
  const words = excerpt(record.passages, { ...focus, value: change?.now }, length);
  return words ? writer.quote(record, words, length) : '';
}

const changeLine = ({ kind, was, earlier }, writer) =>
  `The ${kind === 'sum' ? 'amount' : 'date'} changed: it was ${escape(was)} in ${writer.link(earlier)} (${writer.date(earlier.at)}).`;

export function emailLine(source, focus, writer, length) {
  const from = emailSource(source.record, writer);
  const quote = length > 0 && emailQuote(source, focus, writer, length);
  return [quote ? `${from}: ${quote}` : from, quote && source.change && changeLine(source.change, writer)]
    .filter(Boolean)
    .join(' ');
}

export function leadingEmail(source, focus, writer) {
  const quote = emailQuote(source, focus, writer, 2.5 * writer.room.quoteLength);
  return [quote, `From ${emailSource(source.record, writer)}.`, source.change && changeLine(source.change, writer)]
    .filter(Boolean)
    .join(' ');
}

export const emailLines = (sources, focus, writer) =>
  sources
    .slice(0, writer.room.extras)
    .map((source, index) => emailLine(source, focus, writer, index < writer.room.quotes ? writer.room.quoteLength : 0));

/** The answer is only as fresh as the last import. */
export function freshness({ project, calendar }) {
  if (project.emails.size === 0) return 'This project has no emails yet.';
  const day = calendar.dayAt(project.emails.all.reduce((newest, { at }) => Math.max(newest, at), -Infinity));
  const age = calendar.daysSince(day);
  const when = ['today', 'yesterday'][age] ?? `${calendar.name(day)}${age > 0 ? `, ${plural(age, 'day')} ago` : ''}`;
  return `The project's newest email is from ${when}.`;
}
