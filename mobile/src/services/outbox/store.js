import { openDatabaseAsync } from 'expo-sqlite';
import { checkFormat, FORMAT } from './format';

/** One database a person. The outbox makes one update at a time. */
export async function openStore(userId) {
  const db = await openDatabaseAsync(`outbox-${userId}.db`);
  checkFormat((await db.getFirstAsync('PRAGMA user_version')).user_version);
  await db.execAsync(`
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS items (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, item TEXT NOT NULL);
    PRAGMA user_version = ${FORMAT};
  `);
  let items = (await db.getAllAsync('SELECT item FROM items ORDER BY position')).map((row) => JSON.parse(row.item));

  async function write(changed, removed) {
    for (const { id } of removed) await db.runAsync('DELETE FROM items WHERE id = ?', id);
    for (const item of changed) {
      await db.runAsync(
        'INSERT INTO items (id, item) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET item = excluded.item',
        item.id,
        JSON.stringify(item),
      );
    }
  }

  return {
    async update(change) {
      const next = change(items);
      const [stored, nextIds] = [new Set(items), new Set(next.map((item) => item.id))];
      const changed = next.filter((item) => !stored.has(item));
      const removed = items.filter((item) => !nextIds.has(item.id));
      if (changed.length + removed.length > 0) await db.withTransactionAsync(() => write(changed, removed));
      items = next;
      return items;
    },
    // Nothing else on a phone writes to this database.
    watch: () => () => {},
  };
}
