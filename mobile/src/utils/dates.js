// date-fns is imported function by function: its index would add every function to the bundle.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** The reader's calendar date, YYYY-MM-DD. */
export const calendarDate = (date = new Date()) => format(date, 'yyyy-MM-dd');

/** Local midnight of a calendar date, so that it is the same day in every time zone. */
export const fromCalendarDate = (day) => parseISO(day);

/** "today", "tomorrow" or "Mar 5", for a calendar date or an ISO time. */
export function formatDay(iso, now = new Date()) {
  const date = parseISO(iso);
  return (
    NEAR_DAYS[differenceInCalendarDays(date, now)] ?? format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy')
  );
}

const formatTime = (iso) => format(parseISO(iso), 'p');

/** "today, 3:05 PM" */
export const formatMoment = (iso, now) => `${formatDay(iso, now)}, ${formatTime(iso)}`;

/** "5 min ago" within the hour, then the day and time. */
export function formatAgo(iso, now = new Date()) {
  const minutes = differenceInMinutes(now, parseISO(iso));
  if (minutes < 1) return 'just now';
  return minutes < 60 ? `${minutes} min ago` : formatMoment(iso, now);
}
