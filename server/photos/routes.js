import { photoInput } from '../../domain/inputs/photo.js';
import { LIMITS } from '../../domain/limits.js';
import { sendFile } from '../files/send-file.js';
import { acceptUploads, uploadHandler } from '../files/upload.js';
import { onTicket } from '../http/guards.js';
import { photoShape } from '../tickets/shapes.js';
import { addPhoto } from './photos.js';
import { findTicketOfPhoto } from './queries.js';

export async function photoRoutes(app) {
  await acceptUploads(app);

  app.post(
    '/tickets/:id/photos',
    {
      onRequest: onTicket(),
      config: { rateLimit: { max: 600, timeWindow: '1 minute' } },
      schema: { summary: 'Add a photo to a ticket', form: photoInput, response: { 200: photoShape } },
    },
    uploadHandler({ thing: 'photo', schema: photoInput, maxBytes: LIMITS.photoBytes }, (request, upload) =>
      addPhoto({ files: app.files, write: (work) => request.write(work) }, request.record.id, upload),
    ),
  );

  const onRequest = onTicket('photo', findTicketOfPhoto);

  app.get('/photos/:id', { onRequest, schema: { summary: 'A photo, as a JPEG' } }, (request, reply) =>
    sendFile(request, reply, request.record.photo.imageKey),
  );

  app.get(
    '/photos/:id/thumbnail',
    { onRequest, schema: { summary: "A photo's thumbnail, as a JPEG" } },
    (request, reply) => sendFile(request, reply, request.record.photo.thumbnailKey),
  );
}
