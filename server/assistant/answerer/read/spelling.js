import distance from 'damerau-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { isEnglish, isFamiliar } from '../language/english.js';
import { stem, tokenize } from '../language/words.js';
import { readGroups, readWords } from '../vocabulary/files.js';
import { VOCABULARY_WORDS } from '../vocabulary/index.js';

const ASKING_WORDS = new Set(readWords('asking.txt'));
const KNOWN = SearchableMap.from([...VOCABULARY_WORDS, ...ASKING_WORDS].map((word) => [word, 1]));

const SHORTHAND = new Map(readGroups('shorthand.txt').flatMap(([word, ...forms]) => forms.map((form) => [form, word])));

// Only in lower case and standing alone, since N, OD and Y are also a direction, a diameter and a gridline.
const spelledOut = (text) =>
  text
    .replace(/\bhw(?= m[a-z]+)/i, 'how')
    .replace(/(?<![\w-])[a-z\d]+(?![\w-])/g, (word) => SHORTHAND.get(word) ?? word);

/** Roughly how a word sounds, so that "ankor" is near "anchor". */
const consonants = (word) =>
  word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c[hk]?|q/g, 'k')
    .replace(/(?<!^)[aeiouy]/g, '')
    .replace(/(.)\1/g, '$1');

function correct(word, project, names) {
  const isUsed = (text) => project.count(stem(text)) > 0 || names.has(text);
  if (KNOWN.has(word) || isUsed(word) || isFamiliar(word)) return word;
  const sources = [KNOWN, names, ...project.shelves.map((shelf) => shelf.words)];
  const candidates = new Set(sources.flatMap((words) => [...words.fuzzyGet(word, word.length > 8 ? 3 : 2).keys()]));
  const allowed = word.length > 6 && !isEnglish(word) ? 2 : 1;
  const costOf = (candidate) => {
    const soundsAlike = consonants(candidate) === consonants(word);
    const steps = distance(word, candidate).steps - (soundsAlike ? 0.65 : 0);
    const isExpected = isUsed(candidate) || ASKING_WORDS.has(candidate);
    // A rare but real word, or a short one that may be an abbreviation, is changed only on good grounds.
    const isRisky = isEnglish(word) || word.length < 5;
    if (steps > allowed + 0.4 || candidate[0] !== word[0]) return Infinity;
    if (isRisky && !(soundsAlike && steps < 1) && (isEnglish(word) || candidate.length < word.length)) return Infinity;
    if (isRisky && !soundsAlike && [...word].some((letter) => !candidate.includes(letter))) return Infinity;
    return (
      steps -
      (isExpected ? 0.7 : 0) -
      (candidate.at(-1) === word.at(-1) ? 0.1 : 0) -
      (candidate.length >= word.length ? 0.2 : 0)
    );
  };
  const [best] = [...candidates].map((text) => ({ text, cost: costOf(text) })).sort((a, b) => a.cost - b.cost);
  return best?.cost < Infinity ? best.text : word;
}

/** A real word may be a typo too, where no record has it and one that sounds the same makes a name: "nurse cal". */
function correctAfter(first, typed, project) {
  const [before, word] = [stem(first.toLowerCase()), typed.toLowerCase()];
  if (project.count(stem(word)) > 0 || isFamiliar(word)) return typed;
  const follows = (text) =>
    project.shelves.some((shelf) =>
      [...shelf.holding(stem(text)).keys()].some(({ stems }) => stems.includes(` ${before} ${stem(text)} `)),
    );
  const meant = project.shelves
    .flatMap((shelf) => [...shelf.words.fuzzyGet(word, 1).keys()])
    .find((text) => consonants(text) === consonants(word) && follows(text));
  return meant ?? typed;
}

/** Mends typos towards the words of this project, its people and the trades. */
export function correctSpelling(text, project) {
  const nameWords = [...project.people.values()].flatMap(({ displayName }) => tokenize(displayName));
  const names = SearchableMap.from(nameWords.map(({ word }) => [word, 1]));
  const mended = spelledOut(text).replace(/\b[a-z]{4,24}\b/gi, (typed) => {
    if (/^[A-Z]{4,5}$/.test(typed) && /[a-z]/.test(text)) return typed;
    const word = correct(typed.toLowerCase(), project, names);
    return word === typed.toLowerCase() ? typed : word;
  });
  return mended.replace(/(?<=\b([a-z]+) )[a-z]{3,24}\b/gi, (typed, first) => correctAfter(first, typed, project));
}
