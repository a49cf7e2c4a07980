// Which records a subject takes in, and which of its words can be let go when together they take in too few.
import { recordsAboutAll } from './matching.js';
import { pairsKept } from './ranking.js';

const IN_WIDE_USE = 3;

export const isTopic = ({ term }) => term.topics.length > 0;

export const isBroad = (match) => isTopic(match) || match.term.isReference;

/** A name such as "North Yard" means those words together, where any record has them so. */
export function recordsOn(matches) {
  const records = recordsAboutAll(matches);
  const isName = matches.length > 1 && matches.every((match) => match.term.isLoose || !isBroad(match));
  const together = isName ? [...records].filter(([record]) => pairsKept(record, matches) === 1) : [];
  return together.length > 0 ? new Map(together) : records;
}

/** "Exterior" in "exterior paving", "school" in "school security", "column" in "column F-9". */
function isSetting({ term, firmCount }, next) {
  if (!next?.term.followsDirectly) return false;
  const isPlainWord = term.topics.length + term.trades.length === 0;
  return (
    next.term.isReference ||
    term.isPerson ||
    !term.isThing ||
    (term.isLoose && !isPlainWord) ||
    (isPlainWord && firmCount >= IN_WIDE_USE)
  );
}

const isOfNoTrade = ({ topics, trades, isReference, isFault }) =>
  topics.length + trades.length === 0 && !isReference && !isFault;

/** Who is asking, or what leads up to the subject: the "police chief" of "tell the police chief about security". */
function isTalk({ term }, index, matches) {
  const start = matches.findIndex((match, at) => at > 0 && match.term.followsPreposition);
  return isOfNoTrade(term) && (term.isPerson || index < start);
}

function isLoose(match, index, matches) {
  const { isReference, isFault, isChatter, followsDirectly } = match.term;
  return (
    !isReference &&
    !isFault &&
    ((isChatter && !followsDirectly) ||
      (followsDirectly && match.term.isLoose && isTopic(match)) ||
      isSetting(match, matches[index + 1]))
  );
}

/** The subject without its talk and one loose word, if a topic or a place is what remains. `held` records have it all. */
export function coreOf(matches, held) {
  const meant = held > 0 ? matches : matches.filter((...match) => !isTalk(...match));
  const isCore = (some) => some.length > 0 && some.length >= meant.length - 1 && some.every(isBroad);
  const choices = [meant, meant.filter((...match) => !isLoose(...match))].filter(isCore);
  return choices.find((some) => recordsOn(some).size > 0) ?? choices[0] ?? matches;
}

/** "Buyers or homeowners" is one term, which either word satisfies. */
export function withEithersMerged(matches) {
  const merged = [];
  for (const match of matches) {
    const before = match.term.followsOr && !match.term.isVague && merged.at(-1)?.term.isVague !== true && merged.pop();
    if (!before) merged.push(match);
    else {
      const fits = new Map(before.fits);
      for (const [record, fit] of match.fits) fits.set(record, Math.max(fit, fits.get(record) ?? 0));
      merged.push({ ...before, fits, firmCount: before.firmCount + match.firmCount });
    }
  }
  return merged;
}
