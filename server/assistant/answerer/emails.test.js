import { describe, expect, test } from 'vitest';
import { newsIn } from './records/email-news.js';
import { email, site } from './testing/site.js';

const YARD = { sender: 'Truss Yard <desk@trussyard.example>' };
const EMAILS = [
  email('first', 'Truss delivery', 'The trusses will be delivered June 3.', { ...YARD, daysAgo: 20 }),
  email(
    'moved',
    'RE: Truss delivery',
    'Our saw is down, so make that June 17.\n\n> The trusses will be delivered June 3.',
    { ...YARD, daysAgo: 6 },
  ),
  email('thanks', 'RE: Truss delivery', 'Thanks.\n\n> make that June 17', { daysAgo: 5 }),
  email('picnic', 'Yard picnic', 'Our picnic has moved to July 9.', { ...YARD, daysAgo: 2 }),
  email('fee', 'Tap fee', 'The sewer tap fee is $18,400.', { daysAgo: 30 }),
  email('cut', 'Correction from billing', 'We miscounted. The sewer tap fee is now $12,150.', { daysAgo: 8 }),
];

describe('a later email wins', () => {
  const { ask } = site({ emails: EMAILS });

  test('a date, past a bare thank-you and an unrelated date from the same sender', () => {
    const { text, cited } = ask('When do the trusses arrive?');
    expect(text).toMatch(
      /^“Our saw is down, so make that June 17\.” From .*Truss Yard, May 9.*The date changed: it was June 3/,
    );
    expect(cited).toEqual(['first', 'moved']);
  });

  test('a sum, under another subject line', () => {
    expect(ask('how much is the tap fee').text).toMatch(/^“.*\$12,150.*The amount changed: it was \$18,400/);
  });

  test('in an answer on a topic too', () => {
    expect(ask('framing status').text).toMatch(/June 17.*The date changed: it was June 3/);
  });

  test('and when none did, a follow-up is told so', () => {
    const { text } = site({ emails: EMAILS }).chat('when is the picnic', 'did that change?');
    expect(text).toMatch(/^I found no earlier or later email that says otherwise.*July 9/s);
  });

  test('whichever was imported first', () => {
    expect(site({ emails: EMAILS.toReversed() }).ask('when are the trusses delivered').text).toMatch(/^“.*June 17/);
  });
});

test.each([
  ['Pay application 8', 'Pay application 9'],
  ['Monthly invoice', 'Monthly invoice'],
])('"%s" is not changed by a later "%s"', (first, second) => {
  const emails = [
    email('april', first, 'The amount due is $40,000.', { daysAgo: 33 }),
    email('may', second, 'The amount due is $52,000.'),
  ];
  const { text } = site({ emails }).ask('where are we on payments');
  expect(text).toContain('$52,000');
  expect(text).not.toContain('changed');
});

test("a sender's emails are found by their name", () => {
  expect(site({ emails: EMAILS }).ask('what did the truss yard say').cited).toEqual(['first', 'moved', 'picnic']);
});

test('a removed email is never quoted again, even by a follow-up', () => {
  const { ask, answerer } = site({ emails: EMAILS });
  const { memo } = ask('how much is the tap fee');
  answerer.update({ removedEmailIds: ['cut'] });
  expect(ask('how much is it', { previous: memo })).toMatchObject({
    cited: ['fee'],
    text: expect.not.stringContaining('12,150'),
  });
});

describe('what counts as news', () => {
  const news = (body, subject = 'RE: Site') => newsIn({ subject, body, sender: 'Truss Yard <desk@trussyard.example>' });

  test.each([
    ['quoted lines', 'Gate is fixed.\n\n> The crane fell over.'],
    [
      'a Gmail reply',
      'Gate is fixed.\n\nOn Mon, May 6, 2030 at 9:00 AM Desk <desk@a.example> wrote:\nThe crane fell over.',
    ],
    [
      'a wrapped Gmail reply',
      'Gate is fixed.\n\nOn Mon, May 6, 2030 at 9:00 AM Desk <desk@a.example>\nwrote:\n> The crane fell.',
    ],
    ['an Outlook reply', 'Gate is fixed.\n\nFrom: Desk\nSent: Monday\nSubject: Site\n\nThe crane fell over.'],
    ['a greeting and a sign-off', 'Hi all,\nGate is fixed.\n\nThanks,\nDispatch\nWe rent cranes.'],
    ['a signature', 'Gate is fixed.\n\nTruss Yard\nCranes - Trusses - Lumber\n555-0100'],
    ['a desk and its motto', 'Gate is fixed.\n\nTrade Counter, 555-0100\nCranes are our business.'],
    ['a disclaimer', 'Gate is fixed.\n\nThis message is confidential. If you received it in error, delete it.'],
    ['a phone footer', 'Gate is fixed.\r\n\r\nSent from my phone'],
  ])('not %s', (_, body) => expect(news(body)).toEqual(['Gate is fixed.']));

  test('a forwarded message does', () => {
    const body = 'See below.\n\n---------- Forwarded message ----------\nFrom: Lab\nDate: Monday\n\nThe cores passed.';
    expect(news(body, 'Fwd: Cores')).toEqual(['See below.', 'The cores passed.']);
  });

  test('a heading and its list do', () => {
    expect(news('Walked the site.\n\nAction Items\nFix the gate\nSweep the road').join()).toContain('Sweep the road');
  });

  test('a word found only in a quoted reply or a signature finds nothing', () => {
    const body = 'Gate is fixed.\n\nRegards,\nAsbestos Division\n\n> The crane fell over.';
    const { ask } = site({ emails: [email('reply', 'RE: Site', body)] });
    expect([ask('crane status').cited, ask('any asbestos').cited, ask('is the gate fixed').cited]).toEqual([
      [],
      [],
      ['reply'],
    ]);
  });
});
