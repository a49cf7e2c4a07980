import { isOpen, isOverdue, UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { sum } from '../arithmetic.js';
import { isOrAre, joinWithAnd, plural, section, shorten } from './writer.js';

/** Past this many, a list gives only its count. */
export const MOST_NAMED = 60;

const STATES = {
  draft: 'a draft, not sent',
  sent: 'not started',
  in_progress: 'in progress',
  completed: 'completed, awaiting review',
  accepted: 'accepted',
  reopened: 'reopened',
  declined: 'declined',
  cancelled: 'cancelled',
};

/** "2 are overdue and 1 is declined", from [count, words] pairs. */
export const tally = (parts) =>
  joinWithAnd(parts.filter(([count]) => count > 0).map(([count, words]) => `${count} ${isOrAre(count)} ${words}`));

/** What needs attention in a census, as a sentence. `asked` are the conditions that every ticket in it is known to meet. */
export function concernsIn({ overdue, unseen, troubled, count }, asked = []) {
  const parts = Object.entries({
    overdue: [overdue, 'overdue'],
    declined: [count('declined'), 'declined'],
    reopened: [count('reopened'), 'reopened'],
    unseen: [unseen, 'not yet seen'],
    awaitingReview: [count('completed'), 'awaiting review'],
  }).flatMap(([name, part]) => (asked.includes(name) ? [] : [part]));
  const concerns = tally(parts);
  // Readers add the figures up.
  const overlaps = sum(parts, ([size]) => size) > troubled;
  return concerns && `Of those, ${concerns}${overlaps ? ' (these overlap)' : ''}.`;
}

export const draftsLine = (count) => count > 0 && `Not counted: ${plural(count, 'draft')} that nobody has sent.`;

function statusOf({ status, isSeen, isUnseen }) {
  if (isUnseen) return `${status === 'sent' ? 'sent' : STATES[status]} but not yet seen`;
  return status === 'sent' && isSeen ? 'seen but not started' : STATES[status];
}

function pressuresOn(ticket, calendar) {
  const isLate = isOverdue(ticket, calendar.today);
  const isDue = !isLate && ticket.dueDate && UNFINISHED_STATUSES.includes(ticket.status);
  return [
    isLate && `${plural(calendar.daysSince(ticket.dueDate), 'day')} overdue`,
    isDue && `due ${ticket.dueDate === calendar.today ? 'today' : calendar.name(ticket.dueDate)}`,
    ticket.priority === 'urgent' && isOpen(ticket) && 'urgent',
  ].filter(Boolean);
}

/** "reopened, 6 days overdue, urgent" */
const stateOf = (ticket, { calendar }) => [statusOf(ticket), ...pressuresOn(ticket, calendar)].join(', ');

/** The same as the rest of a sentence: "was reopened, and is 6 days overdue and urgent". */
export function howItStands(ticket, { calendar }) {
  const verb = ticket.isUnseen || ['reopened', 'declined', 'cancelled'].includes(ticket.status) ? 'was' : 'is';
  const pressures = joinWithAnd(pressuresOn(ticket, calendar));
  return `${verb} ${statusOf(ticket)}${pressures && `, and is ${pressures}`}`;
}

export const holderOf = (ticket, writer) =>
  ticket.assigneeId
    ? writer.name(ticket.assigneeId) + (ticket.assigneeRemoved ? ', no longer on the project' : '')
    : 'no contractor';

const DEEDS = {
  send: 'sent it',
  start: 'started it',
  complete: 'completed it',
  decline: 'declined it',
  accept: 'accepted it',
  reopen: 'reopened it',
  reassign: 'reassigned it',
  cancel: 'cancelled it',
};

/** What a former contractor said is no longer the latest word. */
export function latestNote({ notes, moves }) {
  const handover = moves.findLast(({ action }) => action === 'reassign');
  return handover && handover.at >= (notes.at(-1)?.at ?? 0) ? handover : notes.at(-1);
}

/** A reason, a completion note or a comment, with who wrote it and when. After the state, its move is not told twice. */
export function noteLine(ticket, note, writer, length, { followsState = false } = {}) {
  const isTold = followsState && note.text && note.at === ticket.moves.at(-1)?.at && note.action !== 'reassign';
  const deed = note.isDescription
    ? 'raised it'
    : (!isTold && DEEDS[note.action]) || (note.text ? 'said' : 'wrote the note above');
  const to = note.action === 'reassign' ? ` to ${writer.name(note.assigneeId)}` : '';
  const words = note.text ? `: ${writer.quote(ticket, note.text.trim(), length)}` : '.';
  return `${writer.name(note.by)} ${deed}${to} on ${writer.date(note.at)}${words}`;
}

/** The contractor is named once: as the holder, or as the author of the note. */
export function ticketLine(ticket, writer, note, length = 130) {
  const isNamed = !ticket.assigneeRemoved && (note?.by === ticket.assigneeId || writer.subjectId === ticket.assigneeId);
  const line = `${writer.link(ticket)} ${shorten(ticket.title)} — ${stateOf(ticket, writer)}${isNamed ? '' : ` (${holderOf(ticket, writer)})`}.`;
  return note ? `${line} ${noteLine(ticket, note, writer, length, { followsState: true })}` : line;
}

/** Full lines for as many tickets as there is room for, the first of them with their latest note. */
export const ticketLines = (tickets, writer) =>
  tickets
    .slice(0, writer.room.lines)
    .map((ticket, index) => ticketLine(ticket, writer, index < writer.room.notes ? latestNote(ticket) : null));

/** "#4, #9 and 120 more": `total` stays exact however few are named. */
export function numbersOf(tickets, total, writer) {
  const named = tickets.map((ticket) =>
    tickets.length <= writer.room.links ? writer.link(ticket) : writer.mention(ticket),
  );
  return joinWithAnd(total > named.length ? [...named, `${total - named.length} more`] : named);
}

/** The lines that there is room for, then the rest by number. */
export function listedTickets(tickets, total, writer) {
  const lines = ticketLines(tickets, writer);
  const rest = tickets.slice(lines.length);
  return [section(null, lines), rest.length > 0 && `Also ${numbersOf(rest, total - lines.length, writer)}.`];
}
