import { sum } from '../arithmetic.js';

/** The first few of a long list in order, without sorting all of it. */
export function firstBy(items, compare, count) {
  const kept = [];
  if (count === 0) return kept;
  for (const item of items) {
    if (kept.length === count && compare(item, kept[count - 1]) >= 0) continue;
    const place = kept.findIndex((other) => compare(item, other) < 0);
    kept.splice(place < 0 ? kept.length : place, 0, item);
    kept.length = Math.min(kept.length, count);
  }
  return kept;
}

export const weightOf = (matches) => sum(matches, ({ weight }) => weight);

/** Record → the share of the subject that it covers, weighing rare and telling words most. */
export function coverageOf(matches) {
  const total = weightOf(matches);
  const coverage = new Map();
  for (const { fits, weight } of matches) {
    for (const [record, fit] of fits) coverage.set(record, (coverage.get(record) ?? 0) + (fit * weight) / total);
  }
  return coverage;
}

/** Words that stand together in the question, and in the record too. */
export function pairsKept(record, matches) {
  const pairs = matches.flatMap(({ term }, index) =>
    term.followsDirectly && index > 0 ? [` ${matches[index - 1].term.stems.at(-1)} ${term.stems[0]} `] : [],
  );
  return pairs.filter((pair) => record.stems.includes(pair)).length / (pairs.length || 1);
}
