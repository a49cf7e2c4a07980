import { beforeEach, expect, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { expectSoon, signIn } from '../testing/person.js';
import { allRecords } from '../testing/records.js';
import { useServer } from '../testing/server.js';
import { ticketIn } from '../testing/statuses.js';

const server = useServer();
let crew;

beforeEach(async () => {
  crew = await createCrew(server);
});

test('a new person has no projects, and owns and manages the ones they make', async () => {
  const person = await signIn(server);
  expect(await person.call('GET', '/projects')).toEqual({ items: [], next: null });
  const made = [];
  for (const name of ['Ridge', 'Mill Pond', 'Quarry']) made.push(await person.call('POST', '/projects', { name }));

  expect(made[0]).toMatchObject({
    name: 'Ridge',
    description: null,
    ownerId: person.id,
    role: 'manager',
    archived: false,
    openTickets: 0,
  });
  expect(await person.list('/projects?limit=2')).toEqual(made);
});

test('members hear when the project, or the name of someone in it, changes', async () => {
  const socket = await crew.contractor.connect();
  await crew.manager.call('PATCH', crew.path, { name: 'Creek Bend II' });
  await crew.field.call('PATCH', '/me', { displayName: 'Site Lead' });
  await expectSoon(() => socket.heard('project:updated').length).toBeGreaterThanOrEqual(2);
  expect((await crew.contractor.call('GET', crew.path)).name).toBe('Creek Bend II');
});

test('only the owner archives a project, which can then be read but not changed', async () => {
  const ticket = await crew.ticket();
  const second = await crew.join('manager');
  expect((await second.send('PATCH', crew.path, { archived: true })).status).toBe(403);
  expect((await crew.manager.call('PATCH', crew.path, { archived: true })).archived).toBe(true);

  for (const reply of [
    await crew.field.send('POST', `${crew.path}/tickets`, PIN),
    await crew.contractor.tryMove(ticket, 'start'),
    await crew.field.send('POST', `/tickets/${ticket.id}/comments`, { text: 'Hello' }),
    await crew.manager.send('DELETE', crew.field.membershipPath),
    await crew.manager.send('PATCH', crew.path, { name: 'Other' }),
  ]) {
    expect(reply).toMatchObject({ status: 400, body: { code: 'archived' } });
  }
  await crew.contractor.call('POST', '/alerts/seen', {});
  expect((await crew.field.read(ticket)).receipt.seenAt).not.toBeNull();

  await crew.manager.call('PATCH', crew.path, { archived: false });
  expect((await crew.contractor.tryMove(ticket, 'start')).status).toBe(200);
});

test('only the owner deletes a project, by typing its name, and none of its records stay', async () => {
  const ticket = await ticketIn(crew, 'completed');
  await crew.field.call(
    'POST',
    `/tickets/${ticket.id}/comments`,
    { text: 'Looks good' },
    { 'idempotency-key': 'kept' },
  );
  const second = await crew.join('manager');
  const socket = await crew.field.connect();
  const untouched = await createCrew(server);

  expect((await second.send('DELETE', crew.path, { name: 'Creek Bend' })).status).toBe(403);
  expect((await crew.manager.send('DELETE', crew.path, { name: 'creek bend' })).status).toBe(400);
  await crew.manager.call('DELETE', crew.path, { name: 'Creek Bend' });

  expect(await socket.next('project:removed')).toEqual({ projectId: crew.project.id });
  const stored = JSON.stringify(await allRecords(server, { except: ['outgoingMails'] }));
  for (const id of [crew.project.id, ticket.id]) expect(stored).not.toContain(id);
  expect(stored).toContain(untouched.project.id);
});
