// A later email on the same matter outranks an earlier one.
import { valueKey, valuesIn } from '../language/values.js';
import { senderTerm, threadTerm } from '../records/project.js';
import { likeness, recordsLike } from './likeness.js';
import { firstBy } from './ranking.js';

const NEAREST = 6;
const CHANGE =
  /\b(revis|updat|correct(ion|ed (date|amount|total|figure))|supersed|replaces|disregard|instead|resched|postpon|push|slip|mov(e|ed|ing)\b|delay|chang(ed|ing)|reduc|increas|extend|now\b|new (date|start|total|price|amount|number|eta|ship|deliver|target)|no longer|bump|pulled (in|up)|scratch|ignore|earlier|previous|prior)/i;

const textOf = (email) => email.passages.map(({ text }) => text).join('\n');

function isSameMatter(earlier, later, project) {
  if (later.isBulk || earlier.isBulk) return false;
  if (earlier.thread === later.thread && earlier.thread) return true;
  const saysChange = CHANGE.test(`${later.title} ${textOf(later)}`);
  const enough = earlier.sender === later.sender ? (saysChange ? 0.16 : 0.4) : saysChange ? 0.3 : Infinity;
  return enough < 1 && likeness(earlier, later, project) >= enough;
}

/** The other emails on this one's matter, oldest first. */
function companions(email, project) {
  const byCloseness = (a, b) => Math.abs(a.at - email.at) - Math.abs(b.at - email.at);
  const nearest = (term) => firstBy(project.emails.holding(term).keys(), byCloseness, NEAREST);
  const thread = project.emails.holding(threadTerm(email.thread)).keys();
  const candidates = new Set([
    ...nearest(threadTerm(email.thread)),
    ...firstBy(thread, (a, b) => b.at - a.at, NEAREST),
    ...nearest(senderTerm(email.sender)),
    ...recordsLike(email, project.emails, project).map(({ record }) => record),
  ]);
  return [...candidates]
    .filter((other) => other.at !== email.at)
    .filter((other) =>
      other.at < email.at ? isSameMatter(other, email, project) : isSameMatter(email, other, project),
    )
    .sort((a, b) => a.at - b.at);
}

const amountOf = (sum) => Number(sum.replace(/[^\d.]/g, ''));
const headline = (values, kind) => (kind === 'sum' ? values.toSorted((a, b) => amountOf(b) - amountOf(a)) : values)[0];

/** The date or sum that the later email replaces, as { kind, was, now, earlier }, or null. */
function changeBetween(earlier, later, kinds) {
  for (const kind of kinds) {
    const [before, after] = [earlier, later].map((email) => valuesIn(textOf(email), kind));
    const fresh = after.filter((value) => !before.map(valueKey).includes(valueKey(value)));
    const was = headline(before, kind);
    const isRestated = was && after.map(valueKey).includes(valueKey(was)) && !CHANGE.test(textOf(later));
    if (was && fresh.length && !isRestated) return { kind, was, now: headline(fresh, kind), earlier };
  }
  return null;
}

/** Where an email's matter stands: { email, change, earlier }. With `valueKinds`, a bare "thanks" is not the last word. */
export function lastWord(email, valueKinds, project) {
  const chain = [...companions(email, project), email].sort((a, b) => a.at - b.at);
  const [kind] = valueKinds;
  const holdsValue = (other) => Boolean(kind) && valuesIn(textOf(other), kind).length > 0;
  const tells = holdsValue(email) ? holdsValue : (other) => textOf(other).length > 40;
  const latest = chain.findLast((other) => other.at > email.at && tells(other)) ?? email;
  const earlier = chain.filter((other) => other.at < latest.at).reverse();
  const kinds = ['date', 'sum'].filter((candidate) => !['date', 'sum'].includes(kind) || candidate === kind);
  const change = earlier.map((other) => changeBetween(other, latest, kinds)).find(Boolean) ?? null;
  return { email: latest, change, earlier };
}
