import { openDatabase } from '../database/open.js';
import { openStore } from '../files/open-store.js';
import { IN_MEMORY, SettingsError } from '../settings.js';

/** Runs `use({ db, pool, store })` with no server. `options` are openDatabase's. */
export async function withStorage(settings, use, options) {
  if (settings.dataDir === IN_MEMORY && !(settings.databaseUrl && settings.s3)) {
    throw new SettingsError(`DATA_DIR=${IN_MEMORY} keeps nothing to back up or restore into.`);
  }
  const database = await openDatabase(settings, options);
  try {
    return await use({ ...database, store: await openStore(settings) });
  } finally {
    await database.db.destroy();
  }
}
