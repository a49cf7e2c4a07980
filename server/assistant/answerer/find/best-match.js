// A question about one particular thing: the record that answers it, and the few that bear on it.
import { likeness, recordsLike, SAME_MATTER } from './likeness.js';
import { rank } from './ranking.js';
import { lastWord } from './revisions.js';

const ENOUGH = 0.42;
const ENOUGH_WITH_A_THING_MISSING = 0.58;
const ENOUGH_WITH_TRADE_PHRASE = 0.36;
const TWINS = 0.29;
const TWINS_FOR_A_FACT = 0.45;
const MOST_SOURCES = 3;

function isAnswer({ coverage, firmTerms, lacksThing }) {
  if (firmTerms.some((term) => term.isDistinctive)) return coverage >= ENOUGH_WITH_TRADE_PHRASE;
  if (firmTerms.length > 1) return coverage >= ENOUGH;
  // One word in common is chance, when the question names another thing that the record lacks.
  return firmTerms.length === 1 && coverage >= (lacksThing ? ENOUGH_WITH_A_THING_MISSING : ENOUGH);
}

/** The ticket on an email's problem, or the email on a ticket's. */
function twinOf(record, ranked, least, project) {
  const coverageOf = (other) => ranked.find((entry) => entry.record === other)?.coverage ?? 0;
  const [twin] = recordsLike(record, record.type === 'ticket' ? project.emails : project.tickets, project)
    .map((other) => ({ ...other, score: other.likeness + 0.3 * coverageOf(other.record) }))
    .sort((a, b) => b.score - a.score);
  return twin?.score >= least ? twin.record : null;
}

/** Sources as { record, change }, the one to lead with first. None when no record covers enough of the subject. */
export function bestMatches(question, matches, hintMatches, project) {
  const ranked = rank(matches, hintMatches, question);
  const best = ranked.find(isAnswer);
  if (!best) return [];
  const bearsOnIt = (other) =>
    (other.score >= 0.96 * best.score && isAnswer(other)) ||
    (other.score >= 0.55 * best.score && likeness(best.record, other.record, project) >= SAME_MATTER);
  const records = [
    best,
    ...ranked
      .filter((other) => other !== best)
      .slice(0, 6)
      .filter(bearsOnIt),
  ].map(({ record }) => record);

  const twin = twinOf(best.record, ranked, question.asksFact ? TWINS_FOR_A_FACT : TWINS, project);
  if (twin) records.splice(1, 0, twin);

  const sources = new Map();
  for (const record of [...new Set(records)].slice(0, MOST_SOURCES)) {
    if (record.type === 'ticket') sources.set(record, { record });
    else {
      const { email, change } = lastWord(record, question.valueKinds, project);
      sources.set(email, { record: email, change });
      if (email !== record && change?.earlier !== record) sources.set(record, { record, isSuperseded: true });
    }
  }
  const replaced = [...sources.values()].map(({ change }) => change?.earlier);
  return [...sources.values()].filter(({ record }) => !replaced.includes(record));
}
