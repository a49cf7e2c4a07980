import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sentDate } from './sent-date.js';

const dateOf = (value) => sentDate([{ key: 'date', value }]);

it.each([
  '2 Mar 26 09:15 CST',
  'Mon, 02 Mar 2026 17:15:00 CEST',
  'Mon, 02 Mar 2026 20:45:00 +05:30',
  'Mon, 02 Mar 2026 16:15:00 GMT+0100',
  'Mon, 02 Mar 2026 09.15.00 -0600',
  'Mon, 02 Mar 2026 15:15:00',
  'Mon Mar  2 09:15:00 CST 2026',
  'Mon Mar 02 2026 09:15:00 GMT-0600 (Central Standard Time)',
  '2026-03-02T09:15:00-06:00',
  'Monday, March 2, 2026 3:15 PM',
  'March 2, 2026 at 9:15:00 AM CST',
  'lun., 2 mars 2026 16:15:00 +0100',
  '02.03.2026 15:15',
  'Mon, 02 Mar 2026 16:15:00 MET',
  '(sent) Mon, 02 Mar 2026 10:15:00 (EST)',
  'Mo, 02 Mär 2026 16:15:00 +0100',
  'Mon, 2 Mar 2026 9:15:0 -0600',
  'Mon, 02 Mar 2026 09:15:00 -600',
  'Mon, 02 Mar 2026 09:15:00 "CST"',
  'Mon, 02 Mar 2026 10:15:00 Eastern Standard Time',
  'Mon, 02 Mar 2026 07:15:00 Pacific Time',
  'Mon, 02 Mar 2026 16:15:00 Central European Time',
  'Mon, 02 Mar 126 09:15:00 -0600',
])('reads %s', (written) => {
  expect(dateOf(written)).toBe('2026-03-02T15:15:00.000Z');
});

it.each(['03/04/2026 9:15', '31 Feb 2026 09:00 +0000', 'Thu, 1 Jan 1970 00:00:00 +0000', 'tomorrow', ''])(
  'does not guess at "%s"',
  (written) => expect(dateOf(written)).toBeNull(),
);

it("falls back on the first mail server's stamp", () => {
  const headers = [
    { key: 'received', value: 'by inbox.example; Wed, 4 Mar 2026 10:05:00 +0000' },
    { key: 'received', value: 'by outgoing.example; Wed, 4 Mar 2026 10:00:00 +0000' },
    { key: 'date', value: '03/04/2026' },
  ];
  expect(sentDate(headers)).toBe('2026-03-04T10:00:00.000Z');
});

it.each([
  ['Mon, 02 Mar 2026 10:15:00 America/New_York', '2026-03-02T15:15:04.000Z'],
  ['Mon, 02 Mar 2026 10:15:00 -0500', '2026-03-02T15:15:00.000Z'],
  ['Mon, 02 Mar 2026 15:15:00 GMT', '2026-03-02T15:15:00.000Z'],
  ['Fri, 27 Feb 2026 10:15:00', '2026-02-27T10:15:00.000Z'],
])("beside a mail server's stamp, reads %s as %s", (value, sentAt) => {
  const stamp = { key: 'received', value: 'by outgoing.example; Mon, 2 Mar 2026 15:15:04 +0000' };
  expect(sentDate([stamp, { key: 'date', value }])).toBe(sentAt);
});

it('reads every standard date exactly', () => {
  const seconds = fc.integer({ min: 1e9, max: 2.2e9 });
  const zone = fc.constantFrom('-1100', '-0930', '-0500', '+0000', '+0100', '+0545', '+1200', '+1400');
  const check = fc.property(seconds, zone, (time, offset) => {
    const written = new Date(time * 1000).toUTCString().replace('GMT', offset);
    expect(dateOf(written)).toBe(new Date(written).toISOString());
  });
  fc.assert(check, { seed: 1, numRuns: 500 });
});
