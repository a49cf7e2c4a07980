import { isCommon, isFamiliar } from '../language/english.js';
import { isFormOf, startsClause, stem, stemsOf } from '../language/words.js';

const LONGEST_PHRASE = 4;

// The stemmer makes "later" a lateral and "allow" an allowance, so a familiar word must be a plain form of the entry.
function meaningsOf(tokens, meanings) {
  const word = tokens.reduce((joined, token) => joined + token.word, '');
  if (tokens.length > 1) return meanings.filter(({ isOneWord, phrase }) => !isOneWord || isFormOf(word, phrase));
  // "Lifted" is no elevator.
  const isTense = /(ed|ing)$/.test(word);
  const plain = meanings.filter(({ phrase, isNoun }) => (isNoun && isTense ? word === phrase : isFormOf(word, phrase)));
  return plain.length > 0 || isFamiliar(word) ? plain : meanings.filter(({ isWorker }) => !isWorker);
}

/** Phrases and what each means. Spaces do not count, so "rip rap" is "riprap". */
export class PhraseBook {
  #meanings = new Map();
  #openings = new Set();

  /** Returns the phrase's stems. A leading ~ makes its meaning weak. */
  add(phrase, { sense, family, topic, isName, isWorker, isFault, isNoun }) {
    const stems = stemsOf(phrase);
    const key = stems.join('');
    if (!this.#meanings.has(key)) this.#meanings.set(key, []);
    for (let end = key.length - 1; end > 0 && !this.#openings.has(key.slice(0, end)); end -= 1)
      this.#openings.add(key.slice(0, end));
    // Spelled out, since objects of one shape are several times faster to make and to read than spread ones.
    this.#meanings.get(key).push({
      sense,
      family,
      topic,
      isName,
      isWorker,
      isFault,
      isNoun,
      isWeak: phrase.startsWith('~'),
      phrase: phrase.replace(/[~ ]/g, ''),
      isOneWord: !phrase.includes(' '),
    });
    return stems;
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
      if (!this.#openings.has(key)) break;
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
    const meanings =
      word.length > 5 && word.startsWith('re') && !isCommon(word) && this.#meanings.get(stem(word.slice(2)));
    return meanings ? { start, end: start + 1, meanings } : null;
  }
}
