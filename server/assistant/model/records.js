// Tickets and emails as the model sees them: `{ key, citation, data }`, where `key` is what it cites them by.
import { TZDate } from '@date-fns/tz/date';
import { excerpt, senderLine } from '../../../domain/email-text.js';
import { isOverdue, STATUS_LABELS } from '../../../domain/statuses.js';
import { ticketLabel } from '../../../domain/ticket-label.js';
import { findEmails } from '../../emails/queries.js';
import { withHistory } from '../../tickets/history.js';
import { findTicket, latestTickets } from '../../tickets/queries.js';

const MOST_TICKETS = 300;
const NOTES_PER_TICKET = 3;
const TEXT_LENGTH = 300;
const EMAIL_LENGTH = 1500;

export const dayOf = (time, timeZone) => new TZDate(new Date(time), timeZone).toISOString().slice(0, 10);

const statusOf = ({ status }) => (status === 'completed' ? 'Completed, not yet accepted' : STATUS_LABELS[status]);

function ticketRecord(ticket, { now, timeZone, people }) {
  const nameOf = (userId) => people.find(({ id }) => id === userId)?.displayName;
  const notes = [
    ...ticket.events.filter(({ note }) => note).map(({ at, action, note }) => ({ at, kind: action, text: note })),
    ...ticket.comments.map(({ at, text }) => ({ at, kind: 'comment', text })),
  ]
    .sort((one, other) => one.at.localeCompare(other.at))
    .slice(-NOTES_PER_TICKET)
    .map(({ at, kind, text }) => `${dayOf(at, timeZone)} ${kind}: ${excerpt(text, TEXT_LENGTH)}`);
  return {
    key: ticketLabel(ticket),
    citation: { type: 'ticket', id: ticket.id, label: `${ticketLabel(ticket)} ${ticket.title}`, quote: null },
    data: {
      title: ticket.title,
      status: statusOf(ticket),
      priority: ticket.priority,
      contractor: nameOf(ticket.assigneeId),
      due: ticket.dueDate ?? undefined,
      overdue: isOverdue(ticket, dayOf(now, timeZone)) || undefined,
      description: excerpt(ticket.description ?? '', TEXT_LENGTH) || undefined,
      notes: notes.length > 0 ? notes : undefined,
    },
  };
}

function emailRecord(email, index, { answer, timeZone }) {
  const quote = answer.citations.find(({ id }) => id === email.id)?.quote ?? null;
  return {
    key: `E${index + 1}`,
    citation: { type: 'email', id: email.id, label: email.subject, quote },
    data: {
      subject: email.subject,
      from: senderLine(email),
      date: email.sentAt ? dayOf(email.sentAt, timeZone) : undefined,
      text: excerpt(email.body, EMAIL_LENGTH, quote ?? ''),
    },
  };
}

/** The tickets that the built-in answer cites, however old, then the latest changed, and the best-matching emails. */
export async function readRecords(db, found) {
  const { projectId, answer, bestEmailIds } = found;
  const cited = await Promise.all(answer.sourceTicketIds.slice(0, MOST_TICKETS).map((id) => findTicket(db, id)));
  const latest = await latestTickets(db, projectId, MOST_TICKETS);
  const others = latest.filter(({ id }) => !answer.sourceTicketIds.includes(id));
  const tickets = await withHistory(db, [...cited.filter(Boolean), ...others].slice(0, MOST_TICKETS));
  const ticketRecords = tickets.map((ticket) => ticketRecord(ticket, found));

  const emailIds = [...new Set([...answer.sourceEmailIds, ...bestEmailIds])];
  const emails = await findEmails(db, projectId, emailIds);
  emails.sort((one, other) => emailIds.indexOf(one.id) - emailIds.indexOf(other.id));

  return {
    citedTickets: ticketRecords.slice(0, cited.length),
    emails: emails.map((email, index) => emailRecord(email, index, found)),
    otherTickets: ticketRecords.slice(cited.length),
  };
}
