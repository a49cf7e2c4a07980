// What the vocabulary implies of a word that it lacks as an entry: "parking" leans to the topics of the phrases that use it.
import { lineageOf, TOPICS_USING } from './index.js';

const NONE = new Map();

function shares(uses) {
  const leanings = new Map();
  for (const topic of [...uses.values()].flatMap(lineageOf)) {
    leanings.set(topic, (leanings.get(topic) ?? 0) + 1 / (uses.size + 1));
  }
  return leanings;
}

const LEANINGS = new Map([...TOPICS_USING].map(([stem, uses]) => [stem, shares(uses)]));

/** Topic → the share of the stem's uses that are in it. */
export const leaningsOf = (stem) => LEANINGS.get(stem) ?? NONE;
