import { newId } from '../database/ids.js';
import { recordMove, resolveMove } from './move.js';
import { findTicket } from './queries.js';
import { checkContractor, planToRecord } from './references.js';
import { storeNewTicket } from './store.js';

async function newDraft(tx, { id = newId(), planId = tx.project.activePlanId, ...fields }) {
  return {
    id,
    projectId: tx.project.id,
    number: null,
    title: fields.title,
    description: fields.description ?? '',
    priority: fields.priority ?? 'normal',
    lat: fields.lat,
    lng: fields.lng,
    planId: await planToRecord(tx, planId),
    creatorId: tx.member.userId,
    assigneeId: fields.assigneeId ?? null,
    assigneeRemoved: false,
    status: 'draft',
    dueDate: fields.dueDate ?? null,
    createdAt: tx.now,
    updatedAt: tx.now,
    sentAt: null,
    completedAt: null,
    version: 1,
    round: 1,
    receipt: null,
    coverPhotoId: null,
    photoCount: 0,
    commentCount: 0,
  };
}

export async function createTicket(tx, fields) {
  const twin = fields.id && (await findTicket(tx.db, fields.id));
  if (twin?.creatorId === tx.member.userId && twin.projectId === tx.project.id) return twin;

  const draft = await newDraft(tx, fields);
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
