import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { IN_MEMORY } from '../settings.js';

const KEPT_STATEMENTS = 500;

// A checkpoint runs inside the commit that fills the log, ahead of its alert. The default, 1,000, delays 1 send in 50.
const LOG_PAGES = 10_000;

export const sqliteFile = (dataDir) => join(dataDir, 'jobsite.sqlite');

/** Kysely prepares a statement each time it runs one, which takes longer than running it. */
class StatementKeepingDatabase extends Database {
  #statements = new Map();

  prepare(sql) {
    if (this.#statements.size > KEPT_STATEMENTS) this.#statements.clear();
    if (!this.#statements.has(sql)) this.#statements.set(sql, super.prepare(sql));
    return this.#statements.get(sql);
  }
}

export function connect({ dataDir }) {
  if (dataDir !== IN_MEMORY) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new StatementKeepingDatabase(dataDir === IN_MEMORY ? IN_MEMORY : sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose the last commits to a power cut.
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  database.pragma('foreign_keys = ON');
  // Savepoints would otherwise spill their journal to a temporary file.
  database.pragma('temp_store = MEMORY');
  return { dialect: new SqliteDialect({ database }) };
}
