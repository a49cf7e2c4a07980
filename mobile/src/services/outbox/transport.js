import { notTheServer } from '../errors';
import { keyed } from '../http/client';

const REQUESTS = {
  create: ({ projectId, ticketId, payload }) => [
    'post',
    `/projects/${projectId}/tickets`,
    { ...payload, id: ticketId },
  ],
  edit: ({ ticketId, payload, version }) => ['patch', `/tickets/${ticketId}`, { ...payload, version }],
  move: ({ ticketId, payload, version }) => ['post', `/tickets/${ticketId}/moves`, { ...payload, version }],
  comment: ({ ticketId, payload }) => ['post', `/tickets/${ticketId}/comments`, payload],
};

/** An item's id is its idempotency key, so sending it twice does nothing twice. */
export function createTransport({ api, upload, files }) {
  async function sendRecord(item) {
    const [method, url, data] = REQUESTS[item.op](item);
    return (await api.request({ method, url, data, headers: keyed(item.id) })).data;
  }

  async function sendPhoto({ id, ticketId, payload: { file, ...fields } }, { onProgress }) {
    const uri = await files.uriOf(file);
    if (!uri) throw new Error('This photo is no longer on this device.');
    const photo = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    return upload(`/tickets/${ticketId}/photos`, fields, photo, { onProgress, idempotencyKey: id });
  }

  return async (item, options) => {
    const reply = await (item.op === 'photo' ? sendPhoto(item, options) : sendRecord(item));
    // Only the record that was sent counts as the server's word that it has it.
    if (reply?.id !== (item.payload.id ?? item.ticketId)) throw notTheServer();
    return reply;
  };
}
