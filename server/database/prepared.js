import { sql, SqliteAdapter } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once, for paths that run often.
 * `build(db, $)` writes it with `$.name` for each value; the result is run as `query(db, { name })` and gives its rows.
 */
export function prepared(build) {
  const compiledFor = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter)) compiledFor.set(adapter, build(db, slots).compile());
    const compiled = compiledFor.get(adapter);
    const parameters = compiled.parameters.map((part) => (part instanceof Slot ? (values[part.name] ?? null) : part));
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** The same, giving the first row or undefined. */
export function preparedRow(build) {
  const query = prepared(build);
  return async (db, values) => (await query(db, values))[0];
}

/** `{ a: $.a, b: $.b }`, for an insert or an update. */
export const slotsFor = ($, columns) => Object.fromEntries(columns.map((column) => [column, $[column]]));

/** Long text that is only passed on. SQLite can give its bytes, which saves decoding and encoding it again. */
export const readyToSend = (db, text) =>
  db.getExecutor().adapter instanceof SqliteAdapter ? sql`cast(${text} as blob)` : text;
