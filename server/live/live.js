import { setImmediate, setTimeout } from 'node:timers/promises';
import { Server } from 'socket.io';
import { alertEventName } from '../../domain/alerts.js';
import { isPrivate } from '../../domain/roles.js';
import { MINUTE } from '../database/times.js';
import { repeatWhileRunning } from '../http/background.js';
import { isFromThisComputer } from '../http/fence.js';
import { authenticate, welcome } from './connection.js';
import { recheck, rooms } from './rooms.js';

const LARGEST_MESSAGE_BYTES = 100_000;
const WAIT_FOR_OTHER_SERVERS_MS = 1000;

function createAnnouncer(app, io) {
  const socketsOf = (userId) =>
    [...(io.sockets.adapter.rooms.get(rooms.user(userId)) ?? [])].flatMap((id) => io.sockets.sockets.get(id) ?? []);
  const recheckHere = (userIds) => Promise.all(userIds.flatMap(socketsOf).map((socket) => recheck(app, socket)));
  io.on('access:changed', (userIds, done) => recheckHere(userIds).then(() => done()));

  // A server that has died must not hold the request up.
  const recheckElsewhere = (userIds) =>
    Promise.race([
      io.serverSideEmitWithAck('access:changed', userIds).catch(() => {}),
      setTimeout(WAIT_FOR_OTHER_SERVERS_MS),
    ]);

  /** Resolves once these people's sockets, on every server, follow their sessions and memberships again. */
  const accessChanged = (userIds) => Promise.all([recheckHere(userIds), app.pool && recheckElsewhere(userIds)]);

  return {
    accessChanged,
    ticketUpdated(ticket) {
      const { projectId, creatorId } = ticket;
      const audience = isPrivate(ticket)
        ? [rooms.managers(projectId), rooms.member(projectId, creatorId)]
        : rooms.project(projectId);
      io.to(audience).emit('ticket:updated', { ticket });
    },
    alert: (userId, news) =>
      io.to(rooms.member(news.alert.projectId, userId)).emit(alertEventName(news.alert.kind), news),
    alertsSeen: (userId) => io.to(rooms.user(userId)).emit('alerts:seen', {}),
    projectUpdated: (projectId) => io.to(rooms.project(projectId)).emit('project:updated', { projectId }),
    async projectRemoved(projectId, userIds) {
      await accessChanged(userIds);
      io.to(userIds.map(rooms.user)).emit('project:removed', { projectId });
    },
  };
}

/** Adds Socket.IO to the server, and `app.live` to announce things through it. */
export async function attachLive(app) {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    allowRequest: (request, decide) => decide(null, app.settings.mode !== 'local' || isFromThisComputer(request)),
  });
  if (app.pool) app.addHook('onClose', await (await import('./postgres-adapter.js')).connectServers(app, io));
  io.use((socket, next) => authenticate(app, socket, next));
  io.on('connection', (socket) => welcome(app, socket));
  app.decorate('live', createAnnouncer(app, io));

  // Ends sessions that expired, and makes up for news that was lost between servers.
  repeatWhileRunning(app, MINUTE, async () => {
    for (const socket of io.sockets.sockets.values()) await recheck(app, socket).then(() => setImmediate());
  });

  app.addHook('preClose', async () => void io.engine.close());
}
