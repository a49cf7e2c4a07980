import { TABLE_NAMES } from '../database/open.js';

/** Every row of every table, to compare before and after, or to search. */
export async function allRecords({ app }, { except = [] } = {}) {
  const records = {};
  for (const table of TABLE_NAMES.filter((name) => !except.includes(name))) {
    records[table] = (await app.db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  }
  return records;
}
