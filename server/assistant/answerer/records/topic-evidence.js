// Which topics a record belongs to, from the trade phrases in it.
import { sum } from '../arithmetic.js';
import { isFiller, startsClause } from '../language/words.js';
import { topicsOfPairs } from '../vocabulary/descriptions.js';
import { isAspect, lineageOf } from '../vocabulary/index.js';

const WEAK_CUE = 0.4;
const LOOSE_NAME = 0.65;
const TAGGED_CUE = 0.9;
const PAIR_CUE = 0.7;
const SETTING = 0.55;
const ENOUGH_FOR_AN_ASPECT = 0.8;
const ENOUGH_WITHOUT_A_RIVAL = 0.6;
const MOST_FROM_WEAK_CUES = 0.75;
const LOCATIVE = /^(at|in|near|by|behind|under|above|outside|along|beside|next|before|after|from|for)$/;

/** In "cracked tile at the elevator", the elevator is only where it is. */
function isSetting(tokens, { start }, first) {
  const before = tokens.slice(Math.max(first.end, start - 3), start);
  const joint =
    before.findLast((token) => isFiller(token) && !/^(the|a)$/.test(token.word)) ??
    before.find(({ word }) => LOCATIVE.test(word));
  return LOCATIVE.test(joint?.word ?? '') && !startsClause(tokens[start]);
}

/** The "Main" of Main Street is no water main, and a detour "on Oak" is no tree. */
function isProperName(tokens, { start, end }, isWeak) {
  const token = tokens[start];
  if (start === 0 || startsClause(token) || !/^\p{Lu}\p{Ll}/u.test(token.raw)) return false;
  return isWeak || (end === start + 1 && /^(on|at|along)$/.test(tokens[start - 1].raw));
}

export class TopicEvidence {
  #topics = new Map();

  /** `weight` is how much this part of the record counts. A cue that is repeated counts once. */
  add({ tokens, phrases, references }, weight) {
    for (const { topic, cue } of topicsOfPairs(tokens)) {
      for (const broader of lineageOf(topic)) this.#note(broader, cue, { worth: weight * PAIR_CUE, isWeak: false });
    }
    for (const phrase of phrases) {
      const inTrade = isSetting(tokens, phrase, phrases[0]) ? SETTING : 1;
      // A doubtful word with a tag after it, as in "inlet 14", is the thing itself.
      const hasTag = references.some(({ start, isPlace }) => start === phrase.start && !isPlace);
      const isLabel = references.some(({ start }) => start === phrase.start);
      const cue = tokens[phrase.start].stem + tokens[phrase.end - 1].stem;
      for (const { topic, isWeak, isName } of phrase.meanings) {
        if (!isLabel && isProperName(tokens, phrase, isWeak)) continue;
        const isTagged = hasTag && (isName || phrase.meanings.length === 1);
        const doubt = isTagged ? TAGGED_CUE : isName && isAspect(topic) ? LOOSE_NAME : WEAK_CUE;
        const worth = weight * (isAspect(topic) ? 1 : inTrade) * (isWeak ? doubt : 1);
        for (const broader of lineageOf(topic)) this.#note(broader, cue, { worth, isWeak, isTagged });
      }
    }
  }

  #note(topic, cue, { worth, isWeak, isTagged = false }) {
    if (!this.#topics.has(topic)) this.#topics.set(topic, { cues: new Map(), plainest: 0, isTagged: false });
    const signs = this.#topics.get(topic);
    signs.cues.set(cue, Math.max(worth, signs.cues.get(cue) ?? 0));
    if (!isWeak) signs.plainest = Math.max(worth, signs.plainest);
    signs.isTagged ||= isTagged;
  }

  get titleNamesTrade() {
    return [...this.#topics].some(([topic, { plainest }]) => plainest === 1 && !isAspect(topic));
  }

  /**
   * Each topic as { topic, strength, isPlain }, where 1 is certain. Cues add up; modest evidence counts for more
   * when no other trade has a claim, and doubtful words alone do not outweigh a trade that the title names.
   */
  weigh() {
    const sums = [...this.#topics].map(([topic, { cues, plainest, isTagged }]) => ({
      topic,
      plainest,
      isTagged,
      total: sum(cues.values()),
    }));
    const trades = sums.filter(({ topic }) => !isAspect(topic));
    const enough = Math.min(1, Math.max(ENOUGH_WITHOUT_A_RIVAL, ...trades.map(({ total }) => total)));
    const { titleNamesTrade } = this;
    return sums.map(({ topic, total, plainest, isTagged }) => {
      const most = titleNamesTrade && plainest === 0 && !isTagged ? MOST_FROM_WEAK_CUES : Infinity;
      const strength = isAspect(topic) ? total / ENOUGH_FOR_AN_ASPECT : Math.min(most, total / enough);
      return { topic, strength, isPlain: plainest > 0 };
    });
  }
}
