import { canTakeTickets } from '../../../../domain/roles.js';
import { tokenize } from '../language/words.js';
import { BELONGS, plainTopicTerm, topicTerm, TRADE_UNKNOWN } from '../records/analyse.js';
import { assigneeTerm } from '../records/project.js';
import { lineageOf, TRADE_PHRASES } from '../vocabulary/index.js';

const UNCONFIRMED = 0.6;
const WORTH_TELLING = 0.79;
const AT_THE_EDGE = 0.75;
const SIDELINE_SHARE = 0.3;
const SPECIALIST_SHARE = 0.5;
const SPECIALIST_BONUS = 0.55;

/** In "Walnut Street Millwork", a loose word ahead of the trade is only part of the name. */
function tradesInName(name) {
  const names = TRADE_PHRASES.matchAll(tokenize(name))
    .flatMap(({ meanings }) => meanings)
    .filter(({ isName }) => isName);
  return names
    .slice(
      Math.max(
        0,
        names.findIndex(({ isWeak }) => !isWeak),
      ),
    )
    .map(({ topic }) => topic);
}

/** Each contractor's share of tickets in a topic, and whether the firm is named for it. */
function contractorsIn(topic, project) {
  const counts = new Map();
  for (const [{ assigneeId }, strength] of project.tickets.holding(topicTerm(topic))) {
    if (strength >= BELONGS) counts.set(assigneeId, (counts.get(assigneeId) ?? 0) + 1);
  }
  return [...project.people.values()].filter(canTakeTickets).map(({ id, displayName }) => {
    const trades = tradesInName(displayName).map((trade) => lineageOf(trade).includes(topic));
    const count = counts.get(id) ?? 0;
    const share = count / (project.tickets.holding(assigneeTerm(id)).size || 1);
    return {
      id,
      count,
      share,
      isNamedForIt: trades.includes(true),
      isNamedExactly: tradesInName(displayName).includes(topic),
      hasOneTrade: !trades.includes(false),
    };
  });
}

/** What a ticket's contractor alone says of it. Work of another trade is told with theirs, but not counted as it. */
function leastFor({ isNamedForIt, hasOneTrade, isSpecialist, isOtherTrade }) {
  if (!isNamedForIt) return 0;
  if (!hasOneTrade) return isOtherTrade ? 0 : AT_THE_EDGE;
  return isSpecialist && !isOtherTrade ? BELONGS : WORTH_TELLING;
}

/** Record → its strength in the topic. A faint cue is enough on a ticket of the contractor who does that trade. */
export function topicStrengths(topic, project) {
  const term = topicTerm(topic);
  const strengths = new Map(project.tickets.holding(term));
  for (const [email, strength] of project.emails.holding(term)) strengths.set(email, strength);
  // A "rail" and a "switch" make no railway on a job where nothing else speaks of one.
  if (project.count(plainTopicTerm(topic)) === 0) {
    for (const [record, strength] of strengths) strengths.set(record, Math.min(strength, UNCONFIRMED));
  }
  for (const { id, count, share, isNamedForIt, hasOneTrade } of contractorsIn(topic, project)) {
    if (!isNamedForIt && (share < SIDELINE_SHARE || count < 2)) continue;
    const isSpecialist = share >= SPECIALIST_SHARE;
    for (const ticket of project.tickets.holding(assigneeTerm(id)).keys()) {
      const own = strengths.get(ticket) ?? 0;
      const isOtherTrade = ![TRADE_UNKNOWN, plainTopicTerm(topic)].some((sign) => project.weightIn(ticket, sign));
      if (isOtherTrade && !isNamedForIt) continue;
      const least = leastFor({ isNamedForIt, hasOneTrade, isSpecialist, isOtherTrade });
      const most = isNamedForIt || isSpecialist ? Infinity : AT_THE_EDGE;
      strengths.set(ticket, Math.max(own, least, Math.min(own + SPECIALIST_BONUS, most)));
    }
  }
  return strengths;
}

/** Who "the electrician" or "the paving crew" is. */
export function contractorsFor(topics, project) {
  const claim = ({ count, share, isNamedExactly }) => count * share + (isNamedExactly ? count + 2 : 0);
  const [firm] = topics.flatMap((topic) => contractorsIn(topic, project)).sort((a, b) => claim(b) - claim(a));
  return firm && claim(firm) > 0 ? [firm.id] : [];
}
