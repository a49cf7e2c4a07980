import { findAnswer } from '../database/idempotency.js';
import { asRefusal, sendError } from './errors.js';
import { refuse } from './refusals.js';

const LONGEST_KEY = 200;

/** Gives each request `write(work)`, bound to its user, project and Idempotency-Key. */
export function offerWrites(app) {
  app.decorateRequest('idempotencyKey', undefined);

  app.decorateRequest('write', function (work, options) {
    return app.write({ ...this.access, userId: this.user.id, key: this.idempotencyKey, ...options }, work);
  });

  app.addHook('onRequest', async (request, reply) => {
    const key = request.headers['idempotency-key'];
    if (!key || !request.user || request.method === 'GET' || request.method === 'HEAD') return;
    if (key.length > LONGEST_KEY)
      throw refuse.badInput(`An Idempotency-Key can have at most ${LONGEST_KEY} characters.`);
    request.idempotencyKey = `${request.user.id}:${key}`;
    // Before the guards and the body: what the first request deleted is gone, and its upload need not be read again.
    const answer = await findAnswer(app.db, request.idempotencyKey);
    if (answer) return reply.send(answer);
  });

  app.setErrorHandler(async (error, request, reply) => {
    // The first request may have committed since this one began, and be the very reason for the refusal.
    const mayBeRepeat = request.idempotencyKey && asRefusal(error).status < 500;
    const answer = mayBeRepeat && (await findAnswer(app.db, request.idempotencyKey).catch(() => undefined));
    return answer ? reply.code(200).send(answer) : sendError(error, request, reply);
  });
}
