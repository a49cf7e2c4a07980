// Records at the edge of a topic: they show faint signs of it, or go with the records that belong.
import { isOpen } from '../../../../domain/statuses.js';
import { sum } from '../arithmetic.js';
import { assigneeTerm } from '../records/project.js';
import { Kinship } from './kinship.js';
import { likeness, recordsLike } from './likeness.js';
import { oddsOf } from './odds.js';
import { coverageOf, firstBy } from './ranking.js';

const WORTHS = {
  coverage: 2.1,
  inTopic: 2.7,
  likeOne: 6,
  likeAll: 5.7,
  sameContractor: 8.4,
  members: -1.4,
  isTicket: 0.6,
  inText: 0.9,
  leansToSubject: 1.7,
  subjectLeansToIt: 2,
  always: -2.7,
};
// The odds that a record needs: as one of a few extras, or to be told regardless.
const ENOUGH = { amongFew: -0.4, regardless: 0.4 };
const SHARE_OF_ANSWER = 0.5;
const MOST = 5;
const MOST_TRACED = 12;
const SHORTLIST = 30;

const isLive = (record) => (record.type === 'ticket' ? isOpen(record) : !record.isBulk);

/** Each record that might be at the edge, with its signs. */
export function signsAround(members, matches, project) {
  const traced = firstBy(members.keys(), (a, b) => isLive(b) - isLive(a) || b.at - a.at, MOST_TRACED);
  const [coverage, kinship] = [coverageOf(matches), new Kinship(matches, project)];
  const outside = [...coverage.keys()].filter((record) => !members.has(record));
  const ticketsOf = ({ assigneeId }) => project.tickets.holding(assigneeTerm(assigneeId));
  // A contractor who holds the whole job says nothing about a ticket's trade.
  const usualShare = traced.filter(({ assigneeId }) => assigneeId).length / (project.tickets.size + 1);
  const candidates = new Set([
    ...firstBy(outside, (a, b) => coverage.get(b) - coverage.get(a), SHORTLIST),
    ...traced
      .flatMap((member) => project.shelves.flatMap((shelf) => recordsLike(member, shelf, project)))
      .map(({ record }) => record),
    ...traced.flatMap((member) => (ticketsOf(member).size <= SHORTLIST ? [...ticketsOf(member).keys()] : [])),
  ]);
  return [...candidates]
    .filter((record) => !members.has(record) && isLive(record))
    .map((record) => {
      const likenesses = traced.map((member) => likeness(member, record, project));
      const colleagues = traced.filter(({ assigneeId }) => assigneeId && assigneeId === record.assigneeId);
      const signs = {
        coverage: coverage.get(record) ?? 0,
        inTopic: Math.min(1, Math.max(...matches.map(({ strengths }) => strengths.get(record) ?? 0))),
        likeOne: Math.max(0, ...likenesses),
        likeAll: sum(likenesses) / Math.sqrt(traced.length || 1),
        sameContractor: Math.max(0, colleagues.length / (ticketsOf(record).size + 1) - usualShare),
        members: Math.log(1 + members.size),
        isTicket: record.type === 'ticket',
        inText: kinship.tokens.some(({ stem }) => project.weightIn(record, stem) > 0),
        ...kinship.byTrade(record),
      };
      return { record, signs };
    });
}

/** The likeliest of them, few enough that they never crowd out the topic's own records. */
export function fringeOf(members, matches, project) {
  const room = Math.round(SHARE_OF_ANSWER * members.size);
  const needed = (place) => (place < room ? ENOUGH.amongFew : ENOUGH.regardless);
  return signsAround(members, matches, project)
    .map(({ record, signs }) => ({ record, odds: oddsOf(signs, WORTHS) }))
    .sort((a, b) => b.odds - a.odds)
    .filter(({ odds }, place) => place < MOST && odds >= needed(place))
    .map(({ record }) => record);
}
