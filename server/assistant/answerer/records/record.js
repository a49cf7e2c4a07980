import { stemsOf } from '../language/words.js';
import { isBulk, newsIn, senderName, threadOf } from './email-news.js';

const timeOf = (at) => new Date(at).getTime();
const byTime = (a, b) => a.at - b.at;

/** A ticket or an email as the answerer keeps it. `passages` are what may be quoted; the shelf fills in the rest. */
class Record {
  terms = [];
  words = '';
  stems = '';

  constructor(type, id, title) {
    Object.assign(this, { type, id, title });
  }
}

export class TicketRecord extends Record {
  constructor(ticket) {
    super('ticket', ticket.id, ticket.title);
    this.number = ticket.number;
    this.status = ticket.status;
    this.priority = ticket.priority;
    this.dueDate = ticket.dueDate;
    this.assigneeId = ticket.assigneeId;
    this.creatorId = ticket.creatorId;
    this.sentAt = ticket.sentAt;
    this.assigneeRemoved = ticket.assigneeRemoved;
    this.createdAt = timeOf(ticket.createdAt);
    this.isSeen = Boolean(ticket.receipt?.seenAt);
    this.isUnseen = ['sent', 'reopened'].includes(ticket.status) && Boolean(ticket.receipt) && !this.isSeen;
    this.moves = ticket.events
      .filter(({ action }) => action !== 'edit')
      .map(({ action, actorId, assigneeId, at, note }) => ({
        action,
        assigneeId,
        by: actorId,
        at: timeOf(at),
        text: note,
      }))
      .sort(byTime);
    const comments = ticket.comments.map(({ text, authorId, at }) => ({ text, by: authorId, at: timeOf(at) }));
    this.notes = [...this.moves.filter((move) => move.text), ...comments].sort(byTime);
    const description = { text: ticket.description, by: ticket.creatorId, at: this.createdAt, isDescription: true };
    this.passages = ticket.description ? [description, ...this.notes] : this.notes;
    this.at = Math.max(this.createdAt, this.moves.at(-1)?.at ?? 0, this.notes.at(-1)?.at ?? 0);
  }

  get parts() {
    const rest = this.passages.map(({ text, isDescription }) => ({ text, role: isDescription ? 'body' : 'note' }));
    return [{ text: this.title, role: 'title' }, ...rest];
  }
}

export class EmailRecord extends Record {
  constructor(email) {
    super('email', email.id, email.subject);
    this.at = timeOf(email.sentAt);
    this.sender = senderName(email.sender);
    this.senderStems = stemsOf(this.sender);
    this.thread = threadOf(email.subject);
    this.isReply = this.thread !== email.subject.trim().toLowerCase();
    const news = newsIn(email);
    this.isBulk = isBulk(email, news);
    this.passages = news.map((text) => ({ text }));
  }

  get parts() {
    const body = this.passages.map(({ text }) => ({ text, role: 'body' }));
    return [{ text: this.title, role: 'title' }, { text: this.sender, role: 'sender' }, ...body];
  }
}
