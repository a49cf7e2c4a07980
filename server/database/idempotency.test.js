import { beforeEach, expect, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { expectSoon } from '../testing/person.js';
import { useServer } from '../testing/server.js';

const server = useServer();
const KEY = { 'idempotency-key': 'first-try' };
let crew;

beforeEach(async () => {
  crew = await createCrew(server);
});

const send = (person, fields) =>
  person.send('POST', `${crew.path}/tickets`, { ...PIN, send: true, assigneeId: crew.contractor.id, ...fields }, KEY);

const together = (count, request) => Promise.all(Array.from({ length: count }, request));

test('the same key, sent side by side, makes one ticket, one alert and one announcement', async () => {
  // Once this one has been replayed, the replay is over and cannot repeat a later alert.
  await crew.ticket();
  const socket = await crew.contractor.connect();
  await socket.next('ticket:sent');
  const replies = await together(12, () => send(crew.field));
  await crew.ticket();

  for (const reply of replies) expect([reply.status, reply.body]).toEqual([200, replies[0].body]);
  expect(await crew.contractor.list('/alerts')).toMatchObject([3, 2, 1].map((ticketNumber) => ({ ticketNumber })));
  await expectSoon(() =>
    socket
      .heard('ticket:sent')
      .map(({ ticket }) => ticket.number)
      .filter((number) => number > 1)
      .sort(),
  ).toEqual([2, 3]);
});

test('a repeated move gets its first answer and no 409, also after a restart and later changes', async () => {
  const ticket = await crew.ticket();
  const start = () => crew.contractor.tryMove(ticket, 'start', {}, KEY);
  const [first, twin] = await together(2, start);
  await crew.field.move(first.body, 'cancel');
  await server.restart();

  expect(twin.body).toEqual(first.body);
  expect((await start()).body).toEqual(first.body);
  expect((await crew.field.read(ticket)).events.map(({ action }) => action)).toEqual(['send', 'start', 'cancel']);
});

test('a refusal does not use the key up', async () => {
  expect((await send(crew.field, { assigneeId: crew.field.id })).status).toBe(400);
  expect((await send(crew.field)).body).toMatchObject({ number: 1 });
});

test("one person's key is nothing to another", async () => {
  await send(crew.field);
  expect((await send(crew.manager)).body).toMatchObject({ number: 2, creatorId: crew.manager.id });
});

test('creating and deleting a project can be repeated too', async () => {
  const made = await together(5, () => crew.field.call('POST', '/projects', { name: 'Ridge' }, KEY));
  expect(new Set(made.map(({ id }) => id)).size).toBe(1);

  const remove = () => crew.manager.send('DELETE', crew.path, { name: 'Creek Bend' }, KEY);
  const replies = [...(await together(5, remove)), await remove()];
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
});

test('a repeated "mark all read" leaves newer alerts unread', async () => {
  await crew.ticket();
  await crew.contractor.call('POST', '/alerts/seen', {}, KEY);
  await crew.ticket();
  await crew.contractor.call('POST', '/alerts/seen', {}, KEY);
  expect(await crew.contractor.list('/alerts')).toMatchObject([{ seenAt: null }, { seenAt: expect.any(String) }]);
});
