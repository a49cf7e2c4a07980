import { MB } from '@domain/limits';
import { toQueries, toRows } from './cacheRows';

// Android's AsyncStorage holds 6 MB in all, and cannot read a row of 2 MB.
const BUDGET_BYTES = 4.5 * MB;
const ROW_BYTES = 1.5 * MB;

const keysUnder = async (storage, prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Stores dehydrated queries, most wanted first, as far as they fit. Writes only the rows that changed. */
export function createRowStorage(storage, prefix) {
  const sizes = new WeakMap();
  let written = new Map();

  function sizeOf(row) {
    const measure = () => new TextEncoder().encode(row.text()).length + 2 * (prefix + row.name).length;
    if (Object(row.source) !== row.source) return measure();
    if (!sizes.has(row.source)) sizes.set(row.source, measure());
    return sizes.get(row.source);
  }

  function fitting(rows) {
    let room = BUDGET_BYTES;
    return rows.filter((row) => {
      const fits = sizeOf(row) <= Math.min(room, ROW_BYTES);
      if (fits) room -= sizeOf(row);
      return fits;
    });
  }

  const sourcesOf = (rows) => new Map(rows.map((row) => [prefix + row.name, row.source]));

  return {
    async read() {
      const keys = await keysUnder(storage, prefix);
      const queries = toQueries(keys.length > 0 ? (await storage.multiGet(keys)).map(([, text]) => text) : []);
      const sources = sourcesOf(toRows(queries));
      written = new Map(keys.map((key) => [key, sources.get(key)]));
      return queries;
    },

    async write(queries) {
      const rows = fitting(toRows(queries));
      const next = sourcesOf(rows);
      const gone = [...written.keys()].filter((key) => !next.has(key));
      const changed = rows.filter((row) => written.get(prefix + row.name) !== row.source);
      // Both calls are made in one go, so that neither can land after a sign-out's wipe.
      await Promise.all([
        gone.length > 0 && storage.multiRemove(gone),
        changed.length > 0 && storage.multiSet(changed.map((row) => [prefix + row.name, row.text()])),
      ]);
      written = next;
    },

    async clear() {
      const keys = await keysUnder(storage, prefix);
      if (keys.length > 0) await storage.multiRemove(keys);
      written = new Map();
    },
  };
}
