import { FEED_ERA } from '../../domain/feed.js';

// Few enough for the longest records, and for one statement's parameters on either database.
const ROWS_AT_ONCE = 500;

export async function migrationsOf(db) {
  const rows = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

/** Runs `read(db)` on the database as it is at one moment, while others go on writing. */
export function inSnapshot({ db, pool }, read) {
  const transaction = db.transaction();
  return (pool ? transaction.setIsolationLevel('repeatable read') : transaction).execute(read);
}

/** Yields a table's rows in batches. Every table's first column is its key. */
export async function* rowsOf(db, table) {
  const all = db.selectFrom(table).selectAll();
  const [key] = Object.keys((await all.limit(1).executeTakeFirst()) ?? {});
  if (!key) return;
  const batches = all.orderBy(key).limit(ROWS_AT_ONCE);
  let rows = await batches.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await batches.where(key, '>', rows.at(-1)[key]).execute();
  }
}

export const isHeld = async (db, key) =>
  Boolean((await db.selectFrom('files').select('projectId').where('key', '=', key).executeTakeFirst())?.projectId);

export const clearTable = (db, table) => db.deleteFrom(table).execute();

export const insertRows = (db, table, rows) => db.insertInto(table).values(rows).execute();

export const furthestFeedPosition = async (db) =>
  (await db.selectFrom('projects').select(db.fn.max('seq').as('seq')).executeTakeFirst()).seq ?? 0;

/** Moves every project's feed on to the era after that of `position`. */
export const startFeedEraAfter = (db, position) =>
  db
    .updateTable('projects')
    .set({ seq: position - (position % FEED_ERA) + FEED_ERA })
    .execute();
