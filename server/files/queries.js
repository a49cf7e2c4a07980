import { timeNow } from '../database/times.js';

const NO_LONGER = new Date(0).toISOString();

export const insertFiles = (db, keys, heldUntil) =>
  db
    .insertInto('files')
    .values(keys.map((key) => ({ key, heldUntil })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** With a null `projectId`, the files are let go. */
export const setHolder = (db, keys, projectId) =>
  db.updateTable('files').set({ projectId, heldUntil: NO_LONGER }).where('key', 'in', keys).execute();

/** Gives up on unfinished uploads: those of `keys`, or all. */
export const abandonUploads = (db, keys) =>
  db
    .updateTable('files')
    .set({ heldUntil: NO_LONGER })
    .where('projectId', 'is', null)
    .$if(Boolean(keys), (query) => query.where('key', 'in', keys))
    .execute();

export async function looseKeys(db, limit) {
  const loose = db.selectFrom('files').select('key').where('projectId', 'is', null).where('heldUntil', '<', timeNow());
  return (await loose.limit(limit).execute()).map(({ key }) => key);
}

export const deleteFiles = (db, keys) => db.deleteFrom('files').where('key', 'in', keys).execute();
