// The sample is made by the services that make users' records, with the clock set back.
import { readFile } from 'node:fs/promises';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { unseenAlerts } from '../alerts/queries.js';
import { stamp } from '../alerts/receipts.js';
import { newId } from '../database/ids.js';
import { HOUR, timeIn } from '../database/times.js';
import { pasteEmail } from '../emails/emails.js';
import { addMember } from '../members/members.js';
import { addPhoto } from '../photos/photos.js';
import { addPlan } from '../plans/plans.js';
import { createProject } from '../projects/projects.js';
import { updateUser } from '../sign-in/user-queries.js';
import { ensureUser } from '../sign-in/users.js';
import { addComment } from '../tickets/comments.js';
import { createTicket } from '../tickets/create.js';
import { moveTicket } from '../tickets/move.js';
import { loadTicket } from '../tickets/store.js';
import { SAMPLE_EMAILS } from './emails.js';
import { SAMPLE_PEOPLE } from './people.js';
import { drawPhoto } from './photos.js';
import { PLAN_BOUNDS, PLAN_IMAGE, pointAt } from './site.js';
import { SAMPLE_TICKETS } from './tickets.js';

const PROJECT = {
  name: 'Heron Creek Phase 1',
  description: 'A sample subdivision: 70 lots, three streets and a pond.',
};
const STARTED_HOURS_AGO = 300;

const ago = (hours) => timeIn(-hours * HOUR);

/** Gives `users` by name, and `as(name, hoursAgo)`: what a service needs to act as that person then. */
async function gatherCrew(app) {
  const now = ago(STARTED_HOURS_AGO);
  const users = {};
  const project = await app.write({ now }, async (tx) => {
    for (const [name, { email, displayName }] of Object.entries(SAMPLE_PEOPLE)) {
      users[name] = await ensureUser(tx, email);
      await updateUser(tx.db, users[name].id, { displayName, firstSignInAt: now });
    }
    return createProject(tx, users.manager, PROJECT);
  });
  const as = (name, hoursAgo) => ({
    files: app.files,
    write: (work) => app.write({ projectId: project.id, userId: users[name].id, now: ago(hoursAgo) }, work),
  });
  const { manager, ...others } = SAMPLE_PEOPLE;
  for (const person of Object.values(others))
    await as('manager', STARTED_HOURS_AGO).write((tx) => addMember(tx, person));
  return { users, as };
}

/** Everyone's phone got the alerts, so none is mailed. Whoever acts on a ticket has seen theirs. */
async function receiveAlerts(tx, users, ticketId) {
  for (const { id: userId } of Object.values(users)) {
    const steps = userId === tx.member.userId ? ['deliveredAt', 'seenAt'] : ['deliveredAt'];
    for (const { id } of await unseenAlerts(tx.db, userId, ticketId)) await stamp(tx, id, steps);
  }
}

async function play({ users, as }, { id, spot, scene, to, due, steps, ...fields }, step) {
  const [hoursAgo, who, action, note] = step;
  const actor = as(who, hoursAgo);
  const isFirst = step === steps[0];

  async function photograph(kind) {
    const bytes = await drawPhoto(scene, { fixed: kind === 'completion' });
    await addPhoto(actor, id, { bytes, kind, takenAt: ago(hoursAgo + 0.1), ...pointAt([spot[0] - 6, spot[1] + 8]) });
  }

  async function act(tx) {
    if (action === 'comment') return addComment(tx, id, { text: note });
    if (!isFirst) return moveTicket(tx, id, { action, note, version: (await loadTicket(tx, id)).version });
    const dueDate = due === undefined ? null : formatISO(addDays(new Date(), due), { representation: 'date' });
    return createTicket(tx, {
      id,
      ...fields,
      ...pointAt(spot),
      dueDate,
      assigneeId: users[to]?.id,
      send: action === 'send',
    });
  }

  if (action === 'complete') await photograph('completion');
  await actor.write((tx) => act(tx).then(() => receiveAlerts(tx, users, id)));
  if (isFirst && scene) await photograph('issue');
}

export async function createSampleProject(app) {
  const crew = await gatherCrew(app);
  const plan = { name: 'C-101 Grading and drainage', ...PLAN_BOUNDS, opacity: 1, bytes: await readFile(PLAN_IMAGE) };
  await addPlan(crew.as('manager', STARTED_HOURS_AGO), plan);

  const tickets = SAMPLE_TICKETS.map((ticket) => ({ ...ticket, id: newId() }));
  const history = tickets.flatMap((ticket) => ticket.steps.map((step) => ({ ticket, step })));
  for (const { ticket, step } of history.sort((a, b) => b.step[0] - a.step[0])) await play(crew, ticket, step);

  for (const { hoursAgo, ...email } of SAMPLE_EMAILS) {
    await crew.as('manager', hoursAgo).write((tx) => pasteEmail(tx, { ...email, sentAt: ago(hoursAgo) }));
  }
}
