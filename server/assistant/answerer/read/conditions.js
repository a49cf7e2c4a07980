import { tokenize } from '../language/words.js';
import { TRADE_PHRASES } from '../vocabulary/index.js';
import { CUES, PARTS } from './cues.js';

const NEGATION = new RegExp(
  `\\b(?:${PARTS.NOT}${PARTS.BRIDGE}|non|excluding|except|other than|not (?:counting|including))[ -]$`,
  'i',
);
// "What hasn't the roofer started?"
const DISTANT_NEGATION = /\b(?:has|have|did)(?:nt| not)(?: +\w+){1,3} +$/i;
// "Urgent tickets, open or not" names a state only to say that it does not matter.
const WIDENINGS = [
  /(?:[,(] ?|\bwhether )(?:[\w-]+ ){1,3}or (?:not|otherwise)\b/i,
  /\b(?:whether |both )?open (?:and|or) closed\b/i,
  /(?<!not )\b(?:including|counting) (?:the )?(?:closed|accepted|finished|cancell?ed)\b/i,
];
const LATER_STEPS = ['awaitingReview', 'accepted', 'reopened'];
const OPPOSITES = { started: 'notStarted', done: 'unfinished', completed: 'unfinished', accepted: 'open' };

/** "Open" is no status in "open trench", nor "critical" in "critical lift". */
function isInTradePhrase(text, { index, 0: cue }) {
  const [first, length] = [tokenize(text.slice(0, index)).length, tokenize(cue).length];
  return TRADE_PHRASES.matchAll(tokenize(text)).some(
    ({ start, end, meanings }) =>
      start <= first && end >= first + length && end - start > length && meanings.some(({ isWeak }) => !isWeak),
  );
}

function conditionAt(name, match, remainder) {
  const before = remainder.text.slice(0, match.index);
  const negation = before.match(NEGATION);
  const start = negation?.index ?? match.index;
  remainder.cut(start, match.index + match[0].length - start);
  return {
    name: (DISTANT_NEGATION.test(before) && !negation && OPPOSITES[name]) || name,
    words: match[0],
    at: match.index,
    isNegated: Boolean(negation),
    isAlternative: /\bor (?:are |is )?$/i.test(before),
  };
}

/** The conditions asked for, in the question's order. */
export function takeConditions(remainder) {
  for (const widening of WIDENINGS) remainder.take(widening);
  const whole = remainder.text;
  const conditions = CUES.flatMap(({ name, pattern }) =>
    [...remainder.text.matchAll(pattern)]
      .filter((match) => !isInTradePhrase(whole, match))
      .map((match) => conditionAt(name, match, remainder)),
  ).sort((a, b) => a.at - b.at);
  // In "finished work that we accepted", the later step is the one that is meant.
  const hasLaterStep = conditions.some(({ name, isAlternative }) => LATER_STEPS.includes(name) && !isAlternative);
  return conditions.filter(({ name }) => !(hasLaterStep && ['done', 'completed'].includes(name)));
}
