import pLimit from 'p-limit';
import { senderLine } from '../../domain/email-text.js';
import { MINUTE } from '../database/times.js';
import { emailIdsDeletedSince, emailsAddedSince } from '../emails/queries.js';
import { peopleOf } from '../members/queries.js';
import { feedPosition } from '../projects/queries.js';
import { createThread } from '../threads.js';
import { changedTickets } from '../tickets/history.js';
import { IDLE_MS, PROJECTS_AT_ONCE } from './limits.js';
import { projectName } from './queries.js';

const EMAILS_AT_ONCE = 50;

const forAnswerer = (email) => ({ ...email, sender: senderLine(email), sentAt: email.sentAt ?? email.importedAt });

/** What changed after the feed position `seq`, in batches small enough to read without stalling the event loop. */
async function* changesSince(db, projectId, seq) {
  for await (const tickets of changedTickets(db, projectId, seq)) yield { tickets };

  let emails = await emailsAddedSince(db, projectId, seq, EMAILS_AT_ONCE);
  while (emails.length > 0) {
    yield { emails: emails.map(forAnswerer) };
    emails = await emailsAddedSince(db, projectId, emails.at(-1).seq, EMAILS_AT_ONCE);
  }

  const removedEmailIds = await emailIdsDeletedSince(db, projectId, seq);
  if (removedEmailIds.length > 0) yield { removedEmailIds };
}

/** The built-in answerers. Each catches up from the change feed before it answers, so any server gives the same answer. */
export function createAnswerers(db) {
  const thread = createThread(new URL('worker.js', import.meta.url), {
    idleMs: IDLE_MS,
    timeoutMs: MINUTE,
    heapMb: 4096,
  });
  const turns = new Map();
  const whenThereIsRoom = pLimit(PROJECTS_AT_ONCE);

  async function catchUpAndAnswer(projectId, request) {
    const { copy, position: reached } = await thread.run('open', { projectId });
    // Read before the changes: one that commits meanwhile is then read twice, and never missed.
    const position = await feedPosition(db, projectId);
    if (position > reached) {
      for await (const changes of changesSince(db, projectId, reached)) {
        await thread.run('update', { projectId, copy, changes });
      }
    }
    const people = await peopleOf(db, projectId);
    const name = await projectName(db, projectId);
    const found = await thread.run('answer', { projectId, copy, position, people, name, ...request });
    return { position, people, ...found };
  }

  /** One question at a time for a project, so that two catch-ups cannot put an older copy over a newer. */
  function answer(projectId, request) {
    const run = () => whenThereIsRoom(catchUpAndAnswer, projectId, request);
    const turn = (turns.get(projectId) ?? Promise.resolve()).then(run, run);
    turns.set(projectId, turn);
    return turn.finally(() => turns.get(projectId) === turn && turns.delete(projectId));
  }

  async function forget(projectId) {
    if (await thread.isRunning()) await thread.run('forget', { projectId });
  }

  return { answer, forget, close: thread.close };
}
