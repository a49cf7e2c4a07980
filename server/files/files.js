// The store and the database share no transaction. So a file is listed before it is stored, stored before a record
// names it, and removed before it is unlisted: wherever a crash falls, no record lacks its file and no file is forgotten.
import { newId } from '../database/ids.js';
import { HOUR, timeIn } from '../database/times.js';
import { refuse } from '../http/refusals.js';
import { abandonUploads, deleteFiles, insertFiles, looseKeys, setHolder } from './queries.js';

const REMOVED_AT_ONCE = 50;

export function createFiles(app, store) {
  /** Removes the files that nothing holds. What fails is tried again by the next sweep. */
  async function sweep() {
    try {
      for (let keys; (keys = await looseKeys(app.db, REMOVED_AT_ONCE)).length > 0;) {
        await Promise.all(keys.map(store.remove));
        await app.write({}, ({ db }) => deleteFiles(db, keys));
      }
    } catch (error) {
      app.log.error(error, 'Unused files could not be removed');
    }
  }

  async function abandon(keys) {
    await app.write({}, ({ db }) => abandonUploads(db, keys)).catch((error) => app.log.error(error));
    await sweep();
  }

  async function putAll(keys, contents) {
    const results = await Promise.allSettled(keys.map((key, index) => store.put(key, contents[index].bytes)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (!failure) return;
    // At once, because on a full disk the sweep's own writes need the room.
    await Promise.allSettled(keys.map(store.remove));
    throw failure.reason;
  }

  /**
   * Stores `named`, such as { imageKey: { bytes, extension } }, and calls `save(hold)`. Inside a write to a project,
   * `hold(tx)` makes the files that project's and gives { imageKey: 'its key' }. Unless that commits, they are removed.
   */
  async function add(named, save) {
    const contents = Object.values(named);
    const keys = contents.map(({ extension }) => `${newId()}.${extension}`);
    let held = false;
    await app.write({}, ({ db }) => insertFiles(db, keys, timeIn(HOUR)));
    try {
      await putAll(keys, contents);
      return await save(async (tx) => {
        await setHolder(tx.db, keys, tx.project.id);
        tx.afterCommit(() => (held = true));
        return Object.fromEntries(Object.keys(named).map((name, index) => [name, keys[index]]));
      });
    } finally {
      if (!held) await abandon(keys);
    }
  }

  async function release(tx, keys) {
    await setHolder(tx.db, keys, null);
    tx.afterCommit(sweep);
  }

  async function read(key) {
    const bytes = await store.get(key);
    if (bytes) return bytes;
    app.log.warn(`The file store has no ${key}`);
    throw refuse.notFound('image');
  }

  return { add, release, read, sweep, abandon };
}
