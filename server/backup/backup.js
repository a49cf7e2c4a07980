import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { TABLE_NAMES } from '../database/open.js';
import { sqliteFile } from '../database/sqlite.js';
import { withStorage } from './storage.js';
import { BackupError, FORMAT, writeArchive } from './archive.js';
import { inSnapshot, isHeld, migrationsOf, rowsOf } from './queries.js';

const ATTEMPTS = 3;

class DeletedMeanwhile extends BackupError {}

async function addRecords(db, add) {
  await add('manifest.json', JSON.stringify({ format: FORMAT, migrations: await migrationsOf(db) }));
  const added = { records: 0, keys: [] };
  for (const table of TABLE_NAMES) {
    for await (const batch of rowsOf(db, table)) {
      const rows = table === 'files' ? batch.filter(({ projectId }) => projectId) : batch;
      if (rows.length === 0) continue;
      if (table === 'files') added.keys.push(...rows.map(({ key }) => key));
      await add(`records/${table}/${added.records}.json`, JSON.stringify(rows));
      added.records += rows.length;
    }
  }
  return added;
}

/** Gives the keys that the store has lost. One lost photo must not prevent every later backup. */
async function addFiles({ db, store }, keys, add) {
  const lost = [];
  for (const key of keys) {
    const bytes = await store.get(key);
    if (bytes) await add(`files/${key}`, bytes);
    else if (await isHeld(db, key)) lost.push(key);
    else throw new DeletedMeanwhile('Plans or projects kept being deleted during the backup. Run it again.');
  }
  return lost;
}

async function writeBackup(storage, path, attemptsLeft = ATTEMPTS) {
  let summary;
  try {
    await writeArchive(path, async (add) => {
      const { records, keys } = await inSnapshot(storage, (db) => addRecords(db, add));
      const lost = await addFiles(storage, keys, add);
      summary = { records, files: keys.length - lost.length, lost };
    });
    return summary;
  } catch (error) {
    if (error instanceof DeletedMeanwhile && attemptsLeft > 1) return writeBackup(storage, path, attemptsLeft - 1);
    throw error;
  }
}

/** Writes the records and files of one moment to `path`, whole or not at all. Gives { records, files, lost }. */
export async function backUp(settings, path, { replace } = {}) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw new BackupError(
      `There is no Jobsite data in ${settings.dataDir}. Give DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  if (!replace && existsSync(path)) throw new BackupError(`${path} exists. Name another file, or add --replace.`);
  const partial = `${path}.${process.pid}.partial`;
  try {
    const summary = await withStorage(settings, (storage) => writeBackup(storage, partial));
    await rename(partial, path);
    return summary;
  } finally {
    await rm(partial, { force: true });
  }
}
