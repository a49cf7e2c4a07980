import { readPage } from '../database/paging.js';
import { prepared, preparedRow } from '../database/prepared.js';

const MEMBERSHIP = ['memberships.id', 'projectId', 'userId', 'role', 'invitedEmail', 'status', 'displayName'];

const withNames = (db) => db.selectFrom('memberships').innerJoin('users', 'users.id', 'memberships.userId');

const current = (query) => query.where('status', '!=', 'removed');

/** Someone who is invited or active. */
export const findMember = preparedRow((db, $) =>
  current(withNames(db))
    .select(['projectId', 'userId', 'role', 'displayName'])
    .where('projectId', '=', $.projectId)
    .where('userId', '=', $.userId),
);

export const membershipsOf = prepared((db, $) =>
  current(db.selectFrom('memberships')).select(['projectId', 'userId', 'role']).where('userId', '=', $.userId),
);

export const membersOf = (db, projectId) =>
  current(db.selectFrom('memberships')).select(['userId', 'role']).where('projectId', '=', projectId).execute();

/** Removed ones too. `where` holds the membership's `id` or its `userId`. */
export function findMembership(db, projectId, where) {
  const [column, value] = where.id ? ['memberships.id', where.id] : ['userId', where.userId];
  return withNames(db)
    .select(MEMBERSHIP)
    .where('projectId', '=', projectId)
    .where(column, '=', value)
    .executeTakeFirst();
}

export const pageOfMemberships = (db, projectId, page) =>
  readPage(current(withNames(db)).select(MEMBERSHIP).where('projectId', '=', projectId), page, {
    column: 'memberships.id',
  });

const people = (db, projectId) => withNames(db).select(['users.id', 'displayName']).where('projectId', '=', projectId);

const everyone = (db, projectId) => people(db, projectId).select(['role', 'status']);

export const peopleOf = (db, projectId) => everyone(db, projectId).execute();

export const pageOfPeople = (db, projectId, page) => readPage(everyone(db, projectId), page, { column: 'users.id' });

export const pageOfContractors = (db, projectId, page) =>
  readPage(current(people(db, projectId)).where('role', '=', 'contractor'), page, { column: 'users.id' });

/** Someone who returns to a project gets their old membership back. */
export const saveMembership = (db, { id, projectId, userId, role, invitedEmail, status }) =>
  db
    .insertInto('memberships')
    .values({ id, projectId, userId, role, invitedEmail, status })
    .onConflict((conflict) => conflict.columns(['projectId', 'userId']).doUpdateSet({ role, status }))
    .execute();

export const updateMembership = (db, id, changes) =>
  db.updateTable('memberships').set(changes).where('id', '=', id).execute();

export const activateInvitations = (db, userId) =>
  db
    .updateTable('memberships')
    .set({ status: 'active' })
    .where('userId', '=', userId)
    .where('status', '=', 'invited')
    .returning('projectId')
    .execute();
