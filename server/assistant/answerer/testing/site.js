// Builds an answerer from short descriptions of tickets and emails.
import { MOVES } from '../../../../domain/moves.js';
import { createAnswerer } from '../index.js';

/** A Wednesday. */
export const NOW = new Date('2030-05-15T15:00:00Z');

const PEOPLE = [
  { id: 'manager', displayName: 'Project Manager', role: 'manager' },
  { id: 'field', displayName: 'Site Inspector', role: 'field' },
  { id: 'civil', displayName: 'Marlstone Civil', role: 'contractor' },
  { id: 'roofer', displayName: 'Ridge Line Roofing', role: 'contractor' },
  { id: 'sparks', displayName: 'Voltaway Electric', role: 'contractor' },
];

const START = { action: 'start' };
const COMPLETE = { action: 'complete' };
const PATHS = {
  draft: [],
  sent: [],
  in_progress: [START],
  completed: [START, COMPLETE],
  accepted: [START, COMPLETE, { action: 'accept' }],
  reopened: [START, COMPLETE, { action: 'reopen', note: 'Not right yet' }],
  declined: [{ action: 'decline', note: 'Not ours' }],
  cancelled: [{ action: 'cancel' }],
};

/** Give a `status`, or a `history` of { action, note, by, at, assignee }, where an action may be 'comment'. */
export function ticket(number, title, { status = 'sent', history = PATHS[status], ...fields } = {}) {
  const createdAt = '2030-04-01T12:00:00Z';
  const sentAt = status === 'draft' ? null : createdAt;
  const made = {
    ...{ id: `t${number}`, number, title, description: '', priority: 'normal', dueDate: null, createdAt, sentAt },
    ...{ creatorId: 'field', assigneeId: 'civil', receipt: { seenAt: createdAt }, events: [], comments: [] },
    ...{ status: 'draft', ...fields },
  };
  [...(sentAt ? [{ action: 'send', at: sentAt }] : []), ...history].forEach((step, index) => {
    const { action, note = null, at = new Date(Date.parse(createdAt) + index * 60_000).toISOString() } = step;
    const by = step.by ?? (MOVES[action]?.actor === 'assignor' ? made.creatorId : made.assigneeId);
    if (action === 'comment') return made.comments.push({ text: note, authorId: by, at });
    Object.assign(made, { status: MOVES[action].to, assigneeId: step.assignee ?? made.assigneeId });
    made.events.push({ action, note, at, actorId: by, assigneeId: made.assigneeId });
  });
  return made;
}

export const email = (id, subject, body, { daysAgo = 3, sender = 'Town Hall <works@town.example>' } = {}) => ({
  ...{ id, subject, body, sender },
  sentAt: new Date(NOW - daysAgo * 86_400_000).toISOString(),
});

/** `ask` gives an answer with `cited`, its sources' ids in order. `chat` asks in turn, and gives the last answer. */
export function site({ tickets = [], emails = [], people = PEOPLE, name, weigh }) {
  const answerer = createAnswerer({ weigh });
  answerer.update({ tickets, emails, people, name });
  function ask(question, options) {
    const answer = answerer.answer(question, { now: NOW, timeZone: 'UTC', ...options });
    return { ...answer, cited: [...answer.sourceTicketIds, ...answer.sourceEmailIds].sort() };
  }
  const stored = (answer) => answer && JSON.parse(JSON.stringify(answer.memo));
  const chat = (...questions) => questions.reduce((last, question) => ask(question, { previous: stored(last) }), null);
  return { answerer, ask, chat };
}
