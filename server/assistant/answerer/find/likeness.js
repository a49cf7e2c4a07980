// Whether two records are about the same matter, judged by the uncommon words, places and tags that they share.
import { sum } from '../arithmetic.js';
import { isVeryCommon } from '../language/english.js';
import { isFiller, isNumber, isVague, stem } from '../language/words.js';

const MOST_WORDS = 80;

/** A term that more records hold than this says little of any one. */
export const WIDESPREAD = 40;

function weighWords(record, project) {
  const words = record.words
    .split(' ', MOST_WORDS)
    .map((word) => ({ word, stem: stem(word) }))
    .filter((token) => token.word.length > 1 && !isFiller(token) && !isVague(token))
    .filter((token) => !record.senderStems?.includes(token.stem) || project.weightIn(record, token.stem) === 1);
  const references = record.terms.filter((term) => /^[^=]+@/.test(term)).slice(0, 3);
  const rarity = (term) => Math.log((project.size + 10) / project.count(term));
  const plainness = ({ word }) => (isNumber(word) || isVeryCommon(word) ? 0.6 : 1);
  const inTitle = (term) => (project.weightIn(record, term) === 1 ? 1.5 : 1);
  return new Map([
    ...words.map((token) => [token.stem, rarity(token.stem) * plainness(token) * inTitle(token.stem)]),
    ...references.map((term) => [term, rarity(term)]),
  ]);
}

const signatures = new WeakMap();

/** Rarity shifts as the project grows, so a signature is kept only while its size stands. */
function signature(record, project) {
  if (signatures.get(record)?.size !== project.size)
    signatures.set(record, { size: project.size, weights: weighWords(record, project) });
  return signatures.get(record).weights;
}

const lengthOf = (weights) => Math.hypot(...weights.values()) || 1;

function cosine(first, second) {
  let shared = 0;
  for (const [term, weight] of first) shared += weight * (second.get(term) ?? 0);
  return shared / lengthOf(first) / lengthOf(second);
}

/** From 0 to 1. Two write-ups of one problem usually score above 0.2. */
export const likeness = (a, b, project) => cosine(signature(a, project), signature(b, project));

/** How much of a record's title another record holds, from 0 to 1: an inspector's list names each ticket on it. */
export function shareOfTitleIn(other, record, project) {
  const title = [...signature(record, project)].filter(([term]) => project.weightIn(record, term) === 1);
  const held = title.filter(([term]) => project.weightIn(other, term) > 0);
  return held.length > 1 ? sum(held, ([, weight]) => weight) / sum(title, ([, weight]) => weight) : 0;
}

/** The few records on a shelf that are most like this one, as { record, likeness }, best first. */
export function recordsLike(record, shelf, project) {
  const own = signature(record, project);
  const shared = new Map();
  for (const [term, weight] of own) {
    const holders = shelf.holding(term);
    if (holders.size > WIDESPREAD) continue;
    for (const other of holders.keys()) if (other !== record) shared.set(other, (shared.get(other) ?? 0) + weight ** 2);
  }
  return [...shared]
    .sort((a, b) => b[1] - a[1])
    .slice(0, 4)
    .map(([other]) => ({ record: other, likeness: cosine(own, signature(other, project)) }))
    .sort((a, b) => b.likeness - a.likeness);
}
