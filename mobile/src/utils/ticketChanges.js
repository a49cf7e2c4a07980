import { distanceBetween } from '@domain/geometry';
import { PRIORITY_LABELS } from '@domain/priorities';
import { STATUS_LABELS } from '@domain/statuses';
import { formatDay } from './dates';
import { formatDistance } from './distances';

/** How a ticket differs from an earlier copy, one sentence a field. */
export function describeChanges(before, after, nameOf) {
  const sentences = {
    round: () => 'It went back for more work.',
    status: (status) => `It is now ${STATUS_LABELS[status].toLowerCase()}.`,
    assigneeId: (id) => (id ? `The contractor is now ${nameOf(id)}.` : 'It has no contractor now.'),
    title: (title) => `The title is now “${title}”.`,
    description: (text) => (text ? `The description is now “${text}”.` : 'The description was removed.'),
    priority: (priority) => `The priority is now ${PRIORITY_LABELS[priority].toLowerCase()}.`,
    dueDate: (day) => (day ? `It is now due ${formatDay(day)}.` : 'It has no due date now.'),
  };
  const moved = distanceBetween(before, after);
  return Object.keys(sentences)
    .filter((field) => (before[field] || null) !== (after[field] || null))
    .map((field) => sentences[field](after[field]))
    .concat(moved > 0 ? `The pin moved ${formatDistance(moved)}.` : []);
}
