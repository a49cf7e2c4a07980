import { nameFromAddress } from '../../domain/guessed-name.js';
import { DEFAULT_NOTIFICATIONS } from '../../domain/inputs/account.js';
import { newId } from '../database/ids.js';
import { membershipsOf } from '../members/queries.js';
import { announceProject } from '../projects/announce.js';
import { findUser, presentUser, updateUser, upsertUser } from './user-queries.js';

/** A person exists from their first invitation or sign-in on. `hasSignedIn` tells which it was. */
export async function ensureUser(tx, email) {
  const row = await upsertUser(tx.db, {
    id: newId(),
    email,
    displayName: nameFromAddress(email),
    notifications: DEFAULT_NOTIFICATIONS,
    createdAt: tx.now,
  });
  return { ...presentUser(row), hasSignedIn: Boolean(row.firstSignInAt) };
}

export async function updateProfile(tx, { email }, changes) {
  const user = await ensureUser(tx, email);
  await updateUser(tx.db, user.id, { ...changes, notifications: { ...user.notifications, ...changes.notifications } });
  if (changes.displayName && changes.displayName !== user.displayName) {
    for (const { projectId } of await membershipsOf(tx.db, { userId: user.id })) announceProject(tx, projectId);
  }
  return findUser(tx.db, user.id);
}
