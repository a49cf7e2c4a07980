import { expect, it } from 'vitest';
import { message, multipart, part } from './fixtures/message.js';
import { readEml } from './read-eml.js';

const read = (source, encoding = 'utf8') => readEml(Buffer.from(source, encoding));
const base64 = (text) => Buffer.from(text).toString('base64');
const TEXT = 'The riser is set.';
const BASE64 = { 'Content-Transfer-Encoding': 'base64' };
const attached = (type, content) =>
  multipart('mixed', [part('text/plain', TEXT), part(type, content, 'Content-Disposition: attachment')]);

it.each([
  ['a type with no subtype', message({ 'Content-Type': 'text' })],
  ['a charset with no semicolon', message({ 'Content-Type': 'text/plain charset=utf-8' })],
  ['a header wrapped with no indent', `X-Spam: score 0\r\nno rules hit\r\n${attached('image/png', 'x')}`],
  ['a space before a colon', message({ 'Content-Type': null, 'Content-Type ': 'text/html' }, `<p>${TEXT}`)],
  ['no blank line after its headers', message().replace('\r\n\r\n', '\r\n')],
  ['a plain footer after base64', message(BASE64, `${base64(TEXT)}\r\n-- \r\nScanned by the gateway\r\nThanks`)],
  ['a uuencoded file', message({}, `${TEXT}\r\n\r\nbegin 644 log.txt\r\n#0V%T\r\n\`\r\nend`)],
  ['an attached Outlook .msg', attached('message/rfc822', '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1')],
  ['an attached .eml that is no email', attached('application/octet-stream; name=log.eml', '%PDF-1.7')],
  ['an empty attached email', attached('message/rfc822', '\r\n')],
  ['an attached table in a DOS code page', attached('text/csv; charset=ibm437', 'a,b')],
])('reads the text alone of an email with %s', async (_, source) => {
  expect((await read(source, 'latin1')).body).toBe(TEXT);
});

it("reads Word's charset=unicode as UTF-16", async () => {
  const body = Buffer.from('\uFEFF<p>Да', 'utf16le').toString('base64');
  expect((await read(message({ ...BASE64, 'Content-Type': 'text/html; charset="unicode"' }, body))).body).toBe('Да');
});

it.each(['utf8', 'utf16le'])('reads a file that an editor saved again as %s', async (encoding) => {
  const raw = part('text/plain; charset=iso-8859-1', 'Gerüst');
  const encoded = part('text/plain; charset=iso-8859-1', '85 m=B2', 'Content-Transfer-Encoding: quoted-printable');
  expect((await read(`\uFEFF${multipart('mixed', [raw, encoded])}`, encoding)).body).toBe('Gerüst\n85 m²');
});

it.each([
  ['\x1B$BGS?e\x1B(B', 'iso-2022-jp', '排水'],
  ['=?ANSI_X3.4-1968?Q?Pond_outlet?=', 'utf-8', 'Pond outlet'],
  [`=?utf-8?B?${base64('owner\uFFFDs')}?=`, 'utf-8', 'owner\uFFFDs'],
])('reads the subject %j', async (Subject, charset, subject) => {
  expect(await read(message({ Subject, 'Content-Type': `text/plain; charset=${charset}` }))).toMatchObject({ subject });
});

it.each([
  ['raw', {}, 'owner\uFFFDs'],
  ['raw, with no charset', { 'Content-Type': null }, 'owner\uFFFDs'],
  ['in base64', BASE64, base64('owner\uFFFDs')],
  ['as an entity', { 'Content-Type': 'text/html' }, 'owner&#xFFFD;s'],
])('keeps a replacement character that the sender wrote %s', async (_, headers, body) => {
  expect((await read(message(headers, body))).body).toBe('owner\uFFFDs');
});

it.each([
  [
    'DTSTART;TZID=Central Standard Time:20260305T093000',
    'Meeting: Pre-pour\nWhen: 2026-03-05 09:30 Central Standard Time',
  ],
  ['DTSTART:20260305T153000Z', 'Meeting: Pre-pour\nWhen: 2026-03-05 15:30 UTC'],
  ['DTSTART;VALUE=DATE:20260305\r\nSTATUS:CANCELLED', 'Cancelled: Pre-pour\nWhen: 2026-03-05'],
])('reads an invitation that has no text of its own: %j', async (start, heading) => {
  const event = ['SUMMARY:Pre-pour', start, 'LOCATION:Gate 2', 'DESCRIPTION:Bring slump\\, air\r\n  and mix data.'];
  const calendar = ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...event, 'END:VEVENT', 'END:VCALENDAR'].join('\r\n');
  const { body } = await read(multipart('alternative', [part('text/plain', ''), part('text/calendar', calendar)]));
  expect(body).toBe(`${heading}\nWhere: Gate 2\n\nBring slump, air and mix data.`);
});
