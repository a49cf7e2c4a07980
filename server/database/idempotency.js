import { prepared, preparedRow, slotsFor } from './prepared.js';
import { DAY, timeIn } from './times.js';

const KEPT_FOR = 90 * DAY;

const selectAnswer = preparedRow((db, $) => db.selectFrom('idempotencyKeys').select('answer').where('key', '=', $.key));

const insertKey = preparedRow((db, $) =>
  db
    .insertInto('idempotencyKeys')
    .values(slotsFor($, ['key', 'projectId', 'expiresAt']))
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

const updateAnswer = prepared((db, $) =>
  db.updateTable('idempotencyKeys').set({ answer: $.answer }).where('key', '=', $.key),
);

/** What the first success with this key answered, or undefined. */
export async function findAnswer(db, key) {
  const row = await selectAnswer(db, { key });
  return row && JSON.parse(row.answer);
}

/** Runs `work` unless the key has been used. Claiming it first makes a twin on another server wait for this one. */
export async function runOnce(db, { key, projectId }, work) {
  if (!(await insertKey(db, { key, projectId, expiresAt: timeIn(KEPT_FOR) }))) return findAnswer(db, key);
  const answer = await work();
  await updateAnswer(db, { key, answer: JSON.stringify(answer ?? {}) });
  return answer;
}

export const forgetAnswers = (db, projectId, { except = '' }) =>
  db.deleteFrom('idempotencyKeys').where('projectId', '=', projectId).where('key', '!=', except).execute();
