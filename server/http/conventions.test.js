import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { newAddress, Person, signIn } from '../testing/person.js';
import { serverForTest, useServer } from '../testing/server.js';

const server = useServer();

const asPerson = (person, { headers, ...request }) =>
  person.server.app.inject({ ...request, headers: { authorization: `Bearer ${person.token}`, ...headers } });

test.each([
  [{ host: 'localhost:3000', origin: 'http://localhost:8081' }, 200],
  [{ host: '[::1]:3000' }, 200],
  [{ host: 'tunnel.example' }, 403],
  [{ host: '127.0.0.1.rebind.example' }, 403],
  [{ origin: 'https://other.example' }, 403],
  [{ 'x-forwarded-for': '192.0.2.1' }, 403],
  [{ forwarded: 'for=192.0.2.1' }, 403],
  [{ via: '1.1 proxy' }, 403],
])('the stand-in answers %j with %i, and its sockets agree', async (headers, status) => {
  expect((await server.app.inject({ url: '/health', headers })).statusCode).toBe(status);
  const connecting = (await signIn(server)).connect({ extraHeaders: headers });
  expect(
    await connecting.then(
      () => 200,
      () => 403,
    ),
  ).toBe(status);
});

test.each([
  ['broken JSON', '{"name":', 'application/json', 400, 'not valid JSON'],
  ['a prototype', '{"name":"a","__proto__":{"role":"manager"}}', 'application/json', 400, 'not valid JSON'],
  ['no body', '', 'application/json', 400, 'JSON object'],
  ['deep nesting', `{"name":"a","x":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 'application/json', 400, 'nested'],
  ['over a megabyte', JSON.stringify({ name: 'a'.repeat(1_100_000) }), 'application/json', 413, 'too large'],
  ['another kind of body', 'name=a', 'text/plain', 415, 'Send JSON'],
])('%s is refused with its cause', async (_, payload, type, status, cause) => {
  const reply = await asPerson(await signIn(server), {
    method: 'POST',
    url: '/projects',
    payload,
    headers: { 'content-type': type },
  });
  expect([reply.statusCode, reply.json().message]).toEqual([status, expect.stringContaining(cause)]);
});

test.each(['/nowhere', '/tickets/%E0%A4%A', `/tickets/${'a'.repeat(500)}`])(
  '%s gets an error of the usual shape',
  async (path) => {
    const { status, body } = await (await signIn(server)).send('GET', path);
    expect([400, 404]).toContain(status);
    expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
  },
);

test('security headers suit the web app, and insist on HTTPS only where the server has it', async () => {
  const { headers } = await new Person(server).send('GET', '/me');
  const policy = headers.get('content-security-policy').split(';');
  expect(policy).toEqual(
    expect.arrayContaining(["script-src 'self'", "img-src 'self' blob: data:", "object-src 'none'"]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect([headers.get('x-content-type-options'), headers.get('strict-transport-security')]).toEqual(['nosniff', null]);

  const secure = await serverForTest({ mode: 'serve', env: { PUBLIC_URL: 'https://jobs.builder.example' } });
  expect((await new Person(secure).send('GET', '/health')).headers.get('strict-transport-security')).toContain(
    'max-age',
  );
});

test('a long list is compressed for a reader on another machine, and is not cached on the way', async () => {
  const crew = await createCrew(server);
  const tickets = [];
  for (let count = 0; count < 15; count += 1) tickets.push(await crew.ticket());
  const request = { url: `${crew.path}/tickets`, remoteAddress: '192.0.2.1' };
  const reply = await asPerson(crew.field, { ...request, headers: { 'accept-encoding': 'gzip, br' } });

  expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
  expect(JSON.parse(gunzipSync(reply.rawPayload)).items).toEqual(tickets);
  expect((await asPerson(crew.field, request)).json().items).toEqual(tickets);
});

test('a person gets 6,000 requests a minute, whatever others at the same address do', async () => {
  const [busy, neighbour] = [await signIn(server), await signIn(server)];
  // The clock stands still, so that a slow machine stays within the minute.
  vi.setSystemTime(Date.now());
  onTestFinished(() => vi.useRealTimers());
  const statuses = [];
  for (let round = 0; round < 60; round += 1) {
    const replies = await Promise.all(Array.from({ length: 100 }, () => asPerson(busy, { url: '/me' })));
    statuses.push(...replies.map((reply) => reply.statusCode));
  }
  const refused = await busy.send('GET', '/me');

  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_often' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await neighbour.send('GET', '/me')).status).toBe(200);
});

test('a person can send 300 invitations a day', async () => {
  const crew = await createCrew(server);
  const invite = () => crew.manager.send('POST', `${crew.path}/members`, { email: newAddress(), role: 'field' });
  await server.app.db.updateTable('quotas').set({ used: 299 }).where('key', 'like', `%${crew.manager.id}`).execute();
  expect([(await invite()).status, (await invite()).status]).toEqual([200, 429]);
});
