import { expect, test } from 'vitest';
import { site, ticket } from './testing/site.js';

const { ask } = site({
  tickets: [
    ticket(2, 'Pump #12 seal weeps'),
    ticket(12, 'Coping joints open', {
      assigneeId: 'roofer',
      history: [
        { action: 'start' },
        { action: 'complete', note: 'Sealed 85 feet of joint' },
        { action: 'reopen', note: 'Wrong sealant color', at: '2030-05-02T10:00:00Z' },
        { action: 'comment', note: 'New tubes are on order', at: '2030-05-03T10:00:00Z' },
      ],
    }),
    ticket(21, 'Pole base leans', {
      history: [
        { action: 'decline', note: 'Not in our contract' },
        { action: 'reassign', assignee: 'sparks' },
      ],
    }),
  ],
});

test.each(['#12', 'ticket 12?', 'tkt no. 12', 'T-12', 'ticket twelve', "why'd 12 get reopened", 'status of number 12'])(
  '"%s" is ticket 12',
  (question) => expect(ask(question).cited).toEqual(['t12']),
);

test('several numbers give several tickets', () => {
  expect(ask('tickets 12 and 21').cited).toEqual(['t12', 't21']);
});

test("an equipment number is not a ticket's", () => {
  expect(ask('is pump #12 fixed').cited).toEqual(['t2']);
});

test('a number that no ticket has is said to be missing', () => {
  expect(ask('#99')).toMatchObject({ text: 'I found no ticket #99 in this project.', citations: [] });
});

test('a reason is quoted first, with who gave it and when', () => {
  const { text, citations } = ask('why was #12 reopened?');
  expect(text.split('\n')[0]).toContain('Site Inspector reopened it on May 2: “Wrong sealant color”');
  expect(citations).toEqual([
    { type: 'ticket', id: 't12', label: '#12 Coping joints open', quote: 'Wrong sealant color' },
  ]);
});

test('a figure is found in a completion note', () => {
  expect(ask('how many feet of coping joint were sealed').text.split('\n')[0]).toContain('Sealed 85 feet');
});

test('a reassigned ticket is with its new contractor', () => {
  expect(ask('who has 21 now').text).toMatch(/^\*\*It is with Voltaway Electric\./);
});

test('an update replaces what was known of a ticket', () => {
  const { ask, answerer } = site({ tickets: [ticket(1, 'Culvert crushed')] });
  answerer.update({ tickets: [ticket(1, 'Skylight cracked', { status: 'accepted' })] });
  expect(ask('culvert').cited).toEqual([]);
  expect(ask('skylight').text).toContain('accepted');
  expect(ask('how many tickets').text).toMatch(/^\*\*1 ticket in all/);
});
