import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { useServer } from '../testing/server.js';

const server = useServer();
let crew;
let create;

beforeEach(async () => {
  crew = await createCrew(server);
  create = (fields, person = crew.field) => person.send('POST', `${crew.path}/tickets`, { ...PIN, ...fields });
});

test('a sent ticket is numbered, has one event and alerts its contractor at once', async () => {
  const socket = await crew.contractor.connect();
  const ticket = await crew.ticket({ priority: 'urgent', dueDate: '2027-03-01', description: ' By the gate ' });

  expect(ticket).toMatchObject({
    ...PIN,
    number: 1,
    status: 'sent',
    version: 1,
    dueDate: '2027-03-01',
    description: 'By the gate',
  });
  expect(await socket.next('ticket:sent')).toMatchObject({
    ticket,
    alert: { kind: 'sent', actorName: 'Field', projectName: 'Creek Bend', ticketNumber: 1, priority: 'urgent' },
  });
  expect((await crew.contractor.read(ticket)).events).toMatchObject([
    { action: 'send', fromStatus: 'draft', toStatus: 'sent', actorId: crew.field.id, assigneeId: crew.contractor.id },
  ]);
});

test('a draft is for its creator and managers only, also once it is cancelled', async () => {
  const people = [crew.field, crew.manager, await crew.join('field'), crew.contractor];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  const draft = await crew.ticket({ send: false });
  await crew.field.move(draft, 'cancel');
  const sent = await crew.ticket();

  for (const [index, person] of people.entries()) {
    const maySee = index < 2;
    expect((await person.send('GET', `/tickets/${draft.id}`)).status).toBe(maySee ? 200 : 404);
    expect(await person.list(`${crew.path}/tickets`)).toHaveLength(maySee ? 2 : 1);
    expect(await person.list(`${crew.path}/tickets?since=0`)).toHaveLength(maySee ? 2 : 1);
    for (const { id } of maySee ? [draft, draft, sent] : [sent]) {
      expect((await sockets[index].next('ticket:updated')).ticket.id).toBe(id);
    }
  }
});

test("only one of the project's contractors can be given a ticket, and a refusal uses no number", async () => {
  const stranger = (await createCrew(server)).contractor;
  for (const assigneeId of [undefined, crew.manager.id, stranger.id, randomUUID()]) {
    expect(await create({ assigneeId, send: true })).toMatchObject({
      status: 400,
      body: { fields: { assigneeId: expect.any(String) } },
    });
  }
  expect((await create({ assigneeId: stranger.id })).status).toBe(400);
  expect((await crew.ticket()).number).toBe(1);
});

test('tickets sent side by side, some refused, are numbered without gaps', async () => {
  const replies = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      create({ send: true, assigneeId: index % 3 ? crew.contractor.id : crew.field.id }),
    ),
  );
  const numbers = replies.filter(({ status }) => status === 200).map(({ body }) => body.number);

  expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  expect(await crew.contractor.list('/alerts')).toHaveLength(40);
  expect((await crew.manager.call('GET', crew.path)).openTickets).toBe(40);
});

test("a device's own ticket or comment id never doubles, and cannot take over another's", async () => {
  const id = randomUUID();
  const tickets = await Promise.all([crew.ticket({ id }), crew.ticket({ id }), crew.ticket({ id: id.toUpperCase() })]);
  expect(tickets).toMatchObject(Array(3).fill({ id, number: 1 }));
  expect(await crew.contractor.list('/alerts')).toHaveLength(1);
  expect((await create({ id }, crew.manager)).status).toBe(400);
  expect((await crew.ticket()).number).toBe(2);

  const comment = (person) => person.send('POST', `/tickets/${id}/comments`, { id, text: 'Gate code is 4411' });
  const [first, second] = await Promise.all([comment(crew.field), comment(crew.field)]);
  expect(second.body).toEqual(first.body);
  expect((await comment(crew.contractor)).status).toBe(400);
  expect(await crew.field.read({ id })).toMatchObject({ version: 1, commentCount: 1, comments: [first.body] });
});

test('a ticket whose plan has been deleted is still taken', async () => {
  expect(await crew.ticket({ planId: randomUUID() })).toMatchObject({ status: 'sent', planId: null });
});

test('a refusal names each wrong field', async () => {
  const { status, body } = await create({ title: 'ab', lat: 91, dueDate: '2027-02-30' });
  expect(status).toBe(400);
  expect(body.message).toBe('The title needs at least 3 characters.');
  expect(Object.keys(body.fields).sort()).toEqual(['dueDate', 'lat', 'title']);
});
