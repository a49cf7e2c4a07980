import { sql } from 'kysely';

const FIELDS = ['id', 'projectId', 'subject', 'sender', 'senderName', 'sentAt', 'importedBy', 'importedAt'];

const emails = (db) => db.selectFrom('emails').select([...FIELDS, 'truncated', 'body']);

const emailsOf = (db, projectId) => emails(db).where('projectId', '=', projectId);

export const findEmail = (db, id) => emails(db).where('id', '=', id).executeTakeFirst();

export const findEmails = (db, projectId, ids) =>
  ids.length > 0 ? emailsOf(db, projectId).where('id', 'in', ids).execute() : [];

/** A file with no date has none, and a paste with none is dated as it is imported. */
const isUndated = (is) => is('datedAt', '=', is.ref('importedAt'));

/** The same words on another date are another email, such as a daily "No change". */
export async function findTwin(db, projectId, { fingerprint, messageId, subject, sentAt }) {
  const sameWords = emailsOf(db, projectId)
    .where('fingerprint', '=', fingerprint)
    .$if(Boolean(sentAt), (query) => query.where((is) => is.or([is('sentAt', '=', sentAt), isUndated(is)])));
  const twin = await sameWords.executeTakeFirst();
  if (twin || !messageId || !sentAt) return twin;
  return emailsOf(db, projectId)
    .where((is) => is.and({ datedAt: sentAt, messageId, subject }))
    .executeTakeFirst();
}

const holds = (word) => sql`${sql.ref('searchText')} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Newest first. `after` is the `{ datedAt, id }` of the last row of the page before. */
export function newestEmails(db, projectId, { words, after, limit }) {
  return words
    .reduce((query, word) => query.where(holds(word)), emailsOf(db, projectId))
    .select('datedAt')
    .$if(Boolean(after), (query) =>
      query.where(({ eb, refTuple, tuple }) => eb(refTuple('datedAt', 'id'), '<', tuple(after.datedAt, after.id))),
    )
    .orderBy('datedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export const emailsAddedSince = (db, projectId, seq, limit) =>
  emailsOf(db, projectId).select('seq').where('seq', '>', seq).orderBy('seq').limit(limit).execute();

export async function emailIdsDeletedSince(db, projectId, seq) {
  const query = db.selectFrom('deletedEmails').select('id').where('projectId', '=', projectId).where('seq', '>', seq);
  return (await query.execute()).map(({ id }) => id);
}

export const insertEmail = (db, row) => db.insertInto('emails').values(row).execute();

/** Whether there was one to delete. */
export async function deleteEmailRow(db, { id, projectId, seq }) {
  const deleted = await db.deleteFrom('emails').where('id', '=', id).returning('id').executeTakeFirst();
  if (deleted) await db.insertInto('deletedEmails').values({ id, projectId, seq }).execute();
  return Boolean(deleted);
}
