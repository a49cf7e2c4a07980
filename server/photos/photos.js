import { refusePhoto } from '../../domain/photo-rules.js';
import { newId } from '../database/ids.js';
import { refuse } from '../http/refusals.js';
import { photosOf, presentPhoto } from '../tickets/history-queries.js';
import { changeTicket, loadTicket } from '../tickets/store.js';
import { insertPhoto } from './queries.js';

async function recordPhoto(tx, ticketId, fields, holdFiles) {
  const ticket = await loadTicket(tx, ticketId);
  const photos = await photosOf(tx.db, [ticketId]);
  const uploadedBy = tx.member.userId;
  const sentBefore = photos.find((photo) => photo.id === fields.id && photo.uploadedBy === uploadedBy);
  if (sentBefore) return sentBefore;

  const refusal = refusePhoto({ ...ticket, photos }, tx.member, fields);
  if (refusal) throw refuse.byRule(refusal);

  const keys = await holdFiles(tx);
  const photo = {
    ...fields,
    ...keys,
    ticketId,
    seq: tx.nextSeq(),
    round: ticket.round,
    uploadedBy,
    uploadedAt: tx.now,
  };
  if (!(await insertPhoto(tx.db, photo))) throw refuse.badField('id', 'That id belongs to another photo.');
  await changeTicket(tx, ticket, { photoCount: ticket.photoCount + 1, coverPhotoId: ticket.coverPhotoId ?? photo.id });
  return presentPhoto(photo);
}

/** `write` runs a write as a member of the ticket's project. */
export async function addPhoto({ files, write }, ticketId, { bytes, id = newId(), ...fields }) {
  const { preparePhoto } = await import('./photo-images.js');
  const { image, thumbnail, ...size } = await preparePhoto(bytes);
  return files.add(
    { imageKey: { bytes: image, extension: 'jpg' }, thumbnailKey: { bytes: thumbnail, extension: 'jpg' } },
    (holdFiles) => write((tx) => recordPhoto(tx, ticketId, { id, ...fields, ...size }, holdFiles)),
  );
}
