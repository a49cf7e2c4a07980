import { PostgresDialect } from 'kysely';
import pg from 'pg';

const KEPT_STATEMENTS = 300;

/** A statement with a name is parsed once per connection. Kysely gives none. */
class StatementKeepingClient extends pg.Client {
  #names = new Map();

  query(text, values, ...rest) {
    const hasRoom = this.#names.size < KEPT_STATEMENTS;
    if (hasRoom && values?.length > 0 && !this.#names.has(text)) this.#names.set(text, `kept_${this.#names.size}`);
    return super.query(this.#names.has(text) ? { name: this.#names.get(text), text } : text, values, ...rest);
  }
}

export function createPool(databaseUrl, options) {
  const types = new pg.TypeOverrides();
  // Counts are 64-bit, which pg would give as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    Client: StatementKeepingClient,
    connectionString: databaseUrl,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 5000,
    // A server that vanishes mid-write must not keep its project locked.
    idle_in_transaction_session_timeout: 60_000,
    ...options,
  });
  // A lost connection fails the query that uses it. Unheard, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function connect({ databaseUrl }) {
  const pool = createPool(databaseUrl);
  return { dialect: new PostgresDialect({ pool }), pool };
}
