import { messagesByField } from '../../domain/inputs/fields.js';
import { Refusal, refuse } from './refusals.js';

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/;

// SQLite's and the network's codes, then PostgreSQL's classes for connections, deadlocks, resources and shutdown.
const STORAGE_LOST =
  /^(SQLITE_(IOERR|BUSY|CANTOPEN|READONLY).*|E(CONN.+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|(08|40|53|55|57|58)...|25006)$/;

// pg gives these no code.
const CONNECTION_LOST =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

/** Parses with a zod schema, or throws the 400 that names each wrong field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  if (error.issues[0].path.length === 0 && error.issues[0].code === 'invalid_type') {
    throw refuse.badInput('The request must hold a JSON object.');
  }
  throw refuse.badInput(error.issues[0].message, messagesByField(error.issues));
}

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return refuse.tooLarge('That is too large to send.');
  if (error.statusCode === 415) return refuse.wrongKind('Send JSON, or a multipart form where a file is expected.');
  if (error.statusCode === 404) return refuse.notFound('address');
  if (error.statusCode >= 400 && error.statusCode < 500) return refuse.badInput(error.message);
  if (DISK_FULL.test(error.code)) return refuse.diskFull();
  if (STORAGE_LOST.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return refuse.unavailable('The server cannot reach its storage just now. Try again shortly.');
  }
  return refuse.broken();
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error(error);
  if (refusal.status === 429) reply.header('retry-after', refusal.details.retryAfter);
  return reply.code(refusal.status).type('application/json').send(refusal.body);
}
