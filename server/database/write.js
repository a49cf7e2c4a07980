import { refuse } from '../http/refusals.js';
import { admit } from '../members/access.js';
import { lockProject, saveCounters } from '../projects/queries.js';
import { createGroupCommit } from './group-commit.js';
import { runOnce } from './idempotency.js';
import { timeNow } from './times.js';

/** Checks access again under the project's lock, so that no write slips in behind a removal or an archiving. */
async function workInProject(tx, { userId, may, evenIfArchived }, work) {
  if (!tx.project) throw refuse.notFound('project');
  if (userId) tx.member = await admit(tx.db, { projectId: tx.project.id, userId, may });
  if (tx.project.archived && !evenIfArchived) throw refuse.archived();
  tx.nextSeq = () => ++tx.project.seq;
  const answer = await work(tx);
  await saveCounters(tx.db, tx.project);
  return answer;
}

/**
 * Gives `write(options, work)`, the one way to change the database. `work(tx)` runs atomically and must await nothing
 * but `tx.db`. What it hands to `tx.afterCommit` is called with `app` once the change is on disk, and never otherwise.
 *
 * With `projectId`, that project's writes run one at a time on all servers, so its feed positions commit in order.
 * With `key`, a repeat gets the first answer and `work` does not run.
 */
export function createWriter(app) {
  const commit = createGroupCommit(app.db);

  const runEffect = async (effect) => {
    try {
      await effect(app);
    } catch (error) {
      app.log.error(error, 'A step after a commit failed');
    }
  };

  return async function write(options, work) {
    const { projectId, key } = options;
    const effects = [];
    const afterCommit = (effect, { first } = {}) => (first ? effects.unshift(effect) : effects.push(effect));
    // SQLite has one writer. On PostgreSQL, a group that held several locks could deadlock with another server's.
    const lane = app.pool ? (projectId ?? Symbol()) : 'sqlite';

    const answer = await commit(lane, async (db) => {
      const tx = { db, key, now: options.now ?? timeNow(), afterCommit };
      if (projectId) tx.project = await lockProject(db, { projectId });
      const run = () => (projectId ? workInProject(tx, options, work) : work(tx));
      return key ? runOnce(db, options, run) : run();
    });

    for (const effect of effects) await runEffect(effect);
    return answer ?? {};
  };
}
