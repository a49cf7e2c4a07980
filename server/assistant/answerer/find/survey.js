// A question about a topic, a place or a contractor: all of its tickets, and the last word from the emails.
import { isPrivate } from '../../../../domain/roles.js';
import { firstBy } from './ranking.js';
import { lastWord } from './revisions.js';

const MOST_EMAILS = 7;

/** Each matter once, by its latest email, newest first, as { record, change }. */
function latestEmails(emails, project) {
  const sources = new Map();
  const covered = new Set();
  for (const candidate of emails) {
    if (covered.has(candidate) || sources.size === MOST_EMAILS) continue;
    const { email, change, earlier } = lastWord(candidate, [], project);
    sources.set(email, { record: email, change });
    if (email !== candidate && email.thread !== candidate.thread && !change)
      sources.set(candidate, { record: candidate });
    for (const other of earlier) if (other.thread === email.thread || other === change?.earlier) covered.add(other);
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
  return { tickets, related, emails: latestEmails([...chosen, ...fringeEmails], project) };
}
