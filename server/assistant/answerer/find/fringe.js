// Records at the edge of a topic: they show faint signs of it, or speak of the same problem as one that belongs.
import { isOpen } from '../../../../domain/statuses.js';
import { recordsLike } from './likeness.js';
import { firstBy } from './ranking.js';
import { WORTH_TELLING } from './topics.js';

const MOST_TRACED = 12;
const LIKENESS_WORTH = 1.8;
const ENOUGH = 0.6;
const ENOUGH_BESIDE_ONE = 0.75;
const SHARE_OF_ANSWER = 0.7;
const MOST = 3;

const signsOf = ({ term, strengths, fits }) => (term.topics.length > 0 ? strengths : fits);
const isLive = (record) => (record.type === 'ticket' ? isOpen(record) : !record.isBulk);

/** The likeliest of them, few enough that they never crowd out the topic's own records. */
export function fringeOf(members, matches, project) {
  const likenesses = new Map();
  for (const member of firstBy(members.keys(), (a, b) => isLive(b) - isLive(a) || b.at - a.at, MOST_TRACED)) {
    for (const { record, likeness } of project.shelves.flatMap((shelf) => recordsLike(member, shelf, project))) {
      likenesses.set(record, Math.max(likeness, likenesses.get(record) ?? 0));
    }
  }
  const isEither = matches.some(({ term }) => term.isAlternative);
  const scoreOf = (record) => {
    const signs = matches.map((match) => Math.min(1, signsOf(match).get(record) ?? 0));
    if (!isEither && matches.length > 1 && signs.includes(0) && !likenesses.has(record)) return 0;
    const sign = isEither ? Math.max(...signs) : signs.reduce((a, b) => a + b) / signs.length;
    return sign + LIKENESS_WORTH * (likenesses.get(record) ?? 0);
  };
  const scores = new Map();
  for (const candidates of [likenesses, ...matches.filter(({ term }) => term.topics.length > 0).map(signsOf)]) {
    for (const record of candidates.keys()) {
      const score = !members.has(record) && isLive(record) && scoreOf(record);
      if (score >= (members.size > 1 ? ENOUGH : ENOUGH_BESIDE_ONE)) scores.set(record, score);
    }
  }
  const theirs = [...scores.keys()].filter((record) =>
    matches.some(({ strengths }) => strengths.get(record) === WORTH_TELLING),
  ).length;
  const room = Math.min(MOST, Math.max(theirs, Math.round(SHARE_OF_ANSWER * members.size)));
  return firstBy(scores.keys(), (a, b) => scores.get(b) - scores.get(a), room);
}
