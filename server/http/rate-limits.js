import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '../database/times.js';
import { refuse } from './refusals.js';

/** More than a phone can send while it empties its outbox and fetches a project's thumbnails. */
const REQUESTS_PER_MINUTE = 6000;

const NO_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

export async function limitRates(app) {
  if (!app.settings.rateLimits) return;
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    // By person, since a whole crew may share one address.
    keyGenerator: (request) => request.user?.id ?? request.ip,
    addHeadersOnExceeding: NO_HEADERS,
    errorResponseBuilder: (request, { ttl }) => refuse.tooOften('requests', Math.ceil(ttl / 1000)),
  });
}
