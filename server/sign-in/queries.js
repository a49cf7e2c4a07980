import { sql } from 'kysely';
import { preparedRow } from '../database/prepared.js';
import { USER } from './user-queries.js';

export const selectSession = preparedRow((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER, 'mode', 'expiresAt'])
    .where('tokenHash', '=', $.tokenHash),
);

export const insertSession = (db, session) => db.insertInto('sessions').values(session).execute();

export const extendSession = (db, tokenHash, expiresAt) =>
  db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();

export const deleteSession = (db, tokenHash) => db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

/** An address has one code at a time. */
export const replaceCode = (db, { email, ...code }) =>
  db
    .insertInto('signInCodes')
    .values({ email, ...code })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ ...code, tries: 0 }))
    .execute();

/** Counts a try and gives the code, if it is still good. */
export const tryCode = (db, email, { now, mostTries }) =>
  db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('tries', '<', mostTries)
    .returning(['salt', 'hash'])
    .executeTakeFirst();

/** False when the code was used or replaced meanwhile. */
export async function deleteCode(db, email, hash) {
  const deletion = db.deleteFrom('signInCodes').where('email', '=', email).where('hash', '=', hash);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0;
}
