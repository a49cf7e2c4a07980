// A later email on the same matter outranks an earlier one.
import { valuesIn } from '../language/values.js';
import { senderTerm, threadTerm } from '../records/project.js';
import { changeBetween, speaksOfChange, textOf } from './changes.js';
import { likeness, recordsLike } from './likeness.js';
import { firstBy } from './ranking.js';

const NEAREST = 6;
const ALIKE = { toChangeAValue: 0.12, toFollowUp: 0.3, fromAnotherSender: 0.3 };
const VALUE_KINDS = ['date', 'sum'];

/** "Pay application 8" and "Pay application 9" are two matters. */
const areInSeries = (a, b) => a.thread.replace(/\d+/g, '') === b.thread.replace(/\d+/g, '') && /\d/.test(a.thread);

function isSameMatter(earlier, later, project) {
  if (later.isBulk || earlier.isBulk) return false;
  if (earlier.thread && earlier.thread === later.thread) return true;
  if (areInSeries(earlier, later)) return false;
  const alike = likeness(earlier, later, project);
  const isRevision = () => speaksOfChange(later) && Boolean(changeBetween(earlier, later, VALUE_KINDS));
  if (earlier.sender !== later.sender) return alike >= ALIKE.fromAnotherSender && isRevision();
  return alike >= ALIKE.toFollowUp || (alike >= ALIKE.toChangeAValue && isRevision());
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

/** Where an email's matter stands: { email, change, earlier }. With `valueKinds`, a bare "thanks" is not the last word. */
export function lastWord(email, valueKinds, project) {
  const chain = [...companions(email, project), email].sort((a, b) => a.at - b.at);
  const [kind] = valueKinds;
  const holdsValue = (other) => Boolean(kind) && valuesIn(textOf(other), kind).length > 0;
  const tells = holdsValue(email) ? holdsValue : (other) => textOf(other).length > 40;
  const latest = chain.findLast((other) => other.at > email.at && tells(other)) ?? email;
  const earlier = chain.filter((other) => other.at < latest.at).reverse();
  const kinds = VALUE_KINDS.includes(kind) ? [kind] : VALUE_KINDS;
  const change = earlier.map((other) => changeBetween(other, latest, kinds)).find(Boolean) ?? null;
  return { email: latest, change, earlier };
}
