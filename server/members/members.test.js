import { beforeEach, expect, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { expectSoon, newAddress, signIn } from '../testing/person.js';
import { useServer } from '../testing/server.js';
import { ticketIn } from '../testing/statuses.js';
import { addProof } from '../testing/uploads.js';

const server = useServer();
let crew;

beforeEach(async () => {
  crew = await createCrew(server);
});

const invite = (email, role) => crew.manager.send('POST', `${crew.path}/members`, { email, role });
const remove = (person) => crew.manager.call('DELETE', person.membershipPath);
const giveRole = (person, role) => crew.manager.call('PATCH', person.membershipPath, { role });

test('an invited contractor can be assigned at once, and finds the ticket at their first sign-in', async () => {
  const email = newAddress('paving.crew');
  const { body: membership } = await invite(` ${email.toUpperCase()} `, 'contractor');
  expect(membership).toMatchObject({ status: 'invited', invitedEmail: email, displayName: 'Paving Crew' });
  expect(await crew.field.list(`${crew.path}/contractors`)).toContainEqual({
    id: membership.userId,
    displayName: 'Paving Crew',
  });
  const ticket = await crew.ticket({ assigneeId: membership.userId });

  const socket = await (await signIn(server, email)).connect();
  expect(await socket.next('ticket:sent')).toMatchObject({ ticket });
  expect(await crew.manager.list(`${crew.path}/members?limit=1`)).toContainEqual({ ...membership, status: 'active' });
});

test('someone who is connected hears of a project as soon as they are added', async () => {
  const person = await signIn(server);
  const socket = await person.connect();
  expect((await invite(person.email, 'contractor')).body.status).toBe('active');
  await crew.ticket({ assigneeId: person.id });

  expect(await socket.next('project:updated')).toEqual({ projectId: crew.project.id });
  expect((await socket.next('ticket:sent')).ticket.number).toBe(1);
});

test('a member cannot be invited again, and the owner stays a manager', async () => {
  const [owner] = await crew.manager.list(`${crew.path}/members`);
  const second = await crew.join('manager');
  expect((await invite(crew.manager.email, 'field')).status).toBe(400);
  expect((await second.send('PATCH', `${crew.path}/members/${owner.id}`, { role: 'field' })).status).toBe(400);
  expect((await second.send('DELETE', `${crew.path}/members/${owner.id}`)).status).toBe(400);
});

test("a manager cannot reach another project's member through their own", async () => {
  const other = await createCrew(server);
  expect((await other.manager.send('DELETE', crew.field.membershipPath.replace(crew.path, other.path))).status).toBe(
    404,
  );
});

test('a removed member loses routes, photos, alerts and live events at once', async () => {
  const { contractor } = crew;
  const ticket = await crew.ticket();
  const photo = await addProof(contractor, ticket);
  const [socket, witness] = [await contractor.connect(), await crew.field.connect()];
  await remove(contractor);
  await crew.field.move(ticket, 'cancel');

  for (const path of [crew.path, `${crew.path}/tickets`, `/tickets/${ticket.id}`, photo.url, photo.thumbnailUrl]) {
    expect((await contractor.send('GET', path)).status).toBe(404);
  }
  expect([await contractor.list('/projects'), await contractor.list('/alerts')]).toEqual([[], []]);
  expect(await socket.next('project:removed')).toEqual({ projectId: crew.project.id });
  await expectSoon(() => witness.heard('ticket:updated').map((news) => news.ticket.status)).toContain('cancelled');
  await socket.emitWithAck('alert:received', { id: ticket.id });
  expect([
    ...socket.heard('ticket:cancelled'),
    ...socket.heard('ticket:updated').filter((news) => news.ticket.assigneeRemoved),
  ]).toEqual([]);
  expect(await crew.field.list(`${crew.path}/people`)).toContainEqual({
    id: contractor.id,
    displayName: 'Contractor',
    role: 'contractor',
    status: 'removed',
  });
});

test('their open tickets are flagged and can be reassigned; coming back clears the flag', async () => {
  const [started, accepted, sent] = [
    await ticketIn(crew, 'in_progress'),
    await ticketIn(crew, 'accepted'),
    await crew.ticket(),
  ];
  const other = await crew.join('contractor');
  await remove(crew.contractor);

  expect(await crew.field.read(started)).toMatchObject({
    assigneeRemoved: true,
    status: 'in_progress',
    version: started.version,
  });
  expect((await crew.field.read(accepted)).assigneeRemoved).toBe(false);
  expect((await crew.field.tryMove(started, 'reassign', { assigneeId: crew.contractor.id })).status).toBe(400);
  expect(await crew.field.move(started, 'reassign', { assigneeId: other.id })).toMatchObject({
    status: 'sent',
    assigneeRemoved: false,
    round: 2,
  });

  await invite(crew.contractor.email, 'contractor');
  expect((await crew.contractor.read(sent)).assigneeRemoved).toBe(false);
});

test('a ticket sent while its contractor is being removed is refused or flagged, never stranded', async () => {
  const send = () =>
    crew.field.send('POST', `${crew.path}/tickets`, { ...PIN, send: true, assigneeId: crew.contractor.id });
  await send();
  await Promise.all([...Array.from({ length: 8 }, send), remove(crew.contractor), ...Array.from({ length: 8 }, send)]);
  const tickets = await crew.field.list(`${crew.path}/tickets`);
  expect(new Set(tickets.map(({ assigneeRemoved }) => assigneeRemoved))).toEqual(new Set([true]));
});

test('drafts follow a change of role, in the feed and on a connected socket', async () => {
  const person = await crew.join('field');
  const [socket, witness] = [await person.connect(), await crew.manager.connect()];
  const draft = await crew.ticket({ send: false });
  await witness.next('ticket:updated');
  const { cursor } = await person.call('GET', `${crew.path}/tickets`);

  await giveRole(person, 'manager');
  expect(await person.list(`${crew.path}/tickets?since=${cursor}`)).toMatchObject([{ id: draft.id }]);
  expect((await socket.next('ticket:updated')).ticket.id).toBe(draft.id);

  await giveRole(person, 'field');
  await crew.ticket({ send: false });
  const sent = await crew.ticket();
  expect((await socket.next('ticket:updated')).ticket.id).toBe(sent.id);
});

test('drafts reach the feed of someone who was removed and comes back as a manager', async () => {
  const person = await crew.join('field');
  const draft = await crew.ticket({ send: false });
  const { cursor } = await person.call('GET', `${crew.path}/tickets`);
  const members = await crew.manager.list(`${crew.path}/members`);
  await crew.manager.call('DELETE', `${crew.path}/members/${members.find(({ userId }) => userId === person.id).id}`);
  await crew.manager.call('POST', `${crew.path}/members`, { email: person.email, role: 'manager' });
  expect(await person.list(`${crew.path}/tickets?since=${cursor}`)).toMatchObject([{ id: draft.id }]);
});
