import { expect, test } from 'vitest';
import { site, ticket } from './testing/site.js';

const completedAt = (at) => ({ history: [{ action: 'start' }, { action: 'complete', at }] });

// Asked on Wednesday 15 May, at 15:00 UTC.
const { ask } = site({
  tickets: [
    ticket(1, 'Patch curb', completedAt('2030-05-10T12:00:00Z')),
    ticket(2, 'Patch walk', completedAt('2030-05-13T02:00:00Z')),
    ticket(3, 'Patch wall', completedAt('2030-05-14T12:00:00Z')),
    ticket(4, 'Stripe stalls', { dueDate: '2030-05-15' }),
    ticket(5, 'Set signs', { dueDate: '2030-05-19' }),
    ticket(6, 'Seed slope', { dueDate: '2030-05-20' }),
    ticket(7, 'Hang gate', { history: [{ action: 'comment', note: 'Hinges came', at: '2030-05-14T09:00:00Z' }] }),
  ],
});

test.each([
  ['what was completed since Monday', ['t2', 't3']],
  ['what was completed last week', ['t1']],
  ['completed in the last 2 days', ['t2', 't3']],
  ['what got finished before May 13', ['t1']],
  ['what happened yesterday', ['t3', 't7']],
  ['what is due today', ['t4']],
  ['what is due this week', ['t4', 't5']],
  ['anything due next week?', ['t6']],
  ['due by Sunday', ['t4', 't5']],
  ['what was completed in April', []],
])('"%s"', (question, ids) => expect(ask(question).cited).toEqual(ids));

test('a place number is not a time of day', () => {
  const { ask } = site({ tickets: [ticket(1, 'Tub chipped in unit 9'), ticket(2, 'Tub chipped in unit 4')] });
  expect(ask('We show unit 9 tomorrow, anything wrong there?').cited).toEqual(['t1']);
});

test('the answer names the days that it took', () => {
  expect(ask('what was completed since Monday').text).toMatch(/^\*\*2 tickets were completed since May 13\./);
});

test('lateness and age can be measured', () => {
  const tickets = [
    ticket(1, 'Set signs', { dueDate: '2030-05-09' }),
    ticket(2, 'Hang gate', { dueDate: '2030-05-10' }),
  ];
  const { ask } = site({ tickets });
  expect(ask('overdue by more than five days').cited).toEqual(['t1']);
  expect(ask('open tickets older than a month').cited).toEqual(['t1', 't2']);
  expect(ask('open tickets older than 2 months').cited).toEqual([]);
});

test("a day starts at the asker's midnight", () => {
  expect(ask('what was completed since Monday', { timeZone: 'America/Chicago' }).cited).toEqual(['t3']);
});

test("a ticket turns overdue by the asker's calendar", () => {
  expect(ask('what is overdue').cited).toEqual([]);
  expect(ask('what is overdue', { timeZone: 'Pacific/Auckland' }).text).toMatch(/\[#4\].*1 day overdue/);
});
