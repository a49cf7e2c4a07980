import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

const LARGEST_GROUP = 64;

const [SAVEPOINT, UNDO, RELEASE] = ['savepoint', 'rollback to savepoint', 'release savepoint'].map((command) =>
  CompiledQuery.raw(`${command} one_write`),
);

/** Runs one job so that its failure undoes it alone. Gives the function that settles it. */
async function runApart(trx, job) {
  await trx.executeQuery(SAVEPOINT);
  let settle;
  try {
    const result = await job.work(trx);
    settle = () => job.resolve(result);
  } catch (error) {
    // A full disk or a lost connection takes the whole transaction with it.
    await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
    settle = () => job.reject(error);
  }
  await trx.executeQuery(RELEASE);
  return settle;
}

/** Lets requests that have already arrived join the group. It never waits for one that has not. */
async function gather(waiting) {
  let before;
  do {
    before = waiting.length;
    await setImmediate();
  } while (waiting.length > before && waiting.length < LARGEST_GROUP);
}

async function commitGroup(db, jobs) {
  const transaction = db.transaction();
  try {
    if (jobs.length === 1) return jobs[0].resolve(await transaction.execute(jobs[0].work));
    const settlers = [];
    await transaction.execute(async (trx) => {
      for (const job of jobs) settlers.push(await runApart(trx, job));
    });
    for (const settle of settlers) settle();
  } catch (error) {
    for (const job of jobs) job.reject(error);
  }
}

/**
 * Gives `commit(lane, work)`, which runs `work(trx)` atomically and settles only once that is on disk.
 * Jobs that wait in the same lane run in order and share one transaction, and so one wait for the disk.
 */
export function createGroupCommit(db) {
  const lanes = new Map();

  async function drain(lane, waiting) {
    while (waiting.length > 0) {
      await gather(waiting);
      await commitGroup(db, waiting.splice(0, LARGEST_GROUP));
    }
    lanes.delete(lane);
  }

  return (lane, work) =>
    new Promise((resolve, reject) => {
      const job = { work, resolve, reject };
      if (lanes.has(lane)) return lanes.get(lane).push(job);
      lanes.set(lane, [job]);
      drain(lane, lanes.get(lane));
    });
}
