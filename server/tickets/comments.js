import { newId } from '../database/ids.js';
import { refuse } from '../http/refusals.js';
import { findComment, insertComment } from './history-queries.js';
import { changeTicket, loadTicket } from './store.js';

export async function addComment(tx, ticketId, { id = newId(), text }) {
  const ticket = await loadTicket(tx, ticketId);
  const comment = { id, ticketId, authorId: tx.member.userId, text, at: tx.now };
  if (await insertComment(tx.db, { ...comment, seq: tx.nextSeq() })) {
    await changeTicket(tx, ticket, { commentCount: ticket.commentCount + 1 });
    return comment;
  }
  const twin = await findComment(tx.db, id);
  if (twin.ticketId === ticketId && twin.authorId === comment.authorId) return twin;
  throw refuse.badField('id', 'That id belongs to another comment.');
}
