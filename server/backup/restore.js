import { TABLE_NAMES } from '../database/open.js';
import { DAY, timeIn } from '../database/times.js';
import { deleteFiles, insertFiles } from '../files/queries.js';
import { hasUsers } from '../sign-in/user-queries.js';
import { BackupError, FORMAT, readArchive } from './archive.js';
import { clearTable, furthestFeedPosition, insertRows, migrationsOf, startFeedEraAfter } from './queries.js';
import { withStorage } from './storage.js';

const FILE_KEY = /^[\da-f-]{36}\.\w+$/;
const FILES_AT_ONCE = 16;

/** Reads the whole backup and changes nothing. Gives its manifest. */
async function verify(path) {
  const notOurs = () => new BackupError(`${path} was not made by \`jobsite backup\`. Nothing was changed.`);
  let manifest;
  for await (const { folder, name, bytes } of readArchive(path)) {
    const isKnown = { 'manifest.json': true, records: TABLE_NAMES.includes(name), files: FILE_KEY.test(name) }[folder];
    if (isKnown !== true) throw notOurs();
    if (folder === 'manifest.json') manifest = bytes;
  }
  if (!manifest?.includes(FORMAT)) throw notOurs();
  return JSON.parse(manifest);
}

/** Together, so that they share their waits for the disk. None is still being written when a failure is thrown. */
async function putFiles(store, files) {
  async function put({ name, bytes }) {
    // A key's bytes never change, so a file that is there whole is left alone.
    if (!(await store.get(name))?.equals(bytes)) await store.put(name, bytes);
  }
  const failure = (await Promise.allSettled(files.map(put))).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** Files go in as an upload's do, so that a restore which stops half way leaves none for good. */
async function restoreFiles({ db, store }, path) {
  const waiting = [];
  let count = 0;
  for await (const { folder, name, bytes } of readArchive(path)) {
    if (folder === 'records' && name === 'files')
      await insertFiles(
        db,
        JSON.parse(bytes).map(({ key }) => key),
        timeIn(DAY),
      );
    if (folder !== 'files') continue;
    count += 1;
    if (waiting.push({ name, bytes }) === FILES_AT_ONCE) await putFiles(store, waiting.splice(0));
  }
  await putFiles(store, waiting);
  return count;
}

async function restoreRecords(db, path) {
  // An earlier restore of this backup has used the era that follows the backup's own.
  const reached = await furthestFeedPosition(db);
  // Files that only the old records named stay listed, and the server's next sweep removes them.
  for (const table of TABLE_NAMES.toReversed()) if (table !== 'files') await clearTable(db, table);
  let count = 0;
  for await (const { folder, name, bytes } of readArchive(path)) {
    if (folder === 'files') break;
    if (folder !== 'records') continue;
    const rows = JSON.parse(bytes);
    if (name === 'files')
      await deleteFiles(
        db,
        rows.map(({ key }) => key),
      );
    await insertRows(db, name, rows);
    count += rows.length;
  }
  await startFeedEraAfter(db, Math.max(reached, await furthestFeedPosition(db)));
  return count;
}

/** Puts a backup's records and files in place. The records change all at once or not at all. Gives their counts. */
export async function restore(settings, path, { replace } = {}) {
  const { migrations } = await verify(path);
  async function putInPlace(storage) {
    const { db } = storage;
    if (String(migrations) !== String(await migrationsOf(db))) {
      throw new BackupError(`${path} was made by another release of Jobsite. Restore it with that release.`);
    }
    if (!replace && (await hasUsers(db))) {
      const where = settings.databaseUrl ? 'The database of DATABASE_URL' : settings.dataDir;
      throw new BackupError(`${where} already holds data. To overwrite it, add --replace.`);
    }
    const files = await restoreFiles(storage, path);
    return { files, records: await db.transaction().execute((trx) => restoreRecords(trx, path)) };
  }
  // A running server would go on answering writes that the restore then erases.
  return withStorage(settings, putInPlace, { alone: true });
}
