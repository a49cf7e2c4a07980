// The records that a question about one thing might mean, each with the signs for and against it.
import { most, sum } from '../arithmetic.js';
import { valuesIn } from '../language/values.js';
import { Kinship } from './kinship.js';
import { FIRM } from './matching.js';
import { coverageOf, firstBy, weightOf } from './ranking.js';

const SHORTLIST = 24;
const NEARLY_FIRM = FIRM - 0.05;
const LOOSE = 0.78;
const CLOSE = 0.85;
const NEAR = 0.45;
const IN_AN_ADVERT = 0.9;
// To "when?", a date is the best answer, "next week" a fair one, and "two days" a poor one.
const VALUE_WORTH = [1, 0.75, 0.15];

const holdsValue = (record, kind) => record.passages.some(({ text }) => valuesIn(text, kind).length > 0);

/** A thing of the trades, such as radon, that no record speaks of. */
const isUnheardOf = ({ term, firmCount }) => term.trades?.length > 0 && term.isThing && firmCount === 0;

function signsOfRecord(record, { valueKinds, asksFact }) {
  const isTicket = record.type === 'ticket';
  const hasValue = VALUE_WORTH[valueKinds.findIndex((kind) => holdsValue(record, kind))] ?? 0;
  return {
    isTicket,
    isTicketForFact: isTicket && asksFact,
    hasValue: valueKinds[0] === 'number' ? 0 : hasValue,
    lacksValue: hasValue === 0 && (valueKinds[0] === 'sum' || (valueKinds[0] === 'date' && !record.dueDate)),
  };
}

function signsOfFit(record, matches, firm, project) {
  const fitOf = ({ fits }) => fits.get(record) ?? 0;
  const titleFitOf = ({ term: { ways = [] } }) =>
    most(ways, ([way, worth]) => (project.weightIn(record, way) === 1 ? worth : 0));
  const weighed = (measure) => sum(matches, (match) => match.weight * measure(match));
  return {
    fit: Math.min(2.5, weighed(fitOf)),
    titleFit: Math.min(2, weighed(titleFitOf)),
    firmFit: Math.min(2, weightOf(firm)),
    // A word that other records hold is at least of this job; one that none holds suggests another matter.
    lacksKnownWord: weighed((match) => fitOf(match) < NEAR && match.firmCount > 0),
    lacksTradeThing: matches.some((match) => isUnheardOf(match) && fitOf(match) === 0),
    fitsLoosely: firm.length > 0 && firm.every((match) => fitOf(match) < LOOSE),
    lacksTrade: matches.some((match) => match.isForeign && fitOf(match) < CLOSE),
  };
}

/** Each as { record, signs, firmTerms }. `hints` are status words that may describe the subject. */
export function candidatesFor(question, matches, hints, project) {
  const [coverage, hinted, kinship] = [coverageOf(matches), coverageOf(hints), new Kinship(matches, project)];
  const byCoverage = (a, b) => coverage.get(b) - coverage.get(a) || b.at - a.at;
  const telling = matches.filter(({ term }) => !term.isVague);
  const records = [...new Set([...firstBy(coverage.keys(), byCoverage, SHORTLIST), ...kinship.candidates])];
  return (
    records
      .filter((record) => !record.isBulk || coverage.get(record) >= IN_AN_ADVERT)
      // No faint sign makes up for a whole trade that the project lacks.
      .filter((record) => telling.every(({ isForeign, fits }) => !isForeign || fits.has(record)))
      .map((record) => {
        const firm = telling.filter(({ fits }) => fits.get(record) >= NEARLY_FIRM);
        const signs = {
          termCount: Math.log(telling.length || 1),
          asksOfAction: telling.some(({ term }) => !term.isThing && !term.isPerson),
          coverage: coverage.get(record) ?? 0,
          hinted: hinted.get(record) ?? 0,
          ...signsOfRecord(record, question),
          ...signsOfFit(record, telling, firm, project),
          ...kinship.byTrade(record),
        };
        return { record, signs, firmTerms: firm.map(({ term }) => term) };
      })
  );
}
