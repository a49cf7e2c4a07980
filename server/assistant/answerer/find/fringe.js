// Records at the edge of a topic: they show faint signs of it, or go with the records that belong.
import { isOpen } from '../../../../domain/statuses.js';
import { most, sum } from '../arithmetic.js';
import { plainTopicTerm, topicTerm } from '../records/analyse.js';
import { assigneeTerm } from '../records/project.js';
import { Kinship } from './kinship.js';
import { likeness, recordsLike, shareOfTitleIn } from './likeness.js';
import { coverageOf, firstBy } from './ranking.js';

// The odds that a record needs: as one of a few extras, or to be told regardless.
const ENOUGH = { amongFew: -0.4, regardless: 0.8 };
const SHARE_OF_ANSWER = 0.35;
const MOST = 5;
const MOST_TRACED = 12;
const SHORTLIST = 30;

const isLive = (record) => (record.type === 'ticket' ? isOpen(record) : !record.isBulk);
const ticketsHeldWith = ({ assigneeId }, project) => project.tickets.holding(assigneeTerm(assigneeId));
const isUrgent = (record) => record.priority === 'urgent' && isOpen(record);

/** The records like the `traced` members, and the other tickets of their contractors. */
function neighboursOf(traced, project) {
  return traced.flatMap((member) => {
    const alike = project.shelves.flatMap((shelf) => recordsLike(member, shelf, project)).map(({ record }) => record);
    const theirs = ticketsHeldWith(member, project);
    return theirs.size <= SHORTLIST ? [...alike, ...theirs.keys()] : alike;
  });
}

function signsFromMembers(record, traced, topics, project) {
  const tickets = traced.filter(({ assigneeId }) => assigneeId);
  const colleagues = tickets.filter(({ assigneeId }) => assigneeId === record.assigneeId);
  // A contractor who holds the whole job says nothing about a ticket's trade.
  const usualShare = tickets.length / (project.tickets.size + 1);
  const sameContractor = Math.max(0, colleagues.length / (ticketsHeldWith(record, project).size + 1) - usualShare);
  return {
    likeness: sum(traced, (member) => likeness(member, record, project)) / Math.sqrt(traced.length || 1),
    namedByOne: most(traced, (member) => shareOfTitleIn(member, record, project)),
    sameContractor,
    sameContractorAndCue: topics.some((topic) => project.weightIn(record, topicTerm(topic))) ? sameContractor : 0,
    sameSender: traced.some(({ sender }) => sender && sender === record.sender),
  };
}

/** Each record that might be at the edge, with its signs. */
function candidatesAround(members, matches, project) {
  const traced = firstBy(members.keys(), (a, b) => isLive(b) - isLive(a) || b.at - a.at, MOST_TRACED);
  const [coverage, kinship] = [coverageOf(matches), new Kinship(matches, project)];
  const outside = [...coverage.keys()].filter((record) => !members.has(record));
  const heads = matches.filter((_, at) => !matches[at + 1]?.term.followsDirectly).map(({ term }) => term.stems.at(-1));
  const asksOfSafety = matches.some(({ term }) => term.topics.includes('safety'));
  const records = new Set([
    ...firstBy(outside, (a, b) => coverage.get(b) - coverage.get(a), SHORTLIST),
    ...neighboursOf(traced, project),
    ...(asksOfSafety ? project.tickets.all.filter(isUrgent).slice(-SHORTLIST) : []),
  ]);
  return [...records]
    .filter((record) => !members.has(record) && isLive(record))
    .map((record) => {
      const signs = {
        members: Math.log(1 + members.size),
        ofAspect: matches.every(({ term }) => term.isAspect),
        isForeign: matches.some(({ isForeign }) => isForeign),
        isTicket: record.type === 'ticket',
        isUrgentHazard: asksOfSafety && isUrgent(record),
        coverage: coverage.get(record) ?? 0,
        inTopic: Math.min(
          1,
          most(matches, ({ strengths }) => strengths.get(record) ?? 0),
        ),
        // A plain word of the topic that did not make the record a member is a mention in passing.
        mentionsTopic: kinship.topics.some((topic) => project.weightIn(record, plainTopicTerm(topic)) > 0),
        headInTitle: heads.some((head) => project.weightIn(record, head) === 1),
        ownWords: kinship.byWord(record),
        ...kinship.byTrade(record),
        ...signsFromMembers(record, traced, kinship.topics, project),
      };
      return { record, signs };
    });
}

/** The likeliest of them, few enough that they never crowd out the topic's own records. */
export function fringeOf(members, matches, { project, weigh }) {
  const room = Math.round(SHARE_OF_ANSWER * members.size);
  const needed = (place) => (place < room ? ENOUGH.amongFew : ENOUGH.regardless);
  return weigh('fringe', candidatesAround(members, matches, project))
    .filter(({ odds }, place) => place < MOST && odds >= needed(place))
    .map(({ record }) => record);
}
