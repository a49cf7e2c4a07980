// A problem told in words that no record shares: the record that faint signs agree on, if there is one.
import { isOpen } from '../../../../domain/statuses.js';
import { Kinship } from './kinship.js';
import { oddsOf } from './odds.js';
import { isBroad } from './scope.js';

const WORTHS = {
  asksOfFault: 1.3,
  asksOfAction: 0.4,
  hasPredicate: 1,
  score: 3.3,
  coverage: 4,
  telling: 1.5,
  isTicket: 2.6,
  isClosed: -0.5,
  leansToSubject: 1.1,
  subjectLeansToIt: 2.1,
  definedAlike: 1.4,
  definesTitle: 0.7,
  definedByTitle: 1.7,
  always: -9.1,
};
const ENOUGH = { alone: 0.3, overFavourite: 0.7 };

/** Each record that might be meant, with its signs. `ranked` are those that cover some of the subject. */
export function signsOfMeaning(ranked, matches, project) {
  const kinship = new Kinship(matches, project);
  const entries = new Map(ranked.map((entry) => [entry.record, entry]));
  const terms = matches.map(({ term }) => term);
  const asked = {
    asksOfFault: terms.some(({ isFault }) => isFault),
    asksOfAction: terms.some(({ isThing, isVague }) => !isThing && !isVague),
    hasPredicate: terms.some(({ isThing }, index) => !isThing && terms.slice(0, index).some((term) => term.isThing)),
  };
  return [...new Set([...entries.keys(), ...kinship.candidates])]
    .filter((record) => !record.isBulk)
    .map((record) => {
      const { score = 0, coverage = 0, tellingWeight = 0 } = entries.get(record) ?? {};
      const signs = {
        ...asked,
        score,
        coverage,
        telling: Math.min(2, tellingWeight),
        isTicket: record.type === 'ticket',
        isClosed: record.type === 'ticket' && !isOpen(record),
        ...kinship.byTrade(record),
        ...kinship.byDefinition(record),
      };
      return { record, signs };
    });
}

/** Nothing, when it is likelier that the project has nothing on it, or that the `favourite` by shared words is meant. */
export function closestTo(ranked, favourite, matches, project) {
  // No faint sign makes up for a whole trade or place that the records lack.
  if (matches.some(({ isForeign }) => isForeign) || matches.every(isBroad)) return undefined;
  const odds = new Map(
    signsOfMeaning(ranked, matches, project).map(({ record, signs }) => [record, oddsOf(signs, WORTHS)]),
  );
  const least = Math.max(ENOUGH.alone, (odds.get(favourite) ?? -Infinity) + ENOUGH.overFavourite);
  return [...odds.keys()].filter((record) => odds.get(record) >= least).sort((a, b) => odds.get(b) - odds.get(a))[0];
}
