import { ticketLabel } from '../../../../domain/ticket-label.js';

const LONGEST_NAME = 70;

/** Users' words as Markdown text. They never start a line, so only inline marks matter. */
export const escape = (text) =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>~|]|&(?=#?\w+;)/g, '\\$&');

/** The start of a text, cut between words. */
export function opening(text, length) {
  if (text.length <= length) return text;
  const cut = text
    .slice(0, length)
    .toWellFormed()
    .replace(/\uFFFD$/, '');
  return cut.replace(/\s+\S{0,30}$/, '');
}

export const shorten = (text, length = LONGEST_NAME) =>
  escape(text.length > length ? `${opening(text, length)}…` : text);

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const isOrAre = (count) => (count === 1 ? 'is' : 'are');

export const joinWithAnd = (parts) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : (parts[0] ?? '');

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const paragraphs = (...blocks) => blocks.flat().filter(Boolean).join('\n\n');

export const section = (heading, lines) =>
  lines.length > 0 && paragraphs(heading && `**${heading}**`, lines.map((line) => `- ${line}`).join('\n'));

/** Writes one draft of an answer. A record is cited by being mentioned, so citations and text cannot disagree. */
export class Writer {
  #citations = new Map();

  /** `subjectId` is the one contractor whom the whole answer is about, if any. */
  constructor({ project, calendar }, room, subjectId) {
    Object.assign(this, { project, calendar, room, subjectId });
  }

  get citations() {
    return [...this.#citations.values()];
  }

  #cite(record) {
    const label = record.type === 'ticket' ? `${ticketLabel(record)} ${record.title}` : record.title || '(no subject)';
    if (!this.#citations.has(record))
      this.#citations.set(record, { type: record.type, id: record.id, label, quote: null });
    return this.#citations.get(record);
  }

  /** A ticket's number, where there is no room for its link. */
  mention(ticket) {
    this.#cite(ticket);
    return ticketLabel(ticket);
  }

  link(record) {
    const text = record.type === 'ticket' ? this.mention(record) : shorten(this.#cite(record).label);
    return `[${text}](${record.type}:${record.id})`;
  }

  quote(record, passage, length) {
    const words = opening(passage, length);
    this.#cite(record).quote ??= words;
    return `“${escape(words)}${words.length < passage.length ? '…' : ''}”`;
  }

  name(personId) {
    return shorten(this.project.nameOf(personId) ?? 'a former member');
  }

  date(moment) {
    return this.calendar.name(this.calendar.dayAt(moment));
  }
}
