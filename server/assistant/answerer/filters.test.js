import { describe, expect, test } from 'vitest';
import { site, ticket } from './testing/site.js';

const LATE = '2030-05-10';
const { ask, chat } = site({
  tickets: [
    ticket(1, 'Culvert crushed', { dueDate: LATE, priority: 'urgent' }),
    ticket(2, 'Swale holds water', { status: 'in_progress', dueDate: '2030-05-17' }),
    ticket(3, 'Flashing loose', { status: 'completed', dueDate: LATE, assigneeId: 'roofer' }),
    ticket(4, 'Ridge cap split', { status: 'reopened', dueDate: LATE, assigneeId: 'roofer' }),
    ticket(5, 'Breaker trips', { status: 'declined', priority: 'urgent', assigneeId: 'sparks' }),
    ticket(6, 'Conduit bent', { status: 'accepted', dueDate: LATE, priority: 'urgent', assigneeId: 'sparks' }),
    ticket(7, 'Headwall chipped', { status: 'cancelled', dueDate: LATE }),
    ticket(8, 'Riprap thin at outfall', { status: 'draft', dueDate: LATE }),
    ticket(9, 'Open trench at the gate', { priority: 'low', dueDate: '2030-05-22', receipt: { seenAt: null } }),
  ],
});
const numbers = (answer) => answer.cited.map((id) => Number(id.slice(1)));

describe('filters', () => {
  test.each([
    ['what is overdue', [1, 4]],
    ['anything past its due date?', [1, 4]],
    ['urgent and late', [1]],
    ['overdue but not urgent', [4]],
    ['DECLINED OR REOPENED', [4, 5]],
    ['have the subs turned anything down', [5]],
    ['urgent, and neither accepted nor cancelled', [1, 5]],
    ['which urgent tickets remain open', [1, 5]],
    ["what's done but not signed off", [3]],
    ['what did the subs turn down', [5]],
    ['what has nobody opened', [9]],
    ['cancelled tickets', [7]],
    ['any drafts?', [8]],
    ['overdue drainage tickets', [1]],
    ['what is Marlstone late on', [1]],
    ["what hasn't marlstone started", [1, 9]],
    ['voltway open items', [5]],
    ['what does the roofer still have open', [3, 4]],
    ['what is the oldest open ticket', [1]],
  ])('"%s"', (question, expected) => expect(numbers(ask(question))).toEqual(expected));

  test('a name or a status inside a trade phrase is neither', () => {
    expect(numbers(ask('is the ridge cap fixed'))).toEqual([4]);
    expect(numbers(ask('any open trenches?'))).toEqual([9]);
  });

  test('a firm named for a thing is the firm, where no ticket speaks of the thing', () => {
    const people = [{ id: 'civil', displayName: 'Greenway Paving', role: 'contractor' }];
    expect(site({ people, tickets: [ticket(1, 'Gate sags')] }).ask("Greenway's open items").cited).toEqual(['t1']);
  });

  test('contractors are compared', () => {
    expect(ask('who has the most open tickets').text).toMatch(
      /^\*\*Marlstone Civil has the most open tickets, with 3\./,
    );
  });
});

describe('counts', () => {
  test.each([
    ['how many are open', '6 tickets are open'],
    ['number of overdue tickets', '2 tickets are overdue'],
    ['how many does Voltaway have overdue', '0 tickets with Voltaway Electric are overdue'],
    ['how many tickets in total', '8 tickets in all'],
    ['how many are urgent, open or not', '3 tickets are urgent'],
    ['how many urgent tickets, both open and closed', '3 tickets are urgent'],
    ['count the urgent tickets including closed ones', '3 tickets are urgent'],
    ['how many are open (late or otherwise)', '6 tickets are open'],
    ['how many tickets, not counting cancelled', '7 tickets are not cancelled'],
  ])('"%s"', (question, lead) => expect(ask(question).text.startsWith(`**${lead}.**`)).toBe(true));

  test('the overview leaves out cancelled tickets and drafts, and says so of drafts', () => {
    const { text, cited } = ask('How is the project doing?');
    expect(text).toMatch(/^\*\*6 of 7 tickets are still open\.\*\* Of those, 2 are overdue, 1 is declined/);
    expect(text).toContain('Not counted: 1 draft');
    expect(cited).toEqual(['t1', 't3', 't4', 't5', 't9']);
  });

  test('what to deal with today is what needs attention', () => {
    expect(ask('What do I need to deal with today?').cited).toEqual(['t1', 't3', 't4', 't5', 't9']);
  });

  test('a list too long to spell out keeps its count', () => {
    const tickets = Array.from({ length: 700 }, (_, index) => ticket(index + 1, 'Swale silted', { dueDate: LATE }));
    const { text, cited } = site({ tickets }).ask('what is overdue');
    expect(text).toMatch(/^\*\*700 tickets are overdue/);
    expect(text).toContain(`and ${700 - cited.length} more`);
  });
});

describe('completed work is never called accepted', () => {
  test.each(['#3', 'is 3 accepted?', 'is the flashing done', 'roofing status', 'what is completed'])(
    '"%s"',
    (question) => {
      const line = ask(question)
        .text.split('\n')
        .find((text) => text.includes('[#3]'));
      expect(line).toContain('completed, awaiting review');
      expect(line).not.toContain('accepted');
    },
  );

  test('nor is it listed or counted as accepted', () => {
    expect(numbers(ask('what has been accepted'))).toEqual([6]);
    expect(ask('how many tickets are done').text).toContain('1 is accepted and 1 is still awaiting review');
  });
});

describe('follow-ups', () => {
  test('are answered in their own terms', () => {
    expect(chat('#9', 'has he seen it?').text).toMatch(/^\*\*Marlstone Civil has not seen it yet/);
    expect(chat('what is declined', 'are any of those late?').text).toBe('**None of those is overdue.**');
  });

  test.each([
    [['drainage status', 'which of those are late?'], [1]],
    [['what is open for Marlstone', 'which of them are overdue', 'are any of those urgent?'], [1]],
    [['what is Marlstone late on', 'what about Ridge Line?'], [4]],
    [['what is overdue', 'only the urgent ones'], [1]],
    [['what is overdue', 'tell me about the second one'], [4]],
    [['status of #5', 'why was it declined?'], [5]],
    [['what is Voltaway working on', 'which of those are late?', 'why was it declined?'], [5]],
    [['tell me about #9', 'has he seen it?'], [9]],
    [
      ['drainage status', 'what is overdue?'],
      [1, 4],
    ],
    [
      ['#5', 'what is overdue, and who has them?'],
      [1, 4],
    ],
    [['what is awaiting review', "show me everything that's declined"], [5]],
  ])('%j', (questions, expected) => expect(numbers(chat(...questions))).toEqual(expected));
});
