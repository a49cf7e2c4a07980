import { createAdapter } from '@socket.io/postgres-adapter';

// The adapter's own table, for events too large for NOTIFY. It holds nothing for longer than a minute.
const CREATE_ATTACHMENTS = `
  select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
  create table if not exists socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`;

/** Carries events to the sockets on other servers. */
export async function postgresAdapter({ pool, log }) {
  await pool.query(CREATE_ATTACHMENTS);
  return createAdapter(pool, { errorHandler: (error) => log.error(error) });
}
