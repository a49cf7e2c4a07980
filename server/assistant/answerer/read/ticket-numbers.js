import { findReferences, numberIn, referenceTerms } from '../language/references.js';
import { isFiller, isVague, tokenize } from '../language/words.js';
import { TRADE_PHRASES } from '../vocabulary/index.js';

const NUMBER = '\\d{1,6}(?![\\d+"%]|[.,/]\\d)\\b';
const MORE = `(?:\\s*(?:,|&|and|or|vs)\\s*#?${NUMBER})*`;
const NAMED = new RegExp(
  `\\b(?:tickets?|tkts?|tix|tckt|item|issue|task)[\\s.:#-]*(?:(?:no|num|number)[\\s.#]*)?${NUMBER}${MORE}`,
  'i',
);
const MARKED = new RegExp(`(?:#\\s?|\\b(?:no|num|number|nr)\\.?\\s?|\\bt-?)${NUMBER}${MORE}`, 'i');
const BARE = new RegExp(`(?<![\\w$.+-])${NUMBER}${MORE}`);
const GAUGE = /^\s*(percent|stone|rock|gravel|rebar|bars?|wire|awg|copper|mesh|days?|weeks?|months?)\b/i;

const numbersIn = (text) => text.match(/\d+/g).map(Number);
const isContent = (token) => !isFiller(token) && !isVague(token);

/** "Pump #2" and "T-6" name equipment, when the trades or the project's records say so. */
function isEquipment(text, match, project) {
  const tokens = tokenize(text.slice(0, match.index + match[0].length).replace(/\b(no|number)\b\.?/i, ''));
  const reference = findReferences(tokens, TRADE_PHRASES.matchAll(tokens)).find(({ end }) => end === tokens.length);
  if (GAUGE.test(text.slice(match.index + match[0].length))) return true;
  return Boolean(reference) && (reference.isPlace || referenceTerms(reference).some((term) => project.count(term)));
}

/** Dictated numbers as figures. Small ones stay words, as in "which one", unless a ticket is meant. */
export function withFigures(text) {
  const valueOf = (word) => (/(st|nd|rd|th)$|^ground$/i.test(word) ? 0 : Number(numberIn(word.toLowerCase())));
  return text
    .replace(/\b([a-z]+ty)[ -]([a-z]+)\b/gi, (all, tens, ones) =>
      valueOf(tens) && valueOf(ones) && valueOf(ones) < 10 ? valueOf(tens) + valueOf(ones) : all,
    )
    .replace(/\b(ticket |number )?([a-z]+)\b(?<!ticket|number)/gi, (all, label = '', word) =>
      valueOf(word) > (label ? 0 : 10) ? label + valueOf(word) : all,
    );
}

/** "#12", "ticket 12 and 14", "tkt no. 12", "T12". */
export function takeTicketNumbers(remainder, project) {
  const numbers = [];
  for (const pattern of [NAMED, MARKED]) {
    for (const match of remainder.text.matchAll(new RegExp(pattern, 'gi'))) {
      if (pattern === MARKED && isEquipment(remainder.text, match, project)) continue;
      numbers.push(...numbersIn(match[0]));
      remainder.cut(match.index, match[0].length);
    }
  }
  return [...new Set(numbers)];
}

/** A number that counts or labels nothing, as in "why did they decline 16". Read once the rest is taken. */
export function takeBareNumbers(remainder, project) {
  const match = remainder.text.match(BARE);
  if (!match || isEquipment(remainder.text, match, project)) return [];
  const [before, after] = [remainder.text.slice(0, match.index), remainder.text.slice(match.index + match[0].length)];
  const next = tokenize(after)[0];
  const isQuantity =
    /\b(top|first|last|latest|than|oldest|newest|the|all)\s*$/i.test(before) || /^\s*(most|tickets)/i.test(after);
  const isAlone = !tokenize(`${before} ${after}`).some(isContent);
  const isSetOff = !tokenize(before).some(isContent) && (!next || !isContent(next) || /(ed|ing)$/.test(next.word));
  const words = tokenize(`${before} | ${after}`);
  const isInTalk =
    /\b(is|was|on|with|about|for)\s+$/i.test(before) &&
    words.filter(isContent).length === 1 &&
    TRADE_PHRASES.matchAll(words).length === 0 &&
    !/^\s*\w+s\b/.test(after);
  const numbers = numbersIn(match[0]);
  const fitsTicket = () =>
    !next &&
    tokenize(before).some(
      (token) => isContent(token) && project.ticketNumbered(numbers[0])?.terms.includes(token.stem),
    );
  if (
    isQuantity ||
    !(isAlone || isSetOff || isInTalk || fitsTicket()) ||
    !numbers.every((number) => project.ticketNumbered(number))
  )
    return [];
  remainder.cut(match.index, match[0].length);
  return numbers;
}
