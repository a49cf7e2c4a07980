import { canManage, isOwner } from '../../domain/roles.js';
import { deleteAlertsOf } from '../alerts/queries.js';
import { newId } from '../database/ids.js';
import { refuse } from '../http/refusals.js';
import { announceProject } from '../projects/announce.js';
import { ensureUser } from '../sign-in/users.js';
import { openTicketsOf, privateTickets } from '../tickets/queries.js';
import { changeTicket } from '../tickets/store.js';
import { findMembership, saveMembership, updateMembership } from './queries.js';

async function flagOpenTickets(tx, userId, assigneeRemoved) {
  for (const ticket of await openTicketsOf(tx.db, tx.project.id, userId)) {
    await changeTicket(tx, ticket, { assigneeRemoved });
  }
}

/** Drafts that a new manager could not see before must reach a phone that asks only for changes. */
async function revealDrafts(tx) {
  for (const ticket of await privateTickets(tx.db, tx.project.id)) await changeTicket(tx, ticket, {});
}

function announceAccess(tx, { userId }) {
  tx.afterCommit(({ live }) => live.accessChanged([userId]));
  announceProject(tx);
}

export async function addMember(tx, { email, role }) {
  const user = await ensureUser(tx, email);
  const earlier = await findMembership(tx.db, tx.project.id, { userId: user.id });
  if (earlier && earlier.status !== 'removed') {
    throw refuse.badField('email', 'That person is already in this project.');
  }
  const membership = {
    id: earlier?.id ?? newId(),
    projectId: tx.project.id,
    userId: user.id,
    role,
    invitedEmail: email,
    status: user.hasSignedIn ? 'active' : 'invited',
    displayName: user.displayName,
  };
  await saveMembership(tx.db, membership);
  announceAccess(tx, membership);
  if (earlier) await flagOpenTickets(tx, user.id, false);
  if (earlier && canManage(membership)) await revealDrafts(tx);
  return membership;
}

async function loadMembership(tx, id) {
  const membership = await findMembership(tx.db, tx.project.id, { id });
  if (!membership || membership.status === 'removed') throw refuse.notFound('member');
  return membership;
}

export async function changeRole(tx, id, { role }) {
  const before = await loadMembership(tx, id);
  if (role === before.role) return before;
  if (isOwner(tx.project, before)) throw refuse.notNow("The project's owner is always a manager.");
  const membership = { ...before, role };
  await updateMembership(tx.db, id, { role });
  announceAccess(tx, membership);
  if (canManage(membership)) await revealDrafts(tx);
  return membership;
}

export async function removeMember(tx, id) {
  const membership = await loadMembership(tx, id);
  const { projectId, userId } = membership;
  if (isOwner(tx.project, membership)) throw refuse.notNow("The project's owner cannot be removed.");
  await updateMembership(tx.db, id, { status: 'removed' });
  // First, so that they hear nothing of what follows.
  tx.afterCommit(({ live }) => live.projectRemoved(projectId, [userId]));
  await deleteAlertsOf(tx.db, membership);
  await flagOpenTickets(tx, userId, true);
  announceProject(tx);
}
