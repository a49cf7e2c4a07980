// A question about a topic, a place or a contractor: all of its tickets, and the last word from the emails.
import { isPrivate } from '../../../../domain/roles.js';
import { valuesIn } from '../language/values.js';
import { textOf } from './changes.js';
import { firstBy } from './ranking.js';
import { lastWord } from './revisions.js';

const MOST_EMAILS = 7;

// A reply such as "we will be ready then" does not replace the email that gave the date.
const hasFigures = (email) => ['date', 'sum'].some((kind) => valuesIn(textOf(email), kind).length > 0);

/** Each matter once, by its latest email, newest first, as { record, change }. */
function latestEmails(emails, project) {
  const sources = new Map();
  const covered = new Set();
  for (const candidate of emails) {
    if (covered.has(candidate) || sources.size >= MOST_EMAILS) continue;
    const { email, change, earlier } = lastWord(candidate, [], project);
    sources.set(email, { record: email, change });
    if (!sources.has(candidate)) sources.set(candidate, { record: candidate });
    for (const other of earlier)
      if (other === change?.earlier || (other.thread === email.thread && (hasFigures(email) || !hasFigures(other))))
        covered.add(other);
  }
  return [...sources.values()].filter(({ record }) => !covered.has(record)).sort((a, b) => b.record.at - a.record.at);
}

/** `strengths` maps the records on the subject to how squarely they are on it. */
export function survey(strengths, project, fringe = []) {
  const [tickets, emails] = [[], []];
  for (const record of strengths.keys()) {
    if (record.type === 'email') emails.push(record);
    else if (!isPrivate(record)) tickets.push(record);
  }
  const squareness = (email) => Math.min(1, strengths.get(email));
  const byRelevance = (a, b) => squareness(b) - squareness(a) || b.at - a.at;
  const correspondence = emails.filter((email) => !email.isBulk);
  const chosen = firstBy(correspondence, byRelevance, 2 * MOST_EMAILS);
  const [fringeEmails, related] = ['email', 'ticket'].map((type) => fringe.filter((record) => record.type === type));
  const sources = latestEmails([...chosen, ...fringeEmails], project);
  return {
    tickets,
    related,
    emails: sources.map((source) => ({ ...source, isFringe: fringe.includes(source.record) })),
  };
}
