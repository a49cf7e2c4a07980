import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { isLoopback } from './addresses.js';

const WORTH_IT_FROM_BYTES = 8192;

const compress = promisify(gzip);

/** Long JSON shrinks about tenfold, off the event loop. For a reader on this machine that would only cost time. */
export function compressLongJson(request, reply, payload, done) {
  const isWorthIt =
    payload?.length > WORTH_IT_FROM_BYTES &&
    reply.getHeader('content-type')?.startsWith('application/json') &&
    request.headers['accept-encoding']?.includes('gzip') &&
    !isLoopback(request.ip);
  if (!isWorthIt) return done();
  compress(payload, { level: 3 }).then((bytes) => {
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    done(null, bytes);
  }, done);
}
