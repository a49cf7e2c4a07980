import { sql } from 'kysely';
import { newId } from '../database/ids.js';
import { DAY, timeIn } from '../database/times.js';

const TRIED_FOR = 7 * DAY;

export const queueMail = (tx, { id = newId(), kind, userId, details = {} }) =>
  tx.db
    .insertInto('outgoingMails')
    .values({ id, kind, userId, details: JSON.stringify(details), dueAt: tx.now, expiresAt: timeIn(TRIED_FOR) })
    .execute();

/** Those that have not failed come first. */
export const dueMails = (db, now, limit) =>
  db
    .selectFrom('outgoingMails')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('attempts')
    .orderBy('id')
    .limit(limit)
    .execute();

/** Gives the mail to one server alone, by putting it off `until` a time when others may take over. */
export async function claimMail(tx, id, until) {
  const mail = await tx.db
    .updateTable('outgoingMails')
    .set({ dueAt: until, attempts: sql`attempts + 1` })
    .where('id', '=', id)
    .where('dueAt', '<=', tx.now)
    .returningAll()
    .executeTakeFirst();
  return mail && { ...mail, details: JSON.parse(mail.details) };
}

export const postponeMail = (db, id, dueAt) =>
  db.updateTable('outgoingMails').set({ dueAt }).where('id', '=', id).execute();

export const deleteMail = (db, id) => db.deleteFrom('outgoingMails').where('id', '=', id).execute();
