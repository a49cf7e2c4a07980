import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { IN_MEMORY } from '../settings.js';

const KEPT_STATEMENTS = 500;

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
  database.pragma('foreign_keys = ON');
  // Savepoints would otherwise spill their journal to a temporary file.
  database.pragma('temp_store = MEMORY');
  return { dialect: new SqliteDialect({ database }) };
}
