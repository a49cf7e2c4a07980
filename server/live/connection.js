import { setImmediate } from 'node:timers/promises';
import * as z from 'zod';
import { alertEventName } from '../../domain/alerts.js';
import { id } from '../../domain/inputs/fields.js';
import { undeliveredAlerts } from '../alerts/queries.js';
import { markDelivered } from '../alerts/receipts.js';
import { refuse } from '../http/refusals.js';
import { dropConnection, joinRooms, recheck, rooms, sessionOf } from './rooms.js';

const REPLAYED_AT_ONCE = 200;
const RECEIPTS_WAITING = 5000;

const receivedInput = z.object({ id: id('The alert') });

const connectError = (refusal) =>
  Object.assign(new Error(refusal.message), { data: { ...refusal.body, status: refusal.status } });

/** The socket is in its rooms before the client hears that it is connected, so it misses nothing after that. */
export async function authenticate(app, socket, next) {
  try {
    const session = await sessionOf(app, socket);
    if (!session) return next(connectError(refuse.noSession()));
    socket.data.userId = session.user.id;
    await joinRooms(app, socket);
    next();
  } catch (error) {
    dropConnection(app, socket, error);
  }
}

async function replayAlerts(app, socket) {
  let after = '';
  while (socket.connected) {
    const missed = await undeliveredAlerts(app.db, socket.data.userId, { after, limit: REPLAYED_AT_ONCE });
    for (const news of missed) {
      const isStillMember = socket.rooms.has(rooms.project(news.alert.projectId));
      if (isStillMember) socket.emit(alertEventName(news.alert.kind), news);
    }
    if (missed.length < REPLAYED_AT_ONCE) return;
    after = missed.at(-1).alert.id;
    await setImmediate();
  }
}

export async function welcome(app, socket) {
  let waiting = 0;
  socket.on('alert:received', async (payload, acknowledge) => {
    const { data } = receivedInput.safeParse(payload);
    // A receipt that is dropped here is asked for again at the next connect.
    if (!data || waiting >= RECEIPTS_WAITING) return;
    waiting += 1;
    try {
      await markDelivered(app, { id: data.id, userId: socket.data.userId });
      if (typeof acknowledge === 'function') acknowledge();
    } catch (error) {
      app.log.error(error);
    } finally {
      waiting -= 1;
    }
  });

  // A change of access during the handshake found no connected socket to check.
  await recheck(app, socket);
  await replayAlerts(app, socket).catch((error) => dropConnection(app, socket, error));
}
