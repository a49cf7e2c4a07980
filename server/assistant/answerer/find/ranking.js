import { sum } from '../arithmetic.js';
import { valuesIn } from '../language/values.js';
import { FIRM } from './matching.js';

const SHORTLIST = 24;
const NEARLY_FIRM = FIRM - 0.05;
// To "when?", a date is the best answer, "next week" a fair one, and "two days" a poor one.
const VALUE_WORTH = [1, 0.75, 0.15];
const NEAR = 0.45;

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

const weigh = (matches) => sum(matches, ({ weight }) => weight);

/** Record → the share of the subject that it covers, weighing rare and telling words most. */
export function coverageOf(matches) {
  const total = weigh(matches);
  const coverage = new Map();
  for (const { fits, weight } of matches) {
    for (const [record, fit] of fits) coverage.set(record, (coverage.get(record) ?? 0) + (fit * weight) / total);
  }
  return coverage;
}

const holdsValue = (record, kind) => record.passages.some(({ text }) => valuesIn(text, kind).length > 0);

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

/** A thing that the record lacks tells against it when the project has none at all, or it is half of a name. */
function lacksThing(record, matches) {
  const isThing = (match) =>
    match?.term.isThing &&
    !match.term.isVague &&
    !match.term.isFault &&
    !(match.term.isAspect && (match.firmCount > 0 || match.term.words.endsWith('ed')));
  const nameGoesOn = (index) =>
    matches[index + 1]?.term.followsDirectly && (isThing(matches[index + 1]) || nameGoesOn(index + 1));
  return matches.some((match, index) => {
    const { term, fits, firmCount } = match;
    if (
      (fits.get(record) ?? 0) >= NEAR ||
      term.isVague ||
      (term.isLoose && term.topics.length > 0 && nameGoesOn(index))
    )
      return false;
    if (term.isReference) return true;
    if (!isThing(match))
      return !term.isFault && !term.isEveryday && !term.isAspect && term.stems.length === 1 && nameGoesOn(index);
    return (
      (firmCount === 0 && !term.isPerson) || nameGoesOn(index) || (term.followsDirectly && isThing(matches[index - 1]))
    );
  });
}

/** The best records for a subject, as { record, coverage, firmTerms, lacksThing, score }. */
export function rank(matches, hintMatches, { valueKinds, namesEmails, asksWhatWasSaid }) {
  const byCoverage = ([a, first], [b, second]) => second - first || b.at - a.at;
  const hinted = coverageOf(hintMatches);
  return firstBy(coverageOf(matches), byCoverage, SHORTLIST)
    .map(([record, coverage]) => {
      const firm = matches.filter(({ fits }) => fits.get(record) >= NEARLY_FIRM);
      const hasValue = VALUE_WORTH[valueKinds.findIndex((kind) => holdsValue(record, kind))] ?? 0;
      const bonus =
        (valueKinds[0] === 'number' ? 0.1 : 0.4) * hasValue +
        0.25 * (weigh(firm) / weigh(matches)) +
        (record.type === 'ticket' && firm.some(({ term }) => term.isFault) ? 0.1 : 0) +
        0.12 * pairsKept(record, matches) +
        0.08 * (hinted.get(record) ?? 0) +
        ((namesEmails || asksWhatWasSaid) && record.type === 'email' ? 0.2 : 0);
      const firmTerms = firm.map(({ term }) => term).filter((term) => !term.isVague);
      const near = matches.filter((match) => !firm.includes(match) && match.fits.get(record) >= NEAR);
      const tellingWeight =
        weigh(firm.filter(({ term }) => !term.isVague)) +
        (firm.some(({ term }) => term.isFault) ? 0.2 * weigh(near) : 0);
      const score = coverage * (1 + bonus) * standing(record);
      const lacksValue = hasValue === 0 && (valueKinds[0] === 'sum' || (valueKinds[0] === 'date' && !record.dueDate));
      return {
        record,
        coverage,
        firmTerms,
        tellingWeight,
        lacksValue,
        sharesFault: firm.length > 1 && firm.some(({ term }) => term.isFault),
        lacksTrade: matches.some((match) => match.isForeign && !firm.includes(match)),
        lacksThing: lacksThing(record, matches),
        score,
      };
    })
    .sort((a, b) => b.score - a.score || b.record.at - a.record.at);
}
