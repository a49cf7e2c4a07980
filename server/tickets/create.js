import { newDraft } from '../../domain/new-ticket.js';
import { newId } from '../database/ids.js';
import { recordMove, resolveMove } from './move.js';
import { findTicket } from './queries.js';
import { checkContractor, planToRecord } from './references.js';
import { storeNewTicket } from './store.js';

export async function createTicket(tx, { id, planId = tx.project.activePlanId, ...fields }) {
  const twin = id && (await findTicket(tx.db, id));
  if (twin?.creatorId === tx.member.userId && twin.projectId === tx.project.id) return twin;

  const origin = { id: id ?? newId(), projectId: tx.project.id, creatorId: tx.member.userId, at: tx.now };
  const draft = newDraft({ ...fields, planId: await planToRecord(tx, planId) }, origin);
  if (!fields.send) {
    if (draft.assigneeId) await checkContractor(tx, draft.assigneeId);
    return storeNewTicket(tx, draft);
  }
  const send = { action: 'send' };
  // Nobody has seen the draft, so the sent ticket is still the first version.
  const ticket = await storeNewTicket(tx, { ...draft, ...(await resolveMove(tx, draft, send)), version: 1 });
  await recordMove(tx, draft, ticket, send);
  return ticket;
}
