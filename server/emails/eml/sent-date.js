import * as chrono from 'chrono-node';

const LANGUAGES = [chrono.en, chrono.es, chrono.de, chrono.fr, chrono.pt, chrono.nl, chrono.it];
const DATE_PARTS = ['year', 'month', 'day'];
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
    .replace(/\(.*/, '')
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
  const [fullest] = LANGUAGES.flatMap((language) => language.parse(spelled(language), { timezone: 0 }))
    .filter(({ start }) => DATE_PARTS.every((part) => start.isCertain(part)))
    .sort((one, other) => other.text.length - one.text.length);
  if (!fullest) return undefined;
  const year = fullest.start.get('year');
  const isWrittenYear = written.includes(String(year).slice(2));
  return isWrittenYear && year > 1970 && year < 3000 ? fullest.date().toISOString() : undefined;
}

/** When the email was sent, else when a mail server first took it, else null. A time with no zone is in UTC. */
export function sentDate(headers) {
  const values = (name) => headers.filter(({ key }) => key === name).map(({ value }) => value);
  const stamps = values('received').map((value) => value.slice(value.lastIndexOf(';') + 1));
  for (const written of [...values('date'), ...values('sent'), ...stamps.reverse()].slice(0, 5)) {
    const date = readDate(written);
    if (date) return date;
  }
  return null;
}
