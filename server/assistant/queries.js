import { readPage } from '../database/paging.js';

const JSON_COLUMNS = ['sourceTicketIds', 'sourceEmailIds', 'citations', 'usedEmailIds', 'memo'];

const convert = (record, change) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, JSON_COLUMNS.includes(name) ? change(value) : value]),
  );

const toRow = (message) => ({ ...convert(message, JSON.stringify), withdrawn: Number(message.withdrawn) });

const fromRow = (row) => ({ ...convert(row, JSON.parse), withdrawn: Boolean(row.withdrawn) });

const messagesIn = (db, projectId) => db.selectFrom('assistantMessages').selectAll().where('projectId', '=', projectId);

const messagesOf = (db, { projectId, userId }) => messagesIn(db, projectId).where('userId', '=', userId);

export const insertMessages = (db, messages) =>
  db.insertInto('assistantMessages').values(messages.map(toRow)).execute();

export const updateMessage = (db, message) =>
  db.updateTable('assistantMessages').set(toRow(message)).where('id', '=', message.id).execute();

export const pageOfMessages = (db, member, page) =>
  readPage(messagesOf(db, member), page, { newestFirst: true, present: fromRow });

export async function lastAnswer(db, member) {
  const row = await messagesOf(db, member)
    .where('role', '=', 'assistant')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && fromRow(row);
}

export const answersUsing = async (db, projectId, emailId) =>
  (await messagesIn(db, projectId).where('usedEmailIds', 'like', `%${emailId}%`).execute()).map(fromRow);

export const projectName = async (db, projectId) =>
  (await db.selectFrom('projects').select('name').where('id', '=', projectId).executeTakeFirst())?.name;
