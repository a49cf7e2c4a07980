import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../database/postgres.js';

// The adapter's own table, for events too large for NOTIFY. It holds nothing for longer than a minute.
const CREATE_ATTACHMENTS = `
  select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
  create table if not exists socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`;

/** Carries events to and from the sockets on other servers. Gives the function that stops it. */
export async function connectServers({ settings, pool, log }, io) {
  await pool.query(CREATE_ATTACHMENTS);
  // One connection listens and one sends, in order. Events are not records, so they need not wait for the disk.
  const events = createPool(settings.databaseUrl, { max: 2, options: '-c synchronous_commit=off' });
  let dropListener;

  // The adapter takes a new listening connection when one ends, but never gives the dead one back.
  async function takeListener() {
    const isAfterOutage = Boolean(dropListener);
    dropListener?.();
    const client = await events.connect();
    const { release } = client;
    let isHeld = true;
    client.release = dropListener = () => {
      client.removeAllListeners('end');
      if (isHeld) release(true);
      isHeld = false;
    };
    // Events may have been missed. Clients catch up when they connect again.
    if (isAfterOutage) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  // Once stopped, any answer would have the adapter go on listening or trying.
  const connect = () =>
    takeListener().finally(() => {
      if (!events.ending) return;
      dropListener?.();
      return new Promise(() => {});
    });

  const query = (text, values) => events.query(text, values);
  io.adapter(createAdapter({ connect, query }, { errorHandler: (error) => log.error(error) }));

  return async () => {
    io.sockets.adapter.close();
    dropListener?.();
    await events.end();
  };
}
