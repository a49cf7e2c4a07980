// What a ticket gathers over its life: events, comments and photos.
import { prepared, slotsFor } from '../database/prepared.js';

const EVENT = ['id', 'ticketId', 'actorId', 'action', 'fromStatus', 'toStatus', 'assigneeId', 'round', 'note', 'at'];
const COMMENT = ['id', 'ticketId', 'authorId', 'text', 'at'];
const PHOTO = [
  'id',
  'ticketId',
  'kind',
  'round',
  'takenAt',
  'lat',
  'lng',
  'width',
  'height',
  'uploadedBy',
  'uploadedAt',
];

const insertEventRow = prepared((db, $) =>
  db.insertInto('ticketEvents').values(slotsFor($, [...EVENT, 'version', 'changedFields'])),
);

export const insertEvent = (db, { changedFields = [], ...event }) =>
  insertEventRow(db, { ...event, changedFields: JSON.stringify(changedFields) });

const rowsOf = (db, table, columns, ticketIds, order) =>
  db.selectFrom(table).select(columns).where('ticketId', 'in', ticketIds).orderBy(order).execute();

export async function eventsOf(db, ticketIds) {
  const rows = await rowsOf(db, 'ticketEvents', [...EVENT, 'changedFields'], ticketIds, 'version');
  return rows.map((row) => ({ ...row, changedFields: JSON.parse(row.changedFields) }));
}

export const commentsOf = (db, ticketIds) => rowsOf(db, 'comments', COMMENT, ticketIds, 'seq');

export const findComment = (db, id) =>
  db.selectFrom('comments').select(COMMENT).where('id', '=', id).executeTakeFirst();

/** False when the id is taken. */
export const insertComment = async (db, comment) =>
  Boolean(
    await db
      .insertInto('comments')
      .values(comment)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );

/** A row of `photos` as the API gives it. */
export const presentPhoto = (row) => ({
  ...Object.fromEntries(PHOTO.map((field) => [field, row[field] ?? null])),
  url: `/photos/${row.id}`,
  thumbnailUrl: `/photos/${row.id}/thumbnail`,
});

export const photosOf = async (db, ticketIds) =>
  (await rowsOf(db, 'photos', PHOTO, ticketIds, 'seq')).map(presentPhoto);
