import { casual } from 'chrono-node/en';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { dayOf } from '../language/calendar.js';
import { numberIn } from '../language/references.js';

const MONDAY_FIRST = { weekStartsOn: 1 };
const BOUNDS = {
  week: (day) => [startOfWeek(day, MONDAY_FIRST), endOfWeek(day, MONDAY_FIRST)],
  weekend: (day) => [addDays(endOfWeek(day, MONDAY_FIRST), -1), endOfWeek(day, MONDAY_FIRST)],
  month: (day) => [startOfMonth(day), endOfMonth(day)],
  year: (day) => [startOfYear(day), endOfYear(day)],
};
const STEPS = { last: -1, previous: -1, next: 1 };
const ROLLING =
  /\b(?:the (last|past|next|coming)|(past|within)|(last|next)(?= \w+ \w+s\b))(?: (?:a )?(\w+?)(?: of)?)? (hour|day|week|month)s?\b/i;
const CALENDAR = /\b(this|last|previous|next|(?:the )?end of(?: the| this)?|over the) (weekend|week|month|year)\b/i;
const DATE_WORDS =
  /day|night|morning|afternoon|tomorrow|ago|\b(mon|tue|wed|thu|fri|jan|feb|mar|apr|may \d|jun|jul|aug|sep|oct|nov|dec)|\d\/\d|\d{4}-/i;

/** "Overdue by more than 5 days" and "older than a week" end that long ago. */
function takeAge(remainder, today) {
  const match = remainder.take(
    /\b(?:by |for )?(more than|over|at least|(?:older|longer) than) (\w+) (day|week|month)s?\b/i,
  );
  if (!match) return null;
  const count = Math.min(999, Number(numberIn(match[2].toLowerCase()) ?? 1));
  const end = add(today, { [`${match[3].toLowerCase()}s`]: -count });
  return { from: null, to: dayOf(addDays(end, /least/i.test(match[1]) ? 0 : -1)), isAge: true };
}

function rolling(text, today) {
  const match = text.match(ROLLING);
  if (!match) return null;
  const count = Math.min(999, { few: 3, couple: 2 }[match[4]] ?? Number(numberIn(match[4] ?? '') ?? 1));
  const isAhead = /next|coming|within/i.test(match[1] ?? match[2] ?? match[3]);
  const unit = match[5].toLowerCase();
  const span = unit === 'hour' ? { days: Math.ceil(count / 24) } : { [`${unit}s`]: count };
  const [[name, size]] = Object.entries(span);
  const other = add(today, { [name]: isAhead ? size : -size });
  return { index: match.index, words: match[0], days: isAhead ? [today, other] : [other, today] };
}

// chrono gives a week or a month no end, so these are read here.
function calendarUnit(text, today) {
  const match = text.match(CALENDAR);
  if (!match) return null;
  const [which, unit] = [match[1].toLowerCase(), match[2].toLowerCase()];
  const step = which === 'over the' ? -1 : (STEPS[which] ?? 0);
  const day = add(today, { [unit === 'weekend' ? 'weeks' : `${unit}s`]: step });
  return { index: match.index, words: match[0], days: BOUNDS[unit](day) };
}

// To chrono, "unit 12 tomorrow" is noon tomorrow.
const withoutLabels = (text) =>
  text.replace(/\b\d+(?= (?:on |this |last |next )?(?:to(?:day|morrow|night)|\w+day\b))/gi, (digits) =>
    '_'.repeat(digits.length),
  );

function namedDay(text, today, looksAhead) {
  const found = casual
    .parse(withoutLabels(text), today, { forwardDate: looksAhead })
    .find((result) => DATE_WORDS.test(result.text) && Math.abs(result.start.get('year') - today.getFullYear()) < 100);
  if (!found) return null;
  const { start, end } = found;
  const isWeekday = start.isCertain('weekday') && !start.isCertain('day');
  const isGuessedAhead = !looksAhead && dayOf(start.date()) > dayOf(today) && !/next|tomorrow/i.test(found.text);
  const back = (date) => (isGuessedAhead && isWeekday ? addDays(date, -7) : date);
  const yearBack = isGuessedAhead && !isWeekday && !start.isCertain('year') && /\bsince\b/i.test(text);
  const first = add(back(start.date()), { years: yearBack ? -1 : 0 });
  const isMonth = start.isCertain('month') && !start.isCertain('day');
  return { index: found.index, words: found.text, days: isMonth ? BOUNDS.month(first) : [first, end?.date() ?? first] };
}

function vague(text, today) {
  const match = text.match(/\b(?:(recently|lately)|soon|upcoming|coming up)\b/i);
  const days = match?.[1] ? [addDays(today, -7), today] : [today, addDays(today, 7)];
  return match && { index: match.index, words: match[0], days };
}

/** The period asked about, as { from, to } in days; either end may be null. */
export function takePeriod(remainder, calendar) {
  const { text } = remainder;
  const today = add(parseISO(calendar.today), { hours: 12 });
  const age = takeAge(remainder, today);
  if (age) return age;
  const looksAhead = /\b(due|by|until|deadlines?)\b/i.test(text) && !/\b(was|were|since)\b/i.test(text);
  const found =
    rolling(text, today) ?? calendarUnit(text, today) ?? namedDay(text, today, looksAhead) ?? vague(text, today);
  if (!found) return null;
  const lead = text.slice(0, found.index).match(/\b(since|after|before|by|until|through|as of) (?:the )?$/i);
  const start = lead?.index ?? found.index;
  remainder.cut(start, found.index + found.words.length - start);
  const [first, last] = found.days;
  switch (lead?.[1].toLowerCase()) {
    case undefined:
      return { from: dayOf(first), to: dayOf(last) };
    case 'as of':
      return null;
    case 'since':
      return { from: dayOf(first), to: null };
    case 'after':
      return { from: dayOf(addDays(last, 1)), to: null };
    case 'before':
      return { from: null, to: dayOf(/end of/i.test(found.words) ? last : addDays(first, -1)) };
    default:
      return { from: null, to: dayOf(last) };
  }
}
