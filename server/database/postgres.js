import { PostgresDialect } from 'kysely';
import pg from 'pg';

const KEPT_STATEMENTS = 300;

/** A statement with a name is parsed once per connection. Kysely gives none. */
class StatementKeepingClient extends pg.Client {
  #names = new Map();

  constructor(settings) {
    super(settings);
    // A lost connection fails the query that uses it. Unheard, its error event would also end the process.
    this.on('error', () => {});
  }

  query(text, values, ...rest) {
    const hasRoom = this.#names.size < KEPT_STATEMENTS;
    if (hasRoom && values?.length > 0 && !this.#names.has(text)) this.#names.set(text, `kept_${this.#names.size}`);
    return super.query(this.#names.has(text) ? { name: this.#names.get(text), text } : text, values, ...rest);
  }
}

/**
 * Each connection holds the database's in-use lock, so one that replaces a lost connection takes it again. A server
 * always has one open, to listen for events. The keep-alives end the session, and its lock, of a machine that vanishes.
 */
const holding = (tryLock) => async (client) => {
  const { rows } = await client.query(`
    select ${tryLock}(hashtext('jobsite_in_use')) as held,
      set_config('tcp_keepalives_idle', '10', false), set_config('tcp_keepalives_interval', '5', false)`);
  if (!rows[0].held) throw Object.assign(new Error('Another process has locked the database.'), { code: '55P03' });
};

const ALONE = { max: 1, idleTimeoutMillis: 0, onConnect: holding('pg_try_advisory_lock') };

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
    onConnect: holding('pg_try_advisory_lock_shared'),
    ...options,
  });
  // An idle connection that is lost is replaced. Unheard, this event would end the process.
  pool.on('error', () => {});
  return pool;
}

export function connect({ databaseUrl }, { alone }) {
  const pool = createPool(databaseUrl, alone && ALONE);
  return { dialect: new PostgresDialect({ pool }), pool };
}
