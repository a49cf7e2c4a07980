import { stemsOf } from '../language/words.js';
import { isBulk, newsIn, senderName, threadOf } from './email-news.js';
import { Shelf } from './shelf.js';

const timeOf = (at) => new Date(at).getTime();
const byTime = (a, b) => a.at - b.at;

export const assigneeTerm = (id) => `assignee:${id}`;
export const threadTerm = (thread) => `thread:${thread}`;
export const senderTerm = (name) => `sender:${name.toLowerCase()}`;

function ticketRecord(ticket) {
  const { id, number, title, status, priority, dueDate, assigneeId, creatorId, sentAt, assigneeRemoved } = ticket;
  const createdAt = timeOf(ticket.createdAt);
  const moves = ticket.events
    .filter(({ action }) => action !== 'edit')
    .map((event) => ({ ...event, by: event.actorId, at: timeOf(event.at), text: event.note }))
    .sort(byTime);
  const comments = ticket.comments.map(({ text, authorId, at }) => ({ text, by: authorId, at: timeOf(at) }));
  const notes = [...moves.filter((move) => move.text), ...comments].sort(byTime);
  const description = ticket.description
    ? [{ text: ticket.description, by: creatorId, at: createdAt, isDescription: true }]
    : [];
  return {
    ...{ type: 'ticket', id, number, title, status, priority, dueDate, assigneeId, creatorId, sentAt, assigneeRemoved },
    ...{ createdAt, moves, notes, passages: [...description, ...notes] },
    at: Math.max(createdAt, moves.at(-1)?.at ?? 0, notes.at(-1)?.at ?? 0),
    isUnseen: ['sent', 'reopened'].includes(status) && Boolean(ticket.receipt) && !ticket.receipt.seenAt,
  };
}

function emailRecord(email) {
  const at = timeOf(email.sentAt);
  return {
    ...{ type: 'email', id: email.id, title: email.subject, at },
    sender: senderName(email.sender),
    senderStems: stemsOf(senderName(email.sender)),
    thread: threadOf(email.subject),
    isBulk: isBulk(email),
    passages: newsIn(email).map((text) => ({ text, at })),
  };
}

/** Everything that the answerer knows of one project. */
export class Project {
  tickets = new Shelf();
  emails = new Shelf();
  people = new Map();
  ticketIdByNumber = new Map();

  update({ tickets = [], emails = [], removedEmailIds = [], people = [] }) {
    for (const person of people) this.people.set(person.id, person);
    for (const ticket of tickets) this.#putTicket(ticketRecord(ticket));
    for (const email of emails) this.#putEmail(emailRecord(email));
    for (const id of removedEmailIds) this.emails.remove(id);
  }

  get shelves() {
    return [this.tickets, this.emails];
  }

  get size() {
    return this.tickets.size + this.emails.size;
  }

  /** How many records hold a term. */
  count(term) {
    return this.tickets.holding(term).size + this.emails.holding(term).size;
  }

  weightIn(record, term) {
    return (record.type === 'ticket' ? this.tickets : this.emails).holding(term).get(record) ?? 0;
  }

  ticketNumbered(number) {
    return this.tickets.records.get(this.ticketIdByNumber.get(number));
  }

  nameOf(personId) {
    return this.people.get(personId)?.displayName;
  }

  #putTicket(record) {
    const parts = record.passages.map((passage) => ({
      text: passage.text,
      role: passage.isDescription ? 'body' : 'note',
    }));
    this.tickets.put(record, [{ text: record.title, role: 'title' }, ...parts], [assigneeTerm(record.assigneeId)]);
    this.ticketIdByNumber.set(record.number, record.id);
  }

  #putEmail(record) {
    const parts = [
      { text: record.title, role: 'title' },
      { text: record.sender, role: 'sender' },
      ...record.passages.map(({ text }) => ({ text, role: 'body' })),
    ];
    this.emails.put(record, parts, [threadTerm(record.thread), senderTerm(record.sender)]);
  }
}
