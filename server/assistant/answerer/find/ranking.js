import { valuesIn } from '../language/values.js';
import { FIRM } from './matching.js';

const SHORTLIST = 24;
const NEAR = 0.28;

/** The first few of a long list in order, without sorting all of it. */
export function firstBy(items, compare, count) {
  const kept = [];
  for (const item of items) {
    if (kept.length === count && compare(item, kept.at(-1)) >= 0) continue;
    const place = kept.findIndex((other) => compare(item, other) < 0);
    kept.splice(place < 0 ? kept.length : place, 0, item);
    kept.length = Math.min(kept.length, count);
  }
  return kept;
}

/** Record → the share of the subject that it covers, weighing rare and telling words most. */
export function coverageOf(matches) {
  const total = matches.reduce((sum, { weight }) => sum + weight, 0);
  const coverage = new Map();
  for (const { fits, weight } of matches) {
    for (const [record, fit] of fits) coverage.set(record, (coverage.get(record) ?? 0) + (fit * weight) / total);
  }
  return coverage;
}

export const holdsValue = (record, kinds) =>
  record.passages.some(({ text }) => kinds.some((kind) => valuesIn(text, kind).length > 0));

/** Words that stand together in the question, and in the record too. */
export function pairsKept(record, matches) {
  const pairs = matches.flatMap(({ term }, index) =>
    term.followsDirectly && index > 0 ? [` ${matches[index - 1].term.stems.at(-1)} ${term.stems[0]} `] : [],
  );
  return pairs.filter((pair) => record.stems.includes(pair)).length / (pairs.length || 1);
}

function standing(record) {
  if (record.isBulk) return 0.7;
  return ['cancelled', 'draft'].includes(record.status) ? 0.88 : 1;
}

/** The best records for a subject, as { record, coverage, firmTerms, score }. */
export function rank(matches, hintMatches, { valueKinds, namesEmails }) {
  const byCoverage = ([a, first], [b, second]) => second - first || b.at - a.at;
  const hinted = coverageOf(hintMatches);
  return firstBy(coverageOf(matches), byCoverage, SHORTLIST)
    .map(([record, coverage]) => {
      const hasValue = holdsValue(record, valueKinds.slice(0, 1)) ? 1 : holdsValue(record, valueKinds) ? 0.5 : 0;
      const bonus =
        (valueKinds[0] === 'number' ? 0.1 : 0.4) * hasValue +
        0.12 * pairsKept(record, matches) +
        0.08 * (hinted.get(record) ?? 0) +
        (namesEmails && record.type === 'email' ? 0.3 : 0);
      const firmTerms = matches
        .filter(({ term, fits }) => !term.isVague && fits.get(record) >= FIRM - 0.05)
        .map(({ term }) => term);
      const lacksThing = matches.some(({ term, fits }) => term.isThing && (fits.get(record) ?? 0) < NEAR);
      return { record, coverage, firmTerms, lacksThing, score: coverage * (1 + bonus) * standing(record) };
    })
    .sort((a, b) => b.score - a.score || b.record.at - a.record.at);
}
