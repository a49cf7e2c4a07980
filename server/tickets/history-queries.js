// What a ticket gathers over its life: events, comments and photos.
import { photoPath, thumbnailPath } from '../../domain/links.js';
import { insertIfNew } from '../database/ids.js';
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

export const insertComment = (db, comment) => insertIfNew(db, 'comments', comment);

/** A row of `photos` as the API gives it. */
export const presentPhoto = (row) => ({
  ...Object.fromEntries(PHOTO.map((field) => [field, row[field] ?? null])),
  url: photoPath(row.id),
  thumbnailUrl: thumbnailPath(row.id),
});

export const photosOf = async (db, ticketIds) =>
  (await rowsOf(db, 'photos', PHOTO, ticketIds, 'seq')).map(presentPhoto);
