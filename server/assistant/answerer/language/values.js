const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
// A bare 3/4 is a fraction on a building site, unless a word before it makes it a date.
const NUMERIC_DATE =
  '\\d{1,2}/\\d{1,2}/\\d{2,4}|(?<=\\b(?:on|by|to|until|for|due|now|is) )\\d{1,2}/\\d{1,2}(?!["\\d]| in)';

const PATTERNS = {
  date: new RegExp(`\\b(?:${MONTH}\\.? ${DAY}|${DAY} (?:of )?${MONTH}|\\d{4}-\\d\\d-\\d\\d|${NUMERIC_DATE})\\b`, 'gi'),
  sum: /[$£€]\s?\d(?:[\d,]*\d)?(?:\.\d+)?(?:\s?(?:k|m|million)\b)?/gi,
  time: /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|\d{1,2}(?::\d\d)?\s?[ap]m|tomorrow|next (?:week|month))\b/gi,
  duration:
    /\b(?:\d+|one|two|three|four|five|six|eight|ten)[ -](?:\w+ )?(?:hours?|hrs?|days?|weeks?|wks?|months?|years?)\b/gi,
  number: /\d(?:[\d,.]*\d)?/g,
};

/** The dates, sums, times, durations or numbers in a text, as written. */
export const valuesIn = (text, kind) => text.match(PATTERNS[kind]) ?? [];

/** Equal for "Mar. 5th" and "5 March", and for "$1,200" and "$1200.00". */
export const valueKey = (value) =>
  (
    value
      .toLowerCase()
      .replace(/,|\.00$|(?<=\d)(st|nd|rd|th)|\bof\b/g, '')
      .match(/\d+|[a-z]+/g) ?? []
  )
    .map((part) => (/\d/.test(part) ? part : part.slice(0, 3)))
    .sort()
    .join(' ');
