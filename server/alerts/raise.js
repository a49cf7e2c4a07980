import { NO_RECEIPT } from '../../domain/alerts.js';
import { canManage } from '../../domain/roles.js';
import { newId } from '../database/ids.js';
import { findMember, membersOf } from '../members/queries.js';
import { insertAlert } from './queries.js';

/** Managers stand in for a creator who was removed. Nobody does for an assignee. */
async function recipients(tx, ticket, to) {
  const { projectId } = ticket;
  const member = await findMember(tx.db, {
    projectId,
    userId: to === 'creator' ? ticket.creatorId : ticket.assigneeId,
  });
  if (member) return [member];
  return to === 'creator' ? (await membersOf(tx.db, projectId)).filter(canManage) : [];
}

/** An alert is a row, written with its move, so that it outlives a dropped socket and a restart. */
export async function raiseAlerts(tx, ticket, { kind, to, note }) {
  for (const { userId } of await recipients(tx, ticket, to)) {
    const alert = {
      id: newId(),
      kind,
      ticketId: ticket.id,
      projectId: ticket.projectId,
      at: tx.now,
      actorName: tx.member.displayName,
      projectName: tx.project.name,
      ticketNumber: ticket.number,
      title: ticket.title,
      priority: ticket.priority,
      note,
      ...NO_RECEIPT,
    };
    await insertAlert(tx.db, { ...alert, userId, ticketVersion: ticket.version });
    // Ahead of the news for the whole project, which may go to a thousand sockets.
    tx.afterCommit(({ live }) => live.alert(userId, { alert, ticket }), { first: true });
  }
}
