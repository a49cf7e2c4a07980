import { expect, it } from 'vitest';
import { canSendToSomeoneElse, nextMove } from './ticket-steps.js';

const creator = { userId: 'creator', role: 'field' };
const manager = { userId: 'manager', role: 'manager' };
const assignee = { userId: 'assignee', role: 'contractor' };
const bystander = { userId: 'bystander', role: 'field' };

it.each([
  // status, assignee removed, the assignor's next move, the assignee's, can be sent to someone else
  ['draft', false, 'send', null, false],
  ['sent', false, null, 'start', true],
  ['in_progress', false, null, 'complete', true],
  ['completed', false, 'accept', null, false],
  ['reopened', false, null, 'start', true],
  ['declined', false, 'reassign', null, false],
  ['accepted', false, null, null, false],
  ['cancelled', false, null, null, false],
  ['in_progress', true, 'reassign', 'complete', false],
  ['completed', true, 'accept', null, false],
])(
  'the steps of a ticket that is %s (assignee removed: %s)',
  (status, assigneeRemoved, assignors, theirs, elsewhere) => {
    const ticket = { status, assigneeRemoved, creatorId: 'creator', assigneeId: 'assignee' };
    const people = [creator, manager, assignee, bystander];
    expect(people.map((member) => nextMove(ticket, member))).toEqual([assignors, assignors, theirs, null]);
    expect(people.map((member) => canSendToSomeoneElse(ticket, member))).toEqual([elsewhere, elsewhere, false, false]);
  },
);
