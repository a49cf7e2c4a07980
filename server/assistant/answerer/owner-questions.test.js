// Questions as an owner puts them, and what the answer must open with.
import { describe, expect, test } from 'vitest';
import { email, NOW, site, ticket } from './testing/site.js';

const at = NOW.toISOString();
const done = [{ action: 'start' }, { action: 'complete', note: 'Added an extension', at }];
const notice = 'Our inspection on May 3 found mud in the street.\n\nA fine of $500 a day applies from May 20.';
const { ask, chat } = site({
  tickets: [
    ticket(1, 'Hydrant set too low', {
      dueDate: '2030-05-10',
      history: [...done, { action: 'reopen', note: 'Still low', at }],
    }),
    ticket(2, 'Shingles are loose', { assigneeId: 'roofer', history: done }),
    ticket(3, 'Receptacle is dead', { assigneeId: 'sparks', status: 'accepted' }),
    ticket(4, 'Asphalt is rutted'),
  ],
  emails: [
    email('plant', 'Paving', 'The asphalt plant is down, so paving moves to May 19.'),
    email('notice', 'Notice of violation', `${notice}\n\nRe-inspection is set for May 21.`, {
      sender: 'City Inspections <desk@city.example>',
    }),
    email('rock', 'Change order 4', 'Rock in the trench adds $18,450.', {
      sender: 'Marlstone Civil <office@marlstone.example>',
      daysAgo: 8,
    }),
    email('first', 'Schedule', 'Substantial completion is June 3.', { daysAgo: 30 }),
    email('later', 'RE: Schedule', 'Substantial completion moves to July 8.', { daysAgo: 20 }),
  ],
});

test.each([
  ['is the hydrant fixed yet?', '**Not yet.** [#1]'],
  ['are the shingles fixed', '**The contractor says so. Shingles: 1 ticket is open.**'],
  ['is #2 accepted', '**Not yet.** [#2]'],
  ['is 3 done', '**Yes.** [#3]'],
  ['who sent #4?', '**Site Inspector raised it on Apr 1.**'],
  ['is anything holding up paving?', '“The asphalt plant is down'],
  ['will we be ready to pave on the 19th?', '**Paving: 1 ticket is open.**'],
  ['when is the reinspection?', '“Re-inspection is set for May 21.”'],
  ['am I in trouble with the city?', '“A fine of $500'],
  ['what did Marlstone say last week?', '**1 email from or about Marlstone Civil'],
  ['when do we get the keys', '“Substantial completion moves to July 8.”'],
  ['are we gonna finish on time', '“Substantial completion moves to July 8.”'],
  ['im walking the site at 2 what should i look at', '**3 of 4 tickets are still open.**'],
  ['can we open on time', '“Substantial completion moves to July 8.”'],
  ['give me the top 3 problems', '**3 of 4 tickets are still open.**'],
  ['anything i need to sign', '**1 ticket is awaiting review.**'],
  ['thanks!', 'You are welcome.'],
])('"%s"', (question, lead) => expect(ask(question).text.slice(0, lead.length)).toBe(lead));

test('asked for a total, it gives the sums on file and adds none up', () => {
  const { text } = ask('how much have we spent?');
  expect(text).toMatch(/^\*\*I cannot give a total/);
  expect(text).toContain('$18,450');
});

test("a ticket's history ends on its latest step", () => {
  expect(ask('#1').text).toMatch(/reopened it on May 15\.$/);
});

test('of the work that got done, what was sent back comes last', () => {
  expect(ask('what got done today?').sourceTicketIds).toEqual(['t2', 't1']);
});

test('a member who holds tickets is their holder, whatever their role has become', () => {
  const people = [{ id: 'civil', displayName: 'Marlstone Civil', role: 'field' }];
  const { text } = site({ people, tickets: [ticket(1, 'Curb cracked')] }).ask('how many does Marlstone have open');
  expect(text).toMatch(/^\*\*1 ticket with Marlstone Civil is open/);
});

describe('figures', () => {
  test('say so when they overlap', () => {
    expect(ask('how are we doing').text).toContain('1 is reopened and 1 is awaiting review (these overlap).');
    expect(ask('what is open with Marlstone or Voltaway').text).toContain('(these overlap)');
  });

  test('do not repeat what a follow-up asked', () => {
    expect(chat('what has Marlstone got open', 'which of those are late').text).toMatch(
      /^\*\*1 of those is overdue\.\*\*\n/,
    );
  });
});
