import { repeatWhileRunning } from '../http/background.js';
import { HOUR } from './times.js';

const EXPIRING = ['sessions', 'signInCodes', 'quotas', 'idempotencyKeys', 'outgoingMails'];

export const deleteExpired = (app) =>
  app.write({}, async (tx) => {
    for (const table of EXPIRING) await tx.db.deleteFrom(table).where('expiresAt', '<', tx.now).execute();
  });

export const sweepExpired = (app) => repeatWhileRunning(app, HOUR, () => deleteExpired(app));
