import { TZDate } from '@date-fns/tz/date';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const HALF_YEAR = 182;

export const dayOf = (date) => format(date, 'yyyy-MM-dd');

/** The asker's calendar. Days are YYYY-MM-DD, and moments are milliseconds. */
export function createCalendar(now, timeZone) {
  const dayAt = (moment) => dayOf(new TZDate(moment, timeZone));
  const today = dayAt(now.getTime());
  const daysSince = (day) => differenceInCalendarDays(parseISO(today), parseISO(day));
  const midnight = (day, daysLater) => {
    const [year, month, date] = day.split('-').map(Number);
    return new TZDate(year, month - 1, date + daysLater, timeZone).getTime();
  };
  return {
    today,
    dayAt,
    daysSince,
    name: (day) => format(parseISO(day), Math.abs(daysSince(day)) < HALF_YEAR ? 'MMM d' : 'MMM d, yyyy'),
    /** A test of whether a moment falls in a period, both of its days included. */
    during({ from, to }) {
      const [start, end] = [from ? midnight(from, 0) : -Infinity, to ? midnight(to, 1) : Infinity];
      return (moment) => moment >= start && moment < end;
    },
  };
}
