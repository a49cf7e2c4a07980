import { Kysely, Migrator } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';

const MIGRATIONS = { '001-first-release': firstRelease };

export const { TABLE_NAMES } = firstRelease;

/** The migrated database, as { db, pool }. Only PostgreSQL has a `pool`. `db.destroy()` closes either. */
export async function openDatabase(settings) {
  const { connect } = await (settings.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  const { dialect, pool } = connect(settings);
  const db = new Kysely({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
