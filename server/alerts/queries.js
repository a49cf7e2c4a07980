import { readPage } from '../database/paging.js';
import { prepared, preparedRow, slotsFor } from '../database/prepared.js';

const STORY = [
  'id',
  'kind',
  'ticketId',
  'projectId',
  'at',
  'actorName',
  'projectName',
  'ticketNumber',
  'title',
  'priority',
  'note',
];

const ALERT = [...STORY, 'emailedAt', 'deliveredAt', 'seenAt'];

const alertsOf = (db, userId) => db.selectFrom('alerts').where('userId', '=', userId);

export const insertAlert = prepared((db, $) =>
  db.insertInto('alerts').values(slotsFor($, [...STORY, 'userId', 'ticketVersion'])),
);

export const pageOfAlerts = (db, userId, page) =>
  readPage(alertsOf(db, userId).select(ALERT), page, { newestFirst: true });

/** Oldest first, each as { alert, ticket }. */
export async function undeliveredAlerts(db, userId, { after, limit }) {
  const rows = await alertsOf(db, userId)
    .innerJoin('tickets', 'tickets.id', 'alerts.ticketId')
    .select([...ALERT.map((column) => `alerts.${column}`), 'document'])
    .where('deliveredAt', 'is', null)
    .where('alerts.id', '>', after)
    .orderBy('alerts.id')
    .limit(limit)
    .execute();
  return rows.map(({ document, ...alert }) => ({ alert, ticket: JSON.parse(document) }));
}

export const findUndelivered = preparedRow((db, $) =>
  db
    .selectFrom('alerts')
    .select(['id', 'projectId'])
    .where('id', '=', $.id)
    .where('userId', '=', $.userId)
    .where('deliveredAt', 'is', null),
);

export const unseenAlerts = (db, userId, ticketId) =>
  alertsOf(db, userId)
    .select(['id', 'projectId'])
    .where('seenAt', 'is', null)
    .$if(Boolean(ticketId), (query) => query.where('ticketId', '=', ticketId))
    .execute();

/** Sets each of the receipt's times that is given, unless it is set already. */
export const stampAlert = preparedRow((db, $) => {
  const keepFirst = (column) => db.fn.coalesce(column, $[column]);
  return db
    .updateTable('alerts')
    .set({ emailedAt: keepFirst('emailedAt'), deliveredAt: keepFirst('deliveredAt'), seenAt: keepFirst('seenAt') })
    .where('id', '=', $.id)
    .returning(['ticketId', 'userId', 'kind', 'ticketVersion', 'emailedAt', 'deliveredAt', 'seenAt']);
});

export const kindsOfLaterAlerts = prepared((db, $) =>
  db
    .selectFrom('alerts')
    .select('kind')
    .where('ticketId', '=', $.ticketId)
    .where('ticketVersion', '>', $.ticketVersion),
);

export const deleteAlertsOf = (db, { projectId, userId }) =>
  db.deleteFrom('alerts').where('userId', '=', userId).where('projectId', '=', projectId).execute();

const unreceived = (query, mailId) =>
  query.where('deliveredAt', 'is', null).where('mailId', mailId ? '=' : 'is', mailId);

export const peopleDueMail = (db, raisedBefore) =>
  unreceived(db.selectFrom('alerts'), null).select('userId').distinct().where('at', '<=', raisedBefore).execute();

/** Puts all that this person has not received into one mail. False when another server just did. */
export async function assignToMail(db, userId, mailId) {
  const update = unreceived(db.updateTable('alerts'), null).set({ mailId }).where('userId', '=', userId);
  return (await update.executeTakeFirst()).numUpdatedRows > 0;
}

export const alertsInMail = (db, mailId) =>
  unreceived(db.selectFrom('alerts'), mailId).select(STORY).where('emailedAt', 'is', null).orderBy('id').execute();
