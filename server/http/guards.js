// Hooks for a route's `onRequest`, so that a refusal comes before the body is read.
import { canSeeTicket } from '../../domain/roles.js';
import { isId } from '../database/ids.js';
import { admit } from '../members/access.js';
import { findSession } from '../sign-in/sessions.js';
import { findTicket } from '../tickets/queries.js';
import { refuse } from './refusals.js';

/** Every route needs a session, unless its config says `public: true`. */
export function requireSessions(app) {
  for (const name of ['user', 'session', 'member', 'access', 'record']) app.decorateRequest(name, undefined);

  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.session = await findSession(app, token);
    if (!request.session) throw refuse.noSession();
    request.user = request.session.user;
  });
}

/** An id from the path. One that cannot exist is refused like one that does not. */
export function pathId(request, thing, parameter = 'id') {
  const id = request.params[parameter].toLowerCase();
  if (!isId(id)) throw refuse.notFound(thing);
  return id;
}

async function enter(request, projectId, { thing, may }) {
  request.member = await admit(request.server.db, { projectId, userId: request.user.id, may, thing });
  request.access = { projectId, may };
}

/** For /projects/:id. `may(member)` is a rule from domain/roles.js; without one, any member passes. */
export const inProject = (may) => async (request) => {
  await enter(request, pathId(request, 'project'), { may });
};

/** For a route whose :id names something in a project. `find(db, id)` gives it, with its `projectId`. */
export const onRecord = (thing, find, may) => async (request) => {
  request.record = await find(request.server.db, pathId(request, thing));
  if (!request.record) throw refuse.notFound(thing);
  await enter(request, request.record.projectId, { thing, may });
};

/** For a route on a ticket, or on what belongs to one: `find(db, id)` then gives that thing's ticket. */
export function onTicket(thing = 'ticket', find = findTicket) {
  const enterItsProject = onRecord(thing, find);
  return async (request) => {
    await enterItsProject(request);
    if (!canSeeTicket(request.record, request.member)) throw refuse.notFound(thing);
  };
}
