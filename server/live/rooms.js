import { canManage } from '../../domain/roles.js';
import { membershipsOf } from '../members/queries.js';
import { findSession } from '../sign-in/sessions.js';

export const rooms = {
  user: (userId) => `user:${userId}`,
  project: (projectId) => `project:${projectId}`,
  managers: (projectId) => `managers:${projectId}`,
  /** One person, for as long as they are in the project. */
  member: (projectId, userId) => `member:${projectId}:${userId}`,
};

const roomsOf = (member) => [
  rooms.project(member.projectId),
  rooms.member(member.projectId, member.userId),
  ...(canManage(member) ? [rooms.managers(member.projectId)] : []),
];

export const sessionOf = (app, socket) => findSession(app, socket.handshake.auth.token);

export async function joinRooms(app, socket) {
  const { userId } = socket.data;
  const memberships = await membershipsOf(app.db, { userId });
  const wanted = new Set([socket.id, rooms.user(userId), ...memberships.flatMap(roomsOf)]);
  for (const room of socket.rooms) if (!wanted.has(room)) socket.leave(room);
  socket.join([...wanted]);
}

/** Unlike a disconnect, a closed connection makes the client try again. */
export function dropConnection(app, socket, error) {
  app.log.error(error);
  socket.conn.close();
}

/**
 * Brings a connected socket in step with its session and memberships. It reads them afresh, one check after another,
 * so it does not matter in which order the news of two changes arrives.
 */
export function recheck(app, socket) {
  const check = async () => ((await sessionOf(app, socket)) ? joinRooms(app, socket) : socket.disconnect(true));
  socket.lastCheck = Promise.resolve(socket.lastCheck)
    .then(() => socket.connected && check())
    .catch((error) => dropConnection(app, socket, error));
  return socket.lastCheck;
}
