import * as chrono from 'chrono-node';
import { DAY } from '../../database/times.js';

const LANGUAGES = [chrono.en, chrono.es, chrono.de, chrono.fr, chrono.pt, chrono.nl, chrono.it];
const DATE_PARTS = ['year', 'month', 'day'];
const MORE_ZONES = { MET: 60, MEZ: 60, MEST: 120, MESZ: 120 };
const MAX_LENGTH = 100;

/** 03/04/2026 is March in one country and April in another. */
function isAmbiguous(written) {
  const [, first, second] = /(?<![\d:./-])(\d\d?)[/-](\d\d?)[/-]\d{2,4}/.exec(written)?.map(Number) ?? [];
  return first <= 12 && second <= 12 && first !== second;
}

const SPELLED_ZONE =
  /\b((Eastern|Central|Mountain|Pacific) (Standard |Daylight )?|(Central|Eastern) European (Summer )?)Time\b/;

function readDate(header) {
  const written = header
    .slice(0, MAX_LENGTH)
    .replace(/(?<=:\d\d )\(([A-Z]{3,4})\)/, '$1')
    .replace(/\([^)]*\)?/g, '')
    .replace(/[\s"]+/g, ' ')
    // chrono passes over a zone that it does not know, and everything after a time that lacks its zeros.
    .replace(/:(\d)\b/g, ':0$1')
    .replace(/ ([+-])(\d{3})\b/, ' $10$2')
    .replace(SPELLED_ZONE, (name) => name.replace(/[a-z ]/g, ''))
    // A year counted from 1900.
    .replace(/(?<= [A-Za-z]{3} )1(\d\d)(?= )/, '20$1')
    // A date with dots has its day first.
    .replace(/\b(\d\d?)\.(\d\d?)\.(\d{4})\b/, '$3/$2/$1')
    .replace(/(\d{4} \d\d?)\.(\d\d)\.(\d\d)\b/, '$1:$2:$3')
    // The order of mbox and JavaScript: Mon Mar 2 09:15:00 CST 2026.
    .replace(/ (\d\d?:[\d:]+(?: [A-Z]+| [+-]\d{4})?) (\d{4})\b/, ' $2 $1');
  if (isAmbiguous(written)) return undefined;

  // German needs a dot after the day.
  const spelled = (language) => (language === chrono.de ? written.replace(/^\D*(\d\d?) /, '$1. ') : written);
  const [fullest] = LANGUAGES.flatMap((language) =>
    language.parse(spelled(language), { timezone: 0 }, { timezones: MORE_ZONES }),
  )
    .filter(({ start }) => DATE_PARTS.every((part) => start.isCertain(part)))
    .sort((one, other) => other.text.length - one.text.length);
  if (!fullest) return undefined;
  const year = fullest.start.get('year');
  const isWrittenYear = written.includes(String(year).slice(2));
  if (!isWrittenYear || year <= 1970 || year >= 3000) return undefined;
  return { date: fullest.date(), isExact: ['hour', 'timezoneOffset'].every((part) => fullest.start.isCertain(part)) };
}

/**
 * When the email was sent, else when a mail server first took it, else null. A time with no zone that can be read
 * gives way to a stamp of about that day, and is otherwise in UTC.
 */
export function sentDate(headers) {
  const values = (name) => headers.filter(({ key }) => key === name).map(({ value }) => value);
  const stamps = values('received').map((value) => value.slice(value.lastIndexOf(';') + 1));
  const candidates = [...values('date'), ...values('sent'), ...stamps.reverse()].slice(0, 5);
  const readings = candidates.flatMap((written) => readDate(written) ?? []);
  const [first] = readings;
  const best = readings.find(({ date, isExact }) => isExact && Math.abs(date - first.date) < DAY) ?? first;
  return best?.date.toISOString() ?? null;
}
