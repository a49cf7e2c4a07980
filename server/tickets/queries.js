import { sql } from 'kysely';
import { isPrivate } from '../../domain/roles.js';
import { OPEN_STATUSES } from '../../domain/statuses.js';
import { prepared, preparedRow, readyToSend, slotsFor } from '../database/prepared.js';

const CHANGING = ['seq', 'assigneeId', 'status', 'private', 'document'];

const toRow = (ticket) => ({ ...ticket, private: Number(isPrivate(ticket)), document: JSON.stringify(ticket) });

const fromRow = (row) => row && JSON.parse(row.document);

const documentsIn = (db, projectId) => db.selectFrom('tickets').select('document').where('projectId', '=', projectId);

const selectById = preparedRow((db, $) => db.selectFrom('tickets').select('document').where('id', '=', $.id));

export const findTicket = async (db, id) => fromRow(await selectById(db, { id }));

const insertRow = preparedRow((db, $) =>
  db
    .insertInto('tickets')
    .values(slotsFor($, ['id', 'projectId', 'number', 'creatorId', ...CHANGING]))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id'),
);

/** False when the id is taken. */
export const insertTicket = async (db, ticket) => Boolean(await insertRow(db, toRow(ticket)));

const updateRow = prepared((db, $) => db.updateTable('tickets').set(slotsFor($, CHANGING)).where('id', '=', $.id));

export const updateTicket = (db, ticket) => updateRow(db, toRow(ticket));

const readAll = async (query) => (await query.execute()).map(fromRow);

export const openTicketsOf = (db, projectId, assigneeId) =>
  readAll(documentsIn(db, projectId).where('assigneeId', '=', assigneeId).where('status', 'in', OPEN_STATUSES));

export const privateTickets = (db, projectId) => readAll(documentsIn(db, projectId).where('private', '=', 1));

export const ticketsChangedSince = (db, projectId, seq, limit) =>
  readAll(documentsIn(db, projectId).where('seq', '>', seq).orderBy('seq').limit(limit));

export const latestTickets = (db, projectId, limit) =>
  readAll(documentsIn(db, projectId).orderBy('seq', 'desc').limit(limit));

/** A page in the order of `column`, as { count, last, documents }, the last being their JSON with commas between. */
const visiblePage = (column) =>
  preparedRow((db, $) => {
    const page = documentsIn(db, $.projectId)
      .select(column)
      .where(column, '>', $.after)
      // canSeeTicket, in SQL.
      .where((eb) => eb.or([eb('private', '<=', $.seesPrivate), eb('creatorId', '=', $.userId)]))
      .orderBy(column)
      .limit($.limit);
    return db
      .selectFrom(page.as('page'))
      .select([
        db.fn.countAll().as('count'),
        db.fn.max(column).as('last'),
        readyToSend(db, sql`string_agg(document, ',')`).as('documents'),
      ]);
  });

export const pageBy = { number: visiblePage('number'), seq: visiblePage('seq') };
