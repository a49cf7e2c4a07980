import { insertIfNew } from '../database/ids.js';
import { preparedRow } from '../database/prepared.js';

export const insertPhoto = (db, photo) => insertIfNew(db, 'photos', photo);

const selectWithTicket = preparedRow((db, $) =>
  db
    .selectFrom('photos')
    .innerJoin('tickets', 'tickets.id', 'photos.ticketId')
    .select(['document', 'imageKey', 'thumbnailKey'])
    .where('photos.id', '=', $.id),
);

/** The photo's ticket, with the photo's keys as its `photo`. */
export async function findTicketOfPhoto(db, id) {
  const { document, ...photo } = (await selectWithTicket(db, { id })) ?? {};
  return document && { ...JSON.parse(document), photo };
}
