// A question about one particular thing: the record that answers it, and the few that bear on it.
import { closestTo } from './closest.js';
import { likeness, recordsLike } from './likeness.js';
import { rank } from './ranking.js';
import { lastWord } from './revisions.js';

// The share of the subject that a record must cover.
const ENOUGH = { ifTelling: 0.4, otherwise: 0.58, inAnAdvert: 0.9, toBeSure: 0.55 };
// The weight of the terms that it must firmly hold: about one uncommon thing, or two.
const TELLING = { usually: 0.7, despiteALack: 1.25 };
// How alike another record must be, and how near in score, to be given too. A plain fact needs little company.
const COMPANY = {
  forFact: { likeness: 0.5, score: 0.7, twin: 0.6 },
  usually: { likeness: 0.2, score: 0.55, twin: 0.42 },
};
const TIE = 0.96;
const MOST_SOURCES = 3;

function isAnswer({ record, coverage, firmTerms, tellingWeight, lacksThing, lacksTrade, lacksValue, sharesFault }) {
  if (lacksTrade || firmTerms.length === 0 || (record.isBulk && coverage < ENOUGH.inAnAdvert)) return false;
  // A word in common is chance when it is a plain one, or the question names another thing that the record lacks.
  const isTelling = tellingWeight >= (lacksThing && !sharesFault ? TELLING.despiteALack : TELLING.usually);
  return coverage >= (isTelling && !lacksValue ? ENOUGH.ifTelling : ENOUGH.otherwise);
}

const coverageIn = (ranked, record) => ranked.find((entry) => entry.record === record)?.coverage ?? 0;

/** The ticket on an email's problem, or the email on a ticket's. */
function twinOf(record, ranked, least, project) {
  return recordsLike(record, record.type === 'ticket' ? project.emails : project.tickets, project)
    .map((other) => ({ ...other, score: other.likeness + 0.3 * coverageIn(ranked, other.record) }))
    .filter(({ score }) => score >= least)
    .sort((a, b) => b.score - a.score)[0]?.record;
}

/** Each email gives way to the last word on its matter. */
function latestSources(records, { valueKinds, asksFact }, ranked, project) {
  const sources = new Map();
  for (const record of records) {
    const { email, change } = record.type === 'email' ? lastWord(record, valueKinds, project) : { email: record };
    // A reply on another point of the thread leaves this point standing.
    const isOnThePoint =
      valueKinds.includes(change?.kind) || coverageIn(ranked, email) >= 0.5 * coverageIn(ranked, record);
    const takesOver = isOnThePoint && (change || email.thread === record.thread);
    if (!takesOver) sources.set(record, { record });
    if (takesOver || !asksFact) sources.set(email, { record: email, change: takesOver ? change : null });
    if (takesOver && email !== record) sources.set(record, { record, isSuperseded: true });
  }
  const replaced = [...sources.values()].map(({ change }) => change?.earlier);
  return [...sources.values()].filter(({ record }) => !replaced.includes(record));
}

/** { sources: [{ record, change }], isSure, firmTerms }, the source to lead with first; null when no record covers enough. */
export function bestMatches(question, matches, hintMatches, project) {
  const ranked = rank(matches, hintMatches, question);
  const best = ranked.find(isAnswer);
  const isSure = best?.coverage >= ENOUGH.toBeSure && !best.lacksValue;
  const closest = !isSure && !question.asksFact && closestTo(ranked, best?.record, matches, project);
  if (closest) {
    const firmTerms = ranked.find(({ record }) => record === closest)?.firmTerms ?? [];
    return { sources: [{ record: closest }], isSure, firmTerms };
  }
  if (!best) return null;
  const least = question.asksFact ? COMPANY.forFact : COMPANY.usually;
  const bearsOnIt = (other) =>
    (isSure && other.score >= TIE * best.score && isAnswer(other)) ||
    (other.score >= least.score * best.score && likeness(best.record, other.record, project) >= least.likeness);
  const others = ranked
    .filter((other) => other !== best && !other.record.isBulk)
    .slice(0, 6)
    .filter(bearsOnIt)
    .map(({ record }) => record);
  const records = new Set([best.record, twinOf(best.record, ranked, least.twin, project), ...others].filter(Boolean));
  const sources = latestSources([...records].slice(0, MOST_SOURCES), question, ranked, project);
  return { sources, isSure, firmTerms: best.firmTerms };
}
