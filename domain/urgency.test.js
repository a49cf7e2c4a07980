import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byUrgency } from './priorities.js';
import { isOverdue, STATUSES } from './statuses.js';

test('tickets sort by priority, then due date, with undated ones last', () => {
  const sorted = [
    { priority: 'urgent', dueDate: '2030-01-01' },
    { priority: 'urgent', dueDate: null },
    { priority: 'normal', dueDate: '2020-02-10' },
    { priority: 'normal', dueDate: '2020-11-02' },
    { priority: 'normal', dueDate: null },
    { priority: 'low', dueDate: '2019-01-01' },
  ];
  const shuffled = fc.shuffledSubarray(sorted, { minLength: sorted.length });
  fc.assert(
    fc.property(shuffled, (tickets) => void expect(tickets.sort(byUrgency)).toEqual(sorted)),
    { seed: 1 },
  );
});

test('only unfinished work with a due date before today is overdue', () => {
  const overdue = (dueDate) => STATUSES.filter((status) => isOverdue({ status, dueDate }, '2027-03-01'));
  expect(overdue('2027-02-28')).toEqual(['sent', 'in_progress', 'reopened', 'declined']);
  expect(overdue('2027-03-01')).toEqual([]);
  expect(overdue(null)).toEqual([]);
});
