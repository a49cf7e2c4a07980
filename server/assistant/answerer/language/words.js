import { stem as porterStem } from 'porter2';
import { isEnglish } from './english.js';
import { memoize } from './memoize.js';
import { readGroups, readWords } from '../vocabulary/files.js';

const TOKEN = /(\d+\+\d\d|\d+(?:st|nd|rd|th)\b|\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)?|\p{L}+)/iu;
// The one common abbreviation that is also a small word.
const OPERATING_ROOM = /\b(?:ORs|OR(?=[ -]?\d)|(?<=\b(?:in|at|the) )(?:OR|ors?)(?! (?:in|at|out|near|on)\b))\b/g;
const LONGEST_WORD = 40;
const WORDS_KEPT = 50_000;

const IRREGULAR = new Map(
  readGroups('word-forms.txt').flatMap(([base, ...forms]) => forms.map((form) => [form, porterStem(base)])),
);
const UNSTEMMED = new Map(
  readWords('unstemmed.txt').flatMap((word) => [word, `${word}s`].map((form) => [form, `${word}_`])),
);

// The stemmer leaves the plural on initials, as in RTUs and GFCIs.
const singular = (word) => (word.length > 3 && /[^s]s$/.test(word) && !isEnglish(word) ? word.slice(0, -1) : word);

export const stem = memoize(
  (word) => IRREGULAR.get(word) ?? UNSTEMMED.get(word) ?? porterStem(singular(word)),
  WORDS_KEPT,
);

const roots = (word) => [word, word.replace(/[ey]$/, ''), word + word.at(-1)];

/** Whether a word is a plural, a tense or the singular of another. */
export const isFormOf = (word, base) =>
  word === base ||
  IRREGULAR.has(word) ||
  [`${word}s`, `${word}es`, word.replace(/y$/, 'ies')].includes(base) ||
  roots(base).some((root) => word.startsWith(root) && /^(|s|i?es|i?ed|ing)$/.test(word.slice(root.length)));

/** Folds the ways one word gets typed: café, won't, C&G, A/C, re-test. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/(?<=\p{L})['’](?:(?:s|d|ll|ve|re)\b)?/gu, '')
    .replace(/\b(\p{L})[&/](\p{L})\b/gu, '$1$2')
    .replace(/\b([Rr]e)-(?=[a-z]{3})/g, '$1')
    .replaceAll('%', ' percent')
    .replace(OPERATING_ROOM, 'operating room');

const formsOf = memoize((raw) => {
  const word = raw
    .slice(0, LONGEST_WORD)
    .replace(/^([A-Z]{2})s$/, '$1')
    .toLowerCase()
    .replaceAll(',', '');
  return { word, stem: stem(word) };
}, WORDS_KEPT);

/** Each token keeps the `gap` before it, since "lots 4-9" and "lots 4, 9" differ only there. */
export function tokenize(text) {
  const pieces = fold(text).split(TOKEN);
  const tokens = [];
  for (let at = 1; at < pieces.length; at += 2) {
    const { word, stem } = formsOf(pieces[at]);
    tokens.push({ raw: pieces[at], word, stem, gap: pieces[at - 1] });
  }
  return tokens;
}

export const stemsOf = (text) => tokenize(text).map((token) => token.stem);

export const startsClause = ({ gap }) => gap !== ' ' && /[,;:|!?()\n]|\.\s|\s-\s/.test(gap);

export const isNumber = (word) => /^\d/.test(word);

const FILLER = new Set(readWords('filler.txt'));
const VAGUE_WORDS = new Set(readWords('vague.txt'));
const VAGUE_STEMS = new Set([...VAGUE_WORDS].map(stem));
// An allowance is not as vague as to allow.
const DERIVED = /(ance|ence|ive|able|ity|er|or)s?$/;

/** Says nothing about which records are meant. */
export const isFiller = (token) => FILLER.has(token.word);

/** Helps to choose between records, but is no subject on its own. */
export const isVague = ({ word, stem }) =>
  VAGUE_STEMS.has(stem) && (!DERIVED.test(word) || VAGUE_WORDS.has(word.replace(/s$/, '')));

/** The tokens of a text that could be a subject. */
export const tellingTokens = (text) =>
  tokenize(text).filter(
    (token) => token.word.length > 1 && !isFiller(token) && !isVague(token) && !isNumber(token.word),
  );
