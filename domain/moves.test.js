import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ACTIONS, alertFor, availableMoves, isProof, missingInput, moveChanges } from './moves.js';

const creator = { userId: 'creator', role: 'field' };
const manager = { userId: 'manager', role: 'manager' };
const assignee = { userId: 'assignee', role: 'contractor' };
const bystanders = [
  { userId: 'other', role: 'field' },
  { userId: 'other', role: 'contractor' },
];

const draft = { status: 'draft', creatorId: 'creator', assigneeId: 'assignee', version: 1, round: 1, sentAt: null };

describe('who may move a ticket', () => {
  test.each([
    ['draft', [], ['send', 'cancel']],
    ['sent', ['start', 'decline'], ['cancel']],
    ['in_progress', ['complete', 'decline'], ['cancel']],
    ['completed', [], ['accept', 'reopen', 'cancel']],
    ['reopened', ['start'], ['cancel']],
    ['declined', [], ['reassign', 'cancel']],
    ['accepted', [], []],
    ['cancelled', [], []],
  ])('%s', (status, assigneeMoves, assignorMoves) => {
    const ticket = { ...draft, status };
    expect(availableMoves(ticket, assignee)).toEqual(assigneeMoves);
    expect(availableMoves(ticket, creator)).toEqual(assignorMoves);
    expect(availableMoves(ticket, manager)).toEqual(assignorMoves);
    for (const bystander of bystanders) expect(availableMoves(ticket, bystander)).toEqual([]);
  });

  test('work whose assignee was removed can be reassigned only while it is open', () => {
    const orphan = (status) => availableMoves({ ...draft, status, assigneeRemoved: true }, creator);
    expect(orphan('in_progress')).toContain('reassign');
    expect(orphan('accepted')).toEqual([]);
  });
});

test.each([
  ['reassign', false],
  ['cancel', false],
  ['accept', false],
  ['reopen', true],
])('after %s, whether the ticket still reads "Assignee removed" is %s', (action, assigneeRemoved) => {
  const ticket = { ...draft, status: 'completed', assigneeRemoved: true };
  expect({ ...ticket, ...moveChanges(ticket, action, { at: 'now' }) }).toMatchObject({ assigneeRemoved });
});

test('a blank reason is no reason', () => {
  expect(missingInput('reopen', { note: ' \n' })).toMatchObject({ field: 'note' });
  expect(missingInput('reopen', { note: 'Still ponding' })).toBeNull();
});

test('cancelling alerts the assignee only if the ticket was sent', () => {
  expect(alertFor(draft, 'cancel')).toBeNull();
  expect(alertFor({ ...draft, status: 'sent' }, 'cancel')).toEqual({ kind: 'cancelled', to: 'assignee' });
});

test('along any path, each move raises the version, and old photos stop being proof after a reopen or reassign', () => {
  const paths = fc.array(fc.constantFrom(...ACTIONS.filter((action) => action !== 'cancel')), { minLength: 60 });
  fc.assert(
    fc.property(paths, (actions) => {
      let ticket = draft;
      for (const action of actions) {
        if (![creator, assignee].some((member) => availableMoves(ticket, member).includes(action))) continue;
        const photo = { kind: 'completion', round: ticket.round };
        const moved = { ...ticket, ...moveChanges(ticket, action, { at: 'now' }) };
        expect(moved.version).toBe(ticket.version + 1);
        expect(isProof(photo, moved)).toBe(action !== 'reopen' && action !== 'reassign');
        expect(Boolean(moved.completedAt)).toBe(moved.status === 'completed' || moved.status === 'accepted');
        ticket = moved;
      }
    }),
    { seed: 1 },
  );
});
