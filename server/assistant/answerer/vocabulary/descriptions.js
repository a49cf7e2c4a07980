// Trade terms as a lay person describes them: "efflorescence < white chalky + powder stain".
// A question describes the term when it has a word from each side of the plus.
import { stem } from '../language/words.js';
import { filesIn, readLines, splitOn } from './files.js';
import { termsFor } from './index.js';
import { PhraseBook } from './phrase-book.js';

/** The terms as records word them. Meanings are { sense }. */
export const DESCRIBED_PHRASES = new PhraseBook();

// Below any synonym, so a record that says what was asked comes first.
const WORTH = 0.72;
// How many words apart the two of a pair may stand.
const PAIR_REACH = 4;

const sidesOf = (description) => splitOn(description, '+').map((side) => new Set(splitOn(side, ' ').map(stem)));

const descriptions = filesIn('described')
  .flatMap(readLines)
  .map((line, index) => {
    const [names, description] = splitOn(line, '<');
    const [phrases, sense] = [splitOn(names, '/'), `<${index}`];
    for (const phrase of phrases) DESCRIBED_PHRASES.add(phrase, { sense });
    return {
      ways: [sense, ...termsFor(phrases[0])].map((term) => [term, WORTH]),
      sides: sidesOf(description),
    };
  });

/** Gives the terms of a question the ways of whatever they describe together. */
export function addDescribed(terms) {
  for (const { ways, sides } of descriptions) {
    const holders = sides.map((side) => terms.filter(({ stems }) => stems.some((key) => side.has(key))));
    if (holders.some((some) => some.length === 0)) continue;
    const describing = [...new Set(holders.flat())];
    if (describing.flatMap(({ stems }) => stems).length < sides.length) continue;
    for (const term of describing) term.ways = [...term.ways, ...ways];
  }
}

const PAIRS_FROM = new Map();
for (const line of readLines('pairs.txt')) {
  const [topic, description] = splitOn(line, '<');
  const [firsts, seconds] = sidesOf(description);
  for (const first of firsts) PAIRS_FROM.set(first, [...(PAIRS_FROM.get(first) ?? []), { topic, seconds }]);
}

/** The topics that two of the tokens show together, as { topic, cue }: a "guard" that is "low" is a safety matter. */
export function topicsOfPairs(tokens) {
  const found = [];
  tokens.forEach((first, at) => {
    for (const { topic, seconds } of PAIRS_FROM.get(first.stem) ?? []) {
      const near = tokens.slice(Math.max(0, at - PAIR_REACH), at + 1 + PAIR_REACH);
      const second = near.find((token) => token !== first && seconds.has(token.stem));
      if (second) found.push({ topic, cue: `+${second.stem}` });
    }
  });
  return found;
}
