import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { eventually } from '../testing/person.js';
import { serverForTest } from '../testing/server.js';
import { QUICK_MAIL, startSmtp } from '../testing/smtp.js';

async function twoServers({ env, settings } = {}) {
  const first = await serverForTest({ env, settings });
  const second = await serverForTest({ env: { ...env, DATABASE_URL: first.settings.databaseUrl }, settings });
  return { first, second, crew: await createCrew(first) };
}

test('a socket on one server follows invitations, alerts, a removal and a sign-out made on another', async () => {
  const { second, crew } = await twoServers();
  const { contractor } = crew;
  await crew.manager.call('DELETE', contractor.membershipPath);
  const socket = await contractor.on(second).connect();

  await crew.manager.call('POST', `${crew.path}/members`, { email: contractor.email, role: 'contractor' });
  // Too large for one NOTIFY.
  const ticket = await crew.ticket({ description: '溝'.repeat(2000), title: '溝'.repeat(100) });
  expect(await socket.next('ticket:sent')).toMatchObject({ ticket });
  await crew.field.move(ticket, 'cancel', { note: '溝'.repeat(2000) });
  expect((await socket.next('ticket:cancelled')).alert.note).toHaveLength(2000);

  await crew.manager.call('DELETE', contractor.membershipPath);
  await crew.field.on(second).call('POST', `/tickets/${ticket.id}/comments`, { text: 'Not for them' });
  await socket.next('project:removed');
  const dropped = new Promise((resolve) => socket.on('disconnect', resolve));
  await contractor.call('POST', '/auth/sign-out');
  expect(await dropped).toBe('io server disconnect');
  expect(socket.heard('ticket:updated').filter((news) => news.ticket.commentCount > 0)).toEqual([]);
});

test('each key sent to both servers at once makes one ticket, and the numbers have no gaps', async () => {
  const { second, crew } = await twoServers();
  const send = (person, key) =>
    person.call(
      'POST',
      `${crew.path}/tickets`,
      { ...PIN, send: true, assigneeId: crew.contractor.id },
      { 'idempotency-key': `${key}` },
    );
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);
  const pairs = await Promise.all(
    numbers.map((key) => Promise.all([send(crew.field, key), send(crew.field.on(second), key)])),
  );

  for (const [here, there] of pairs) expect(here).toEqual(there);
  expect((await crew.field.list(`${crew.path}/tickets`)).map(({ number }) => number)).toEqual(numbers);
});

test('only one server sends each mail, also when the SMTP server is slower than the claim on it', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const mailTiming = { ...QUICK_MAIL, leaseMs: 9000 };
  smtp.delayMs = mailTiming.leaseMs + 1000;
  const { first, crew } = await twoServers({ env: { SMTP_URL: smtp.url }, settings: { mailTiming } });
  const ticket = await crew.ticket();

  await eventually(async () => expect((await crew.field.read(ticket)).receipt.emailedAt).not.toBeNull());
  await eventually(async () =>
    expect(await first.app.db.selectFrom('outgoingMails').select('id').execute()).toEqual([]),
  );
  expect(smtp.taken.map(({ subject }) => subject.split(' ')[1]).sort()).toEqual(['invited', 'invited', 'sent']);
});

test('a server that lost its link to the others has its clients catch up, and hears again, time after time', async () => {
  const { first, second, crew } = await twoServers();
  const cutLinks = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
  for (let outage = 0; outage < 3; outage += 1) {
    const socket = await crew.contractor.on(second).connect();
    await eventually(async () => {
      await crew.manager.call('PATCH', crew.path, {});
      expect(socket.heard('project:updated')).not.toEqual([]);
    });
    await cutLinks.execute(first.app.db);
    await eventually(() => expect(socket.connected).toBe(false));
  }
});
