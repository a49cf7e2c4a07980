// Every route of the server, with a request that succeeds and the people it succeeds for.
import { createCrew, PIN } from './crew.js';
import { newAddress } from './person.js';
import { pictureForm } from './uploads.js';

const MANAGERS = ['owner', 'manager'];
const ASSIGNORS = [...MANAGERS, 'field'];
export const MEMBERS = [...ASSIGNORS, 'contractor'];
const SIGNED_IN = [...MEMBERS, 'outsider', 'removed'];
export const EVERYONE = [...SIGNED_IN, 'nobody'];

const PLAN = { name: 'Grading', swLat: 35.22, swLng: -80.85, neLat: 35.23, neLng: -80.84, opacity: 0.8 };
const EMAIL = { subject: 'Swale', sender: 'office@civil.example', body: 'Regrade it.', sentAt: '2027-01-04T10:00:00Z' };

const ticketFields = ({ crew }) => ({
  ...PIN,
  description: 'By the gate',
  priority: 'low',
  dueDate: '2027-03-01',
  planId: null,
  assigneeId: crew.contractor.id,
});

/** `body(scene)` is sent as JSON; `form` as a multipart form with a picture. */
export const ROUTES = {
  'GET /': { who: EVERYONE, isPage: true },
  'GET /app': { who: EVERYONE, isPage: true },
  'GET /app/*': { who: EVERYONE, isPage: true },
  'GET /openapi.json': { who: EVERYONE, isPage: true },
  'GET /health': { who: EVERYONE },
  'POST /auth/request': { who: EVERYONE, body: () => ({ email: newAddress() }) },
  'POST /auth/verify': { who: EVERYONE, body: () => ({ email: newAddress(), code: '000000' }) },
  'POST /auth/sign-out': { who: SIGNED_IN },
  'GET /me': { who: SIGNED_IN },
  'PATCH /me': {
    who: SIGNED_IN,
    body: () => ({ displayName: 'Lead', pushToken: 'a', notifications: { sound: false } }),
  },
  'GET /alerts': { who: SIGNED_IN },
  'POST /alerts/seen': { who: SIGNED_IN, body: ({ ticket }) => ({ ticketId: ticket.id }) },
  'GET /projects': { who: SIGNED_IN },
  'POST /projects': { who: SIGNED_IN, body: () => ({ name: 'Ridge', description: 'Phase 1' }) },
  'GET /projects/:id': { who: MEMBERS },
  'PATCH /projects/:id': {
    who: MANAGERS,
    body: ({ plan }) => ({ name: 'Ridge', description: 'Phase 2', archived: false, activePlanId: plan.id }),
  },
  'DELETE /projects/:id': { who: ['owner'], body: () => ({ name: 'Creek Bend' }) },
  'GET /projects/:id/people': { who: MEMBERS },
  'GET /projects/:id/contractors': { who: ASSIGNORS },
  'GET /projects/:id/members': { who: MANAGERS },
  'POST /projects/:id/members': { who: MANAGERS, body: () => ({ email: newAddress(), role: 'field' }) },
  'PATCH /projects/:id/members/:membershipId': { who: MANAGERS, body: () => ({ role: 'field' }) },
  'DELETE /projects/:id/members/:membershipId': { who: MANAGERS },
  'GET /projects/:id/plans': { who: MEMBERS },
  'POST /projects/:id/plans': { who: MANAGERS, form: PLAN },
  'PATCH /plans/:id': { who: MANAGERS, body: () => ({ ...PLAN, opacity: 0.5 }) },
  'DELETE /plans/:id': { who: MANAGERS },
  'GET /plans/:id/image': { who: MEMBERS },
  'GET /plans/:id/thumbnail': { who: MEMBERS },
  'GET /plans/:id/overlay': { who: MEMBERS },
  'GET /projects/:id/tickets': { who: MEMBERS },
  'POST /projects/:id/tickets': {
    who: ASSIGNORS,
    body: (scene) => ({ ...ticketFields(scene), id: undefined, send: true }),
  },
  'GET /tickets/:id': { who: MEMBERS },
  'PATCH /tickets/:id': {
    who: ASSIGNORS,
    body: (scene) => ({ ...ticketFields(scene), version: scene.ticket.version }),
  },
  'POST /tickets/:id/moves': {
    who: ASSIGNORS,
    body: ({ ticket }) => ({ action: 'cancel', version: ticket.version, note: 'No', assigneeId: null }),
  },
  'POST /tickets/:id/comments': { who: MEMBERS, body: () => ({ id: undefined, text: 'Any news?' }) },
  'POST /tickets/:id/photos': {
    who: ASSIGNORS,
    form: { id: '', kind: 'issue', takenAt: '2027-01-04T10:00:00Z', lat: 35.2, lng: -80.8 },
  },
  'GET /photos/:id': { who: MEMBERS },
  'GET /photos/:id/thumbnail': { who: MEMBERS },
  'GET /projects/:id/emails': { who: MANAGERS },
  'POST /projects/:id/emails': { who: MANAGERS, body: () => ({ ...EMAIL, subject: 'Culvert' }) },
  'GET /emails/:id': { who: MANAGERS },
  'DELETE /emails/:id': { who: MANAGERS },
  'GET /projects/:id/assistant': { who: MANAGERS },
  'POST /projects/:id/assistant': {
    who: MANAGERS,
    body: () => ({ question: 'Is the silt fence fixed?', timeZone: 'UTC' }),
  },
};

/** A project with one of everything that a route can name. */
export async function createScene(server) {
  const crew = await createCrew(server);
  const ticket = await crew.ticket();
  const [spare, photo, plan, email] = await Promise.all([
    crew.join('contractor'),
    crew.field.call('POST', `/tickets/${ticket.id}/photos`, await pictureForm({ kind: 'issue' })),
    crew.manager.call('POST', `${crew.path}/plans`, await pictureForm(PLAN)),
    crew.manager.call('POST', `${crew.path}/emails`, EMAIL),
  ]);
  const ids = { projects: crew.project.id, tickets: ticket.id, photos: photo.id, plans: plan.id, emails: email.id };
  return { crew, ticket, plan, ids: { ...ids, members: spare.membershipPath.split('/').at(-1) } };
}

/** The route's method, path and body, as `Person.send` takes them. */
export async function requestFor(route, scene) {
  const [method, pattern] = route.split(' ');
  const { body, form } = ROUTES[route];
  const path = pattern.replace('*', '').replace(/(\w+)\/:\w+/g, (_, things) => `${things}/${scene.ids[things]}`);
  return [method, path, form ? await pictureForm(form) : body?.(scene)];
}

export const routesOf = ({ app }) =>
  new Map(
    app.routeList.filter(({ method }) => method !== 'HEAD').map((route) => [`${route.method} ${route.url}`, route]),
  );
