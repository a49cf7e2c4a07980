import { hash, randomBytes } from 'node:crypto';
import { DAY, timeIn } from '../database/times.js';
import { activateInvitations } from '../members/queries.js';
import { announceProject } from '../projects/announce.js';
import { deleteSession, extendSession, insertSession, selectSession } from './queries.js';
import { presentUser, updateUser } from './user-queries.js';
import { ensureUser } from './users.js';

/** A session ends after this long without use. */
const LIFETIME = 90 * DAY;

const hashToken = (token) => hash('sha256', token);

export async function openSession(tx, email, mode) {
  const { hasSignedIn, ...user } = await ensureUser(tx, email);
  if (!hasSignedIn) {
    await updateUser(tx.db, user.id, { firstSignInAt: tx.now });
    for (const { projectId } of await activateInvitations(tx.db, user.id)) announceProject(tx, projectId);
  }
  const token = randomBytes(32).toString('base64url');
  await insertSession(tx.db, { tokenHash: hashToken(token), userId: user.id, mode, expiresAt: timeIn(LIFETIME) });
  return { token, user };
}

/** The token's session as { tokenHash, user }, or undefined. */
export async function findSession(app, token) {
  if (typeof token !== 'string') return undefined;
  const tokenHash = hashToken(token);
  const row = await selectSession(app.db, { tokenHash });
  const timeLeft = row ? Date.parse(row.expiresAt) - Date.now() : 0;
  // Anyone could have made a session under `jobsite local`.
  if (timeLeft <= 0 || (row.mode === 'local' && app.settings.mode !== 'local')) return undefined;
  if (timeLeft < LIFETIME - DAY) {
    // Reading must go on even when the disk is full.
    await app
      .write({}, (tx) => extendSession(tx.db, tokenHash, timeIn(LIFETIME)))
      .catch((error) => app.log.warn(error));
  }
  return { tokenHash, user: presentUser(row) };
}

export async function endSession(tx, { tokenHash, user }) {
  await deleteSession(tx.db, tokenHash);
  tx.afterCommit(({ live }) => live.accessChanged([user.id]));
}
