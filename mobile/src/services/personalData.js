import { createQueryClient } from './cache/queryClient';
import { openStoredCache } from './cache/storedCache';
import { createTicketCache } from './cache/ticketCache';
import { openOutbox } from './outbox/outbox';
import { createTransport } from './outbox/transport';
import { createWrites } from './outbox/writes';
import { openAlertInbox } from './push/alertInbox';
import { createSocketPushChannel } from './push/socketPushChannel';
import { createLiveLink } from './sync/liveLink';
import { createSocket } from './sync/socket';
import { createSync } from './sync/sync';

/** One person's cache, outbox and alerts, read from disk and idle until `start()`. All that is native is in `parts`. */
export async function openPersonalData(parts) {
  const { userId, client, files, images, newId, online, foreground, onFault } = parts;

  const queryClient = createQueryClient();
  const storedCache = await openStoredCache({ ...parts, queryClient });
  const tickets = createTicketCache(queryClient, userId);
  tickets.index();
  const sync = createSync({ ...parts, queryClient, tickets });

  /** A photo that this device took is not downloaded back. */
  async function adoptPhoto({ payload, reply }) {
    const uri = await files.uriOf(payload.file);
    for (const url of uri ? [reply.url, reply.thumbnailUrl] : []) await images.adopt(url, uri);
  }

  const outbox = await openOutbox({
    ...parts,
    transport: createTransport({ ...client, files }),
    cache: {
      prepare: (item) => item.op === 'photo' && adoptPhoto(item).catch(onFault),
      absorb: sync.itemConfirmed,
      merge: sync.ticketUpdated,
      saved: storedCache.saved,
    },
  });

  // The API's answer says whether the session is over.
  const connection = createSocket({ ...parts, onRefused: () => parts.profile.refresh().catch(() => {}) });
  const { socket } = connection;
  const pushChannel = createSocketPushChannel({ ...parts, socket, onTicket: sync.ticketUpdated });
  const alerts = await openAlertInbox({
    ...{ queryClient, client, onFault, refetch: sync.refetch, isInFront: foreground.get, isOnline: online.get },
    memory: parts.alertMemory,
    confirm: (id) => socket.emit('alert:received', { id }),
  });
  const link = createLiveLink({ ...parts, connection, sync, outbox, alerts, pushChannel });

  return {
    ...{ userId, queryClient, tickets, outbox, alerts, pushChannel, files, images },
    queries: sync.queries,
    writes: createWrites({ outbox, newId, now: () => new Date().toISOString() }),
    catchUpIfCutOff: link.catchUpIfCutOff,
    retryNow: link.retryNow,
    start() {
      sync.sweepImages();
      link.start();
    },
    close() {
      link.stop();
      sync.stop();
      outbox.close();
      alerts.close();
      storedCache.close();
      images.close();
      queryClient.cancelQueries();
    },
  };
}
