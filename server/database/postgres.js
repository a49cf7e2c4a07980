import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function connect({ databaseUrl }) {
  const types = new pg.TypeOverrides();
  // Counts are 64-bit, which pg would give as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    query_timeout: 60_000,
    // A server that vanishes mid-write must not keep its project locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails the query that uses it. Unheard, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return { dialect: new PostgresDialect({ pool }), pool };
}
