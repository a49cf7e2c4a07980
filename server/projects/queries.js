import { sql } from 'kysely';
import { readPage } from '../database/paging.js';
import { prepared, preparedRow, slotsFor } from '../database/prepared.js';

const FIELDS = ['projects.id', 'name', 'description', 'ownerId', 'activePlanId', 'createdAt', 'archived'];

const present = (row) => ({ ...row, archived: Boolean(row.archived) });

const projectsOf = (db, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('projects', 'projects.id', 'memberships.projectId')
    .select([...FIELDS, 'role', 'openTickets'])
    .where('userId', '=', userId)
    .where('status', '!=', 'removed');

export const pageOfProjects = (db, userId, page) =>
  readPage(projectsOf(db, userId), page, { column: 'projects.id', present });

/** The project as this member sees it. */
export async function findProject(db, { projectId, userId }) {
  const row = await projectsOf(db, userId).where('projects.id', '=', projectId).executeTakeFirst();
  return row && present(row);
}

/** Advances the change feed, which also holds the project's row until the transaction ends. */
export const lockProject = preparedRow((db, $) =>
  db
    .updateTable('projects')
    .set({ seq: sql`seq + 1` })
    .where('id', '=', $.projectId)
    .returning(['id', 'name', 'ownerId', 'activePlanId', 'archived', 'seq', 'lastTicketNumber', 'openTickets']),
);

export const saveCounters = prepared((db, $) =>
  db
    .updateTable('projects')
    .set(slotsFor($, ['seq', 'lastTicketNumber', 'openTickets']))
    .where('id', '=', $.id),
);

const selectSeq = preparedRow((db, $) => db.selectFrom('projects').select('seq').where('id', '=', $.projectId));

/** Every change up to this position has been committed. Read it before reading the changes. */
export const feedPosition = async (db, projectId) => (await selectSeq(db, { projectId }))?.seq ?? 0;

export const insertProject = (db, project) => db.insertInto('projects').values(project).execute();

export const updateProject = (db, id, changes) =>
  db.updateTable('projects').set(changes).where('id', '=', id).execute();

export const deleteProjectRecords = (db, id) => db.deleteFrom('projects').where('id', '=', id).execute();
