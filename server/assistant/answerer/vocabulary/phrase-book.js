import { isCommon, isFamiliar } from '../language/english.js';
import { isFormOf, startsClause, stem, stemsOf } from '../language/words.js';

const LONGEST_PHRASE = 4;

// The stemmer makes "later" a lateral and "allow" an allowance, so a familiar word must be a plain form of the entry.
function meaningsOf(tokens, meanings) {
  const word = tokens.map((token) => token.word).join('');
  if (tokens.length > 1) return meanings.filter(({ isOneWord, phrase }) => !isOneWord || isFormOf(word, phrase));
  const plain = meanings.filter(({ phrase }) => isFormOf(word, phrase));
  return plain.length > 0 || isFamiliar(word) ? plain : meanings.filter(({ isWorker }) => !isWorker);
}

/** Phrases and what each means. Spaces do not count, so "rip rap" is "riprap". */
export class PhraseBook {
  #meanings = new Map();

  add(phrase, meaning) {
    const key = stemsOf(phrase).join('');
    this.#meanings.set(key, [
      ...(this.#meanings.get(key) ?? []),
      { ...meaning, phrase: phrase.replace(/[~ ]/g, ''), isOneWord: !phrase.includes(' ') },
    ]);
  }

  /** The longest phrase that starts at a token, as { start, end, meanings }, or null. */
  matchAt(tokens, start) {
    let key = '';
    let match = null;
    for (let end = start + 1; end <= Math.min(tokens.length, start + LONGEST_PHRASE); end += 1) {
      if (end > start + 1 && startsClause(tokens[end - 1])) break;
      key += tokens[end - 1].stem;
      const known = this.#meanings.get(key);
      const meanings = known && meaningsOf(tokens.slice(start, end), known);
      if (meanings?.length) match = { start, end, meanings };
    }
    return match ?? this.#matchRedone(tokens[start], start);
  }

  /** Every phrase in the tokens. The longest wins, so a "curb stop" is no curb. */
  matchAll(tokens) {
    const matches = [];
    for (let start = 0; start < tokens.length;) {
      const match = this.matchAt(tokens, start);
      if (match) matches.push(match);
      // A doubtful phrase hides nothing.
      const isDoubtful = match?.end > start + 1 && match.meanings.every(({ isWeak }) => isWeak);
      if (isDoubtful) matches.push(...[this.matchAt(tokens.slice(0, start + 1), start)].filter(Boolean));
      start = match && !isDoubtful ? match.end : start + 1;
    }
    return matches;
  }

  // Trades put "re" before any verb: regrout, restripe.
  #matchRedone({ word }, start) {
    const meanings = /^re.{4}/.test(word) && !isCommon(word) && this.#meanings.get(stem(word.slice(2)));
    return meanings ? { start, end: start + 1, meanings } : null;
  }
}
