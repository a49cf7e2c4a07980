// The part of expo-sqlite's API that the app uses, on real SQLite.
import Database from 'better-sqlite3';

/** Tests set `pathOf` to keep databases on disk, and find the open ones in `opened`. */
export const databases = { pathOf: () => ':memory:', opened: new Map() };

export async function openDatabaseAsync(name) {
  const db = new Database(databases.pathOf(name));
  databases.opened.set(name, db);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, ...params) => db.prepare(sql).run(...params),
    getFirstAsync: async (sql, ...params) => db.prepare(sql).get(...params) ?? null,
    getAllAsync: async (sql, ...params) => db.prepare(sql).all(...params),
    async withTransactionAsync(task) {
      try {
        db.exec('BEGIN');
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
