import { canTakeTickets } from '../../../../domain/roles.js';
import { EmailRecord, TicketRecord } from './record.js';
import { Shelf } from './shelf.js';

export const assigneeTerm = (id) => `assignee:${id}`;
export const threadTerm = (thread) => `thread:${thread}`;
export const senderTerm = (name) => `sender:${name.toLowerCase()}`;

/** Everything that the answerer knows of one project. */
export class Project {
  tickets = new Shelf();
  emails = new Shelf();
  people = new Map();
  name = '';
  #ticketIdByNumber = new Map();

  update({ tickets = [], emails = [], removedEmailIds = [], people = [], name = this.name }) {
    this.name = name;
    for (const person of people) this.people.set(person.id, person);
    for (const ticket of tickets) this.#putTicket(new TicketRecord(ticket));
    for (const email of emails) this.#putEmail(new EmailRecord(email));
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

  /** Near 1 for a term that one record holds, and near 0 for one that all do. */
  rarity(term) {
    return Math.log((this.size + 10) / Math.max(1, this.count(term))) / Math.log(this.size + 10);
  }

  weightIn(record, term) {
    return (record.type === 'ticket' ? this.tickets : this.emails).holding(term).get(record) ?? 0;
  }

  ticketNumbered(number) {
    return this.tickets.records.get(this.#ticketIdByNumber.get(number));
  }

  /** A contractor, or a member who was one and still holds tickets. */
  isFirm(personId) {
    return canTakeTickets(this.people.get(personId) ?? {}) || this.tickets.holding(assigneeTerm(personId)).size > 0;
  }

  nameOf(personId) {
    return this.people.get(personId)?.displayName;
  }

  #putTicket(record) {
    this.tickets.put(record, [assigneeTerm(record.assigneeId)]);
    this.#ticketIdByNumber.set(record.number, record.id);
  }

  #putEmail(record) {
    this.emails.put(record, [threadTerm(record.thread), senderTerm(record.sender)]);
  }
}
