// Numbered places and equipment: "lots 61-63", "3rd floor", "MH-7", "sta 12+50 to 14+00".
import { readGroups } from '../vocabulary/files.js';
import { isFiller, isNumber, startsClause, stem } from './words.js';

// "Lots 1-60" says little about any one lot between its ends.
const LONGEST_RANGE = 30;
const MOST_IDS = 60;
const PLACES = new Map(readGroups('places.txt').flatMap((names) => names.map((name) => [stem(name), names[0]])));
const NUMBER_WORDS = new Map(
  readGroups('numbers.txt').flatMap(([number, ...words]) => words.map((word) => [word, number])),
);
const MEASURE =
  /^(ft|feet|foot|inch|inches|lf|sf|sy|cy|mm|psi|tons?|gal|hrs?|hours?|days?|weeks?|am|pm|percent|x|v|amps?)$/;

const isOrdinal = (word) => /^(\d+|[a-z]+)(st|nd|rd|th)$|^ground$/.test(word);
const isRangeMark = (gap, word) => /^\s?[-–]\s?$/.test(gap) || /^(to|thru|through)$/.test(word ?? '');

export const numberIn = (word) => NUMBER_WORDS.get(word) ?? (isNumber(word) ? String(parseInt(word, 10)) : null);

function idAt(tokens, index, { isPlace }) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.gap.includes('$') || isOrdinal(token.word)) return null;
  if (isNumber(token.word)) {
    const isMeasure = next && (MEASURE.test(next.word) || /^["%']/.test(next.gap));
    return isMeasure ? null : numberIn(token.word);
  }
  if (/^[B-HJ-Z]$/.test(token.raw) || (token.raw === 'A' && !startsClause(token))) return token.word;
  if (!isPlace) return null;
  const isLetter = /^[b-z]$/.test(token.word) || (token.word === 'a' && (!next || isFiller(next)));
  return isLetter ? token.word : numberIn(token.word);
}

function between(first, last) {
  const length = Number(last) - Number(first);
  return length > 0 && length <= LONGEST_RANGE ? Array.from({ length }, (_, step) => `${+first + step + 1}`) : [last];
}

function readIds(tokens, start, label) {
  const first = idAt(tokens, start, label);
  if (!first) return null;
  const ids = [first];
  let end = start + 1;
  while (end < tokens.length && ids.length < MOST_IDS) {
    const { gap, word } = tokens[end];
    const joiner = /^(to|thru|through|and|or)$/.test(word) ? word : null;
    if (!joiner && !/^\s?[-–,&/]\s?$/.test(gap)) break;
    let at = joiner ? end + 1 : end;
    if (tokens[at]?.stem === tokens[start - 1]?.stem) at += 1;
    const id = idAt(tokens, at, label);
    if (!id || isNumber(id) !== isNumber(first)) break;
    ids.push(...(isRangeMark(gap, joiner) ? between(ids.at(-1), id) : [id]));
    end = at + 1;
  }
  return { ids, end };
}

function labelAt(tokens, index, phrases) {
  const place = PLACES.get(tokens[index].stem);
  const phrase = phrases.find(({ end }) => end === index + 1);
  // The A of "A-108" is no small word.
  const isSmallWord = isFiller(tokens[index]) && !(tokens[index].word === 'a' && tokens[index + 1].gap === '-');
  if (!place && !phrase && (isSmallWord || isNumber(tokens[index].word))) return null;
  const senses = phrase?.meanings.filter(({ isName }) => !isName).map(({ sense }) => sense) ?? [];
  const names = [place ?? tokens[index].stem, ...senses];
  return { names, start: phrase?.start ?? index, isPlace: Boolean(place) };
}

function referenceAt(tokens, index, phrases) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token.word.includes('+')) {
    const station = { names: ['station'], start: index, isPlace: true };
    return { ...station, ...readIds(tokens, index, station) };
  }
  if (!next) return null;
  if (isOrdinal(token.word) && numberIn(token.word) && PLACES.has(next.stem)) {
    return { ...labelAt(tokens, index + 1, []), start: index, ids: [numberIn(token.word)], end: index + 2 };
  }
  if ((next.word.length > 1 && !numberIn(next.word)) || !/^\.?\s?[-#]?\s?$/.test(next.gap)) return null;
  const label = labelAt(tokens, index, phrases);
  return label && { ...label, ...readIds(tokens, index + 1, label) };
}

/** Each reference as { start, end, names, ids, isPlace }. `phrases` are the tokens' trade phrases. */
export function findReferences(tokens, phrases) {
  const references = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const reference = referenceAt(tokens, index, phrases);
    if (!reference?.ids) continue;
    references.push(reference);
    // The letter that ends "column F" may start "F-9".
    index = reference.end - (/^[a-z]$/.test(reference.ids.at(-1)) && reference.end - index > 1 ? 2 : 1);
  }
  return references;
}

export const referenceTerms = ({ names, ids }) => names.flatMap((name) => ids.map((id) => `${name}@${id}`));

/** Room 304 is on level 3. */
export const impliedLevels = ({ names, ids }) =>
  ['room', 'unit'].includes(names[0]) ? ids.filter((id) => id.length > 2).map((id) => `level@${id.slice(0, -2)}`) : [];
