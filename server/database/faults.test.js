import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { eventually, Person } from '../testing/person.js';
import { startPostgres } from '../testing/postgres.js';
import { postgresUrl, serverForTest } from '../testing/server.js';
import { deleteExpired } from './expiry.js';
import { MINUTE, timeIn } from './times.js';

const sendTicket = (crew, key) =>
  crew.field.send(
    'POST',
    `${crew.path}/tickets`,
    { ...PIN, description: 'x'.repeat(2000), send: true, assigneeId: crew.contractor.id },
    { 'idempotency-key': `ticket-${key}` },
  );

async function fillTheDisk() {
  const server = await serverForTest();
  const limitPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.app.db);
  return { server, code: 'disk_full', status: 507, begin: () => limitPages(1), end: () => limitPages(1_000_000) };
}

async function stopPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const server = await serverForTest({ env: { DATABASE_URL: postgres.url } });
  return { server, code: 'unavailable', status: 503, begin: postgres.pause, end: postgres.resume };
}

test(`${postgresUrl ? 'a lost database' : 'a full disk'} gives a clear error, and a retry stores each ticket once`, async () => {
  const { server, code, status, begin, end } = await (postgresUrl ? stopPostgres() : fillTheDisk());
  server.app.log.level = 'silent';
  const crew = await createCrew(server);
  const sendAll = () => Promise.all(Array.from({ length: 20 }, (_, key) => sendTicket(crew, key)));
  const acknowledged = await sendTicket(crew, 0);

  await begin();
  const failures = (await sendAll()).filter((reply) => reply.status !== 200);
  await end();

  expect(failures.length).toBeGreaterThan(10);
  for (const reply of failures)
    expect(reply).toMatchObject({ status, body: { code, message: expect.stringContaining('Try again') } });
  await eventually(() => new Person(server).call('GET', '/health'));
  const retries = await sendAll();
  expect(retries[0].body).toEqual(acknowledged.body);
  expect(retries.map(({ body }) => body.number).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 20 }, (_, at) => at + 1),
  );
  expect(await crew.contractor.list('/alerts')).toHaveLength(20);
});

test('a write that fails halfway is undone and unannounced, and those committed with it stand', async () => {
  const server = await serverForTest();
  const { project } = await createCrew(server);
  const announced = [];
  const write = (key) =>
    server.app.write({ projectId: project.id }, async (tx) => {
      await tx.db
        .insertInto('quotas')
        .values({ key, expiresAt: timeIn(-MINUTE) })
        .execute();
      tx.afterCommit(() => announced.push(key));
      if (key === 'b') await sql`select no_such_column from quotas`.execute(tx.db);
    });

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(write));

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(announced).toEqual(['a', 'c']);
  const stored = server.app.db.selectFrom('quotas').select('key').where('key', 'in', ['a', 'b', 'c']).orderBy('key');
  expect(await stored.execute()).toEqual([{ key: 'a' }, { key: 'c' }]);
  await deleteExpired(server.app);
  expect(await stored.execute()).toEqual([]);
});

test('a commit waits for the disk', async () => {
  const { app } = await serverForTest();
  const { rows } = await sql.raw(postgresUrl ? 'show synchronous_commit' : 'pragma synchronous').execute(app.db);
  expect(rows).toEqual([postgresUrl ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

test('shutting down finishes a running write, and lets sockets know to come back', async () => {
  const server = await serverForTest();
  const crew = await createCrew(server);
  const socket = await crew.contractor.connect();
  const dropped = new Promise((resolve) => socket.on('disconnect', resolve));
  const { write } = server.app;
  let stopping;
  vi.spyOn(server.app, 'write').mockImplementationOnce(async (...request) => {
    stopping = server.stop();
    await dropped;
    return write(...request);
  });

  const ticket = await crew.ticket();
  await stopping;
  await server.restart();

  expect(await dropped).toBe('transport close');
  expect(await crew.field.list(`${crew.path}/tickets`)).toEqual([ticket]);
});
