import { Kysely, Migrator, sql } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';

const MIGRATIONS = { '001-first-release': firstRelease };

// Each database's code for a lock that another process holds.
const LOCKED = ['SQLITE_BUSY', '55P03'];

export const { TABLE_NAMES } = firstRelease;

/** Every open connection to the file holds a shared lock on it. The first write in this mode takes the whole, and keeps it. */
async function lockSqliteFile(db) {
  for (const statement of ['pragma locking_mode = exclusive', 'begin exclusive', 'commit']) {
    await sql.raw(statement).execute(db);
  }
}

function inUse(cause, alone) {
  const message = alone
    ? 'A Jobsite server, backup or restore is running on this data. Stop it, then try again. Nothing was changed.'
    : 'A restore or another program has locked this data. Try again when it has finished.';
  return new Error(message, { cause });
}

/**
 * The migrated database, as { db, pool }. Only PostgreSQL has a `pool`. `db.destroy()` closes either.
 * `alone` fails if another process has it open, and keeps others out. The locks are the database's, and end with the process.
 */
export async function openDatabase(settings, { alone } = {}) {
  const { connect } = await (settings.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  let db;
  try {
    const { dialect, pool } = connect(settings, { alone });
    db = new Kysely({ dialect });
    if (alone && !pool) await lockSqliteFile(db);
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
    if (error) throw error;
    return { db, pool };
  } catch (error) {
    await db?.destroy();
    throw LOCKED.includes(error.code) ? inUse(error, alone) : error;
  }
}
