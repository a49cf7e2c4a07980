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
export function createAnswerers({ db, log }) {
  const thread = createThread(new URL('worker.js', import.meta.url), {
    idleMs: IDLE_MS,
    timeoutMs: MINUTE,
    heapMb: 4096,
  });
  const turns = new Map();
  const whenThereIsRoom = pLimit(PROJECTS_AT_ONCE);
  const closing = new AbortController();

  async function catchUp(projectId) {
    closing.signal.throwIfAborted();
    const { copy, position: reached } = await thread.run('open', { projectId });
    // Read before the changes: one that commits meanwhile is then read twice, and never missed.
    const position = await feedPosition(db, projectId);
    if (position > reached) {
      // Each batch is read while the thread indexes the one before.
      let indexing;
      for await (const changes of changesSince(db, projectId, reached)) {
        await indexing;
        closing.signal.throwIfAborted();
        indexing = thread.run('update', { projectId, copy, changes });
      }
      await indexing;
    }
    return { projectId, copy, position, people: await peopleOf(db, projectId), name: await projectName(db, projectId) };
  }

  /** One turn at a time for a project, so that two catch-ups cannot put an older copy over a newer. */
  function takeTurn(projectId, work) {
    const run = () => whenThereIsRoom(async () => work(await catchUp(projectId)));
    const turn = (turns.get(projectId) ?? Promise.resolve()).then(run, run);
    turns.set(projectId, turn);
    return turn.finally(() => turns.get(projectId) === turn && turns.delete(projectId));
  }

  const answer = (projectId, request) =>
    takeTurn(projectId, async (state) => {
      const found = await thread.run('answer', { ...state, ...request });
      return { position: state.position, people: state.people, ...found };
    });

  /** Catches up ahead of a question, in the background. If that fails, the question tries again. */
  function prepare(projectId) {
    if (turns.has(projectId)) return;
    takeTurn(projectId, (state) => thread.run('settle', state)).catch((error) => {
      if (!closing.signal.aborted) log.error(error);
    });
  }

  async function forget(projectId) {
    if (await thread.isRunning()) await thread.run('forget', { projectId });
  }

  async function close() {
    closing.abort();
    await Promise.allSettled(turns.values());
    await thread.close();
  }

  return { answer, prepare, forget, close };
}
