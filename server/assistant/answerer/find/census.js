import { byUrgency } from '../../../../domain/priorities.js';
import { isOverdue, OPEN_STATUSES, STATUSES } from '../../../../domain/statuses.js';
import { sum } from '../arithmetic.js';
import { firstBy } from './ranking.js';

// The order in which tickets are told. Those up to 'completed' need attention.
const STANDINGS = [
  'overdue',
  'declined',
  'reopened',
  'unseen',
  'completed',
  'underWay',
  'accepted',
  'cancelled',
  'draft',
];
const TROUBLES = STANDINGS.slice(0, STANDINGS.indexOf('underWay'));
const OPEN_STANDINGS = [...TROUBLES, 'underWay'];

function standingOf(ticket, today) {
  if (isOverdue(ticket, today)) return 'overdue';
  if (ticket.status === 'sent') return ticket.isUnseen ? 'unseen' : 'underWay';
  return ticket.status === 'in_progress' ? 'underWay' : ticket.status;
}

export const needsAttention = (ticket, today) => TROUBLES.includes(standingOf(ticket, today));

const byPressure = (a, b) => byUrgency(a, b) || a.number - b.number;

/** Every figure that an answer gives about some tickets, from one pass over them. */
export function takeCensus(tickets, today) {
  const groups = new Map(STANDINGS.map((standing) => [standing, []]));
  const tallies = new Map(STATUSES.map((status) => [status, { count: 0 }]));
  let unseen = 0;
  for (const ticket of tickets) {
    groups.get(standingOf(ticket, today)).push(ticket);
    tallies.get(ticket.status).count += 1;
    if (ticket.isUnseen) unseen += 1;
  }
  const count = (...statuses) => sum(statuses.map((status) => tallies.get(status).count));
  const firstOf = (standings, most) =>
    standings.reduce(
      (kept, standing) => kept.concat(firstBy(groups.get(standing), byPressure, most - kept.length)),
      [],
    );
  return {
    count,
    unseen,
    open: count(...OPEN_STATUSES),
    overdue: groups.get('overdue').length,
    troubled: sum(TROUBLES.map((standing) => groups.get(standing).length)),
    closed: (status) => groups.get(status),
    mostPressing: (most) => firstOf(STANDINGS, most),
    mostPressingOpen: (most) => firstOf(OPEN_STANDINGS, most),
  };
}
