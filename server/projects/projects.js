import { confirmsDeletion } from '../../domain/inputs/project.js';
import { isOwner } from '../../domain/roles.js';
import { forgetAnswers } from '../database/idempotency.js';
import { newId } from '../database/ids.js';
import { refuse } from '../http/refusals.js';
import { membersOf, saveMembership } from '../members/queries.js';
import { findPlanOwner } from '../plans/queries.js';
import { announceProject } from './announce.js';
import { deleteProjectRecords, findProject, insertProject, updateProject } from './queries.js';

export async function createProject(tx, user, { name, description }) {
  const [projectId, userId] = [newId(), user.id];
  await insertProject(tx.db, {
    id: projectId,
    name,
    description: description || null,
    ownerId: userId,
    createdAt: tx.now,
  });
  await saveMembership(tx.db, {
    id: newId(),
    projectId,
    userId,
    role: 'manager',
    invitedEmail: user.email,
    status: 'active',
  });
  tx.afterCommit(({ live }) => live.accessChanged([userId]));
  announceProject(tx, projectId);
  return findProject(tx.db, { projectId, userId });
}

export async function changeProject(tx, { archived, ...changes }) {
  const { project, member } = tx;
  const staysArchived = archived ?? Boolean(project.archived);
  if (staysArchived !== Boolean(project.archived) && !isOwner(project, member)) {
    throw refuse.forbidden("Only the project's owner can archive or restore it.");
  }
  if (project.archived && staysArchived && Object.keys(changes).length > 0) throw refuse.archived();
  if (
    changes.activePlanId &&
    (await findPlanOwner(tx.db, { planId: changes.activePlanId }))?.projectId !== project.id
  ) {
    throw refuse.badField('activePlanId', "That plan is not one of this project's.");
  }
  if (changes.description === '') changes.description = null;
  await updateProject(tx.db, project.id, { ...changes, archived: Number(staysArchived) });
  announceProject(tx);
  return findProject(tx.db, member);
}

export async function deleteProject(tx, { name }) {
  const { project } = tx;
  if (!isOwner(project, tx.member)) throw refuse.forbidden("Only the project's owner can delete it.");
  if (!confirmsDeletion(project, name)) throw refuse.badField('name', "Type the project's name exactly to delete it.");
  const userIds = (await membersOf(tx.db, project.id)).map(({ userId }) => userId);
  await deleteProjectRecords(tx.db, project.id);
  await forgetAnswers(tx.db, project.id, { except: tx.key });
  tx.afterCommit(({ live }) => live.projectRemoved(project.id, userIds));
  tx.afterCommit((app) => Promise.all(app.projectDeletionHooks.map((hook) => hook(project.id))));
}
