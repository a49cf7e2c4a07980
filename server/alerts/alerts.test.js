import { beforeEach, expect, test } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { expectSoon } from '../testing/person.js';
import { useServer } from '../testing/server.js';

const server = useServer();
const A_TIME = expect.stringMatching(/^\d{4}-.+Z$/);
let crew;

beforeEach(async () => {
  crew = await createCrew(server);
});

const receive = (socket, { alert }) => socket.emitWithAck('alert:received', { id: alert.id });

test('alerts are sent again on each connect, also after a restart, until a device has received them', async () => {
  const [first, second] = [await crew.ticket(), await crew.ticket()];
  await server.restart();
  const phone = await crew.contractor.connect();
  const missed = [await phone.next('ticket:sent'), await phone.next('ticket:sent')];
  expect(missed).toMatchObject([{ ticket: first }, { ticket: second }]);
  expect(missed.map(({ alert }) => alert).reverse()).toEqual(await crew.contractor.list('/alerts'));

  await receive(phone, missed[0]);
  const again = await crew.contractor.connect({ transports: ['polling'] });
  expect(await again.next('ticket:sent')).toEqual(missed[1]);
});

test('a long backlog is replayed whole, listed newest first, and can be read at once', async () => {
  await crew.tickets(230);
  const phone = await crew.contractor.connect();
  await expectSoon(() => new Set(phone.heard('ticket:sent').map(({ alert }) => alert.id)).size).toBe(230);

  await crew.contractor.call('POST', '/alerts/seen', {});
  const alerts = await crew.contractor.list('/alerts');
  expect(alerts).toMatchObject(
    Array.from({ length: 230 }, (_, index) => ({ ticketNumber: 230 - index, seenAt: A_TIME })),
  );
});

test('the sender sees Delivered and Seen arrive live, and the version stays', async () => {
  const [sender, phone, tablet] = await Promise.all(
    [crew.field, crew.contractor, crew.contractor].map((person) => person.connect()),
  );
  const ticket = await crew.ticket();
  expect((await sender.next('ticket:updated')).ticket.receipt).toEqual({
    emailedAt: null,
    deliveredAt: null,
    seenAt: null,
  });

  const news = await phone.next('ticket:sent');
  await receive(phone, news);
  const delivered = (await sender.next('ticket:updated')).ticket;
  expect(delivered).toMatchObject({
    version: 1,
    updatedAt: ticket.updatedAt,
    receipt: { deliveredAt: A_TIME, seenAt: null },
  });

  await receive(tablet, news);
  await crew.contractor.call('POST', '/alerts/seen', { ticketId: ticket.id });
  const seen = (await sender.next('ticket:updated')).ticket;
  expect(seen).toMatchObject({ version: 1, receipt: { deliveredAt: delivered.receipt.deliveredAt, seenAt: A_TIME } });
  expect(await tablet.next('alerts:seen')).toEqual({});
});

test("nobody else can mark a person's alert", async () => {
  const ticket = await crew.ticket();
  const [alert] = await crew.contractor.list('/alerts');
  await receive(await crew.manager.connect(), { alert });
  await crew.manager.call('POST', '/alerts/seen', { ticketId: ticket.id });
  expect(await crew.contractor.list('/alerts')).toMatchObject([{ deliveredAt: null, seenAt: null }]);
});

test.each(['the same contractor', 'another'])('after reassigning to %s, only the new alert counts', async (who) => {
  const next = who === 'another' ? await crew.join('contractor') : crew.contractor;
  const sent = await crew.ticket();
  const [old] = await crew.contractor.list('/alerts');
  const declined = await crew.contractor.move(sent, 'decline', { note: 'No crew this week' });
  await crew.field.move(declined, 'reassign', { assigneeId: next.id });

  await receive(await crew.contractor.connect(), { alert: old });
  await crew.field.call('POST', '/alerts/seen', {});
  expect((await crew.field.read(sent)).receipt.deliveredAt).toBeNull();
  expect(await crew.field.list('/alerts')).toMatchObject([{ kind: 'declined', note: 'No crew this week' }]);

  await next.call('POST', '/alerts/seen', {});
  expect((await crew.field.read(sent)).receipt).toMatchObject({ deliveredAt: A_TIME, seenAt: A_TIME });
});

test('alerts for a creator who was removed go to every manager', async () => {
  const second = await crew.join('manager');
  const ticket = await crew.ticket();
  await crew.manager.call('DELETE', crew.field.membershipPath);
  await crew.contractor.move(ticket, 'decline', { note: 'Not ours' });

  for (const manager of [crew.manager, second])
    expect(await manager.list('/alerts')).toMatchObject([{ kind: 'declined' }]);
  expect(await crew.field.list('/alerts')).toEqual([]);
});
