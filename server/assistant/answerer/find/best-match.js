// A question about one particular thing: the record that answers it, and the few that bear on it.
import { sum } from '../arithmetic.js';
import { candidatesFor } from './candidates.js';
import { likeness, recordsLike, shareOfTitleIn } from './likeness.js';
import { lastWord } from './revisions.js';

// The odds that a record needs: against there being nothing, and to be given beside the best.
const ENOUGH = { toAnswer: -0.3, toJoin: 0.7 };
// An answer is given without a doubt when it covers this much of the subject, and is this likely.
const SURE = { coverage: 0.55, chance: 0.8 };
const RIVALS = 6;
const MOST_SOURCES = 3;

const entryOf = (ranked, record) => ranked.find((entry) => entry.record === record);
const coverageIn = (ranked, record) => entryOf(ranked, record)?.signs.coverage ?? 0;

/** The best record's rivals and look-alikes, such as the email on a ticket's problem, with the signs that they belong. */
function companyFor(best, ranked, { asksFact }, project) {
  const alike = project.shelves.flatMap((shelf) => recordsLike(best.record, shelf, project));
  const records = new Set([...ranked.slice(0, RIVALS), ...alike].map(({ record }) => record));
  return [...records]
    .filter((record) => record !== best.record && !record.isBulk)
    .map((record) => {
      const likenessToBest = likeness(best.record, record, project);
      const signs = {
        likeness: likenessToBest,
        likenessOfTwin: record.type === best.record.type ? 0 : likenessToBest,
        namesBest: shareOfTitleIn(record, best.record, project),
        bestOdds: Math.min(6, best.odds),
        shortfall: best.signs.coverage - coverageIn(ranked, record),
        oddsBehind: Math.min(6, best.odds - (entryOf(ranked, record)?.odds ?? -Infinity)),
        asksFact,
        isTicket: record.type === 'ticket',
        ledByTicket: best.record.type === 'ticket',
      };
      return { record, signs };
    });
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

/** { sources: [{ record, change }], isSure, firmTerms }, the source to lead with first; null when none is likely. */
export function bestMatches(question, matches, hints, { project, weigh }) {
  const ranked = weigh('match', candidatesFor(question, matches, hints, project));
  const [best] = ranked;
  if (!best || best.odds < ENOUGH.toAnswer) return null;
  const company = weigh('company', companyFor(best, ranked, question, project)).filter(
    ({ odds }) => odds >= ENOUGH.toJoin,
  );
  const told = [best, ...company].slice(0, MOST_SOURCES).map(({ record }) => record);
  const likelihood = (entries) => sum(entries, ({ odds }) => Math.exp(odds));
  const chance = likelihood(ranked.filter(({ record }) => told.includes(record))) / (1 + likelihood(ranked));
  const isElsewhere = matches.some(({ term }) => term.isReference && !best.firmTerms.includes(term));
  return {
    sources: latestSources(told, question, ranked, project),
    isSure: best.signs.coverage >= SURE.coverage && chance >= SURE.chance && !best.signs.lacksValue && !isElsewhere,
    firmTerms: best.firmTerms,
  };
}
