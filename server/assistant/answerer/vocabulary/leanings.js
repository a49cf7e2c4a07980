// What the vocabulary implies of a word that it lacks as an entry: "parking" leans to the topics of the phrases that use it.
import { memoize } from '../language/memoize.js';
import { lineageOf, TOPICS_USING } from './index.js';

/** Topic → the share of the stem's uses that are in it. */
export const leaningsOf = memoize((stem) => {
  const uses = [...(TOPICS_USING.get(stem)?.values() ?? [])];
  const leanings = new Map();
  for (const topic of uses.flatMap(lineageOf)) leanings.set(topic, (leanings.get(topic) ?? 0) + 1 / (uses.length + 1));
  return leanings;
}, 10_000);
