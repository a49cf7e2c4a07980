import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../database/times.js';
import { newAddress, Person } from '../testing/person.js';
import { allRecords } from '../testing/records.js';
import { serverForTest } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';

let smtp;
let server;
let email;

beforeEach(async () => {
  smtp = await startSmtp();
  onTestFinished(smtp.close);
  server = await serverForTest({
    mode: 'serve',
    env: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://jobs.builder.example' },
  });
  email = newAddress();
});

const request = (address = email, headers) =>
  new Person(server).send('POST', '/auth/request', { email: address }, headers);
const verify = (code, address = email) => new Person(server).send('POST', '/auth/verify', { email: address, code });
const guessWrong = (times) => Promise.all(Array.from({ length: times }, () => verify('000000')));
const statuses = (replies) => replies.map(({ status }) => status).sort();

async function newCode(address = email) {
  expect((await request(address)).status).toBe(200);
  return smtp.mailsTo(address, /code/).at(-1).text.match(/\d{6}/)[0];
}

function letTimePass(ms) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });
  onTestFinished(() => vi.useRealTimers());
}

test('a mailed code works once, for its own address, and neither it nor the token is stored', async () => {
  const code = await newCode();
  expect(JSON.stringify(await allRecords(server))).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect((await verify(code, newAddress())).status).toBe(400);

  const replies = await Promise.all([verify(code), verify(code), verify(code)]);
  expect(statuses(replies)).toEqual([200, 400, 400]);
  const session = replies.find(({ status }) => status === 200).body;
  expect(await new Person(server, session).call('GET', '/me')).toMatchObject({ email });
  expect(JSON.stringify(await allRecords(server))).not.toContain(session.token);
});

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes a code gives %i', async (minutes, status) => {
  const code = await newCode();
  letTimePass(minutes * MINUTE);
  expect((await verify(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gives %i', async (tries, status) => {
  const code = await newCode();
  await guessWrong(tries);
  expect((await verify(code)).status).toBe(status);
});

test('a new code replaces the old one', async () => {
  const [old, fresh] = [await newCode(), await newCode()];
  expect([(await verify(old)).status, (await verify(fresh)).status]).toEqual([400, 200]);
});

test("neither a resend nor a restart resets an address's wrong guesses", async () => {
  await newCode();
  expect(statuses(await guessWrong(14))).toEqual([...Array(10).fill(400), ...Array(4).fill(429)]);
  await server.restart();
  const refused = await verify(await newCode());
  expect(refused.body.message).toMatch(/^Too many wrong codes\. Try again in \d+ minutes\.$/);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);

  letTimePass(61 * MINUTE);
  expect((await verify(await newCode())).status).toBe(200);
});

test('an address gets five codes in a quarter of an hour', async () => {
  expect(statuses(await Promise.all(Array.from({ length: 7 }, () => request())))).toEqual([
    200, 200, 200, 200, 200, 429, 429,
  ]);
  expect(smtp.mailsTo(email)).toHaveLength(5);
});

test('a crew of forty behind one router signs in, each after a slip', async () => {
  const signInWithSlip = async (address) => {
    const code = await newCode(address);
    await verify('000000', address);
    return verify(code, address);
  };
  expect(statuses(await Promise.all(Array.from({ length: 40 }, () => signInWithSlip(newAddress()))))).toEqual(
    Array(40).fill(200),
  );
});

test('a client is limited by its own address, which only a trusted proxy can vouch for', async () => {
  const from = (address) => request(newAddress(), { 'x-forwarded-for': address });
  const useUp = () =>
    server.app.db.updateTable('quotas').set({ used: 600 }).where('key', 'like', 'codes-from:%').execute();
  await from('192.0.2.1').then(useUp);
  expect((await from('192.0.2.2')).status).toBe(429);

  await server.restart({ trustProxy: ['127.0.0.1'] });
  await from('192.0.2.1').then(useUp);
  expect([(await from('192.0.2.1')).status, (await from('192.0.2.2')).status]).toEqual([429, 200]);
});

test('sign-up can be kept to listed domains and invited people, without telling who is known', async () => {
  await server.restart({ signUpDomains: ['site.example'] });
  const manager = new Person(server, (await verify(await newCode())).body);
  const outsider = 'crew@paving.example';
  expect((await request(outsider)).body).toEqual({ sentTo: 'email' });
  expect(smtp.mailsTo(outsider)).toEqual([]);

  const project = await manager.call('POST', '/projects', { name: 'Ridge' });
  await manager.call('POST', `/projects/${project.id}/members`, { email: outsider, role: 'contractor' });
  expect((await verify(await newCode(outsider), outsider)).status).toBe(200);
});

test('a code that could not be mailed is said so, and is not logged', async () => {
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => log.mockRestore());
  smtp.isFailing = true;
  expect((await request()).body.message).toBe('The code could not be mailed. Try again shortly.');
  expect(log.mock.calls.join()).toContain('was not mailed');
  expect(log.mock.calls.join()).not.toMatch(new RegExp(`\\b${smtp.offered[0].text.match(/\d{6}/)[0]}\\b`));
});

test('without SMTP the code is on the console', async () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => print.mockRestore());
  await server.restart({ smtpUrl: undefined });
  expect((await request()).body).toEqual({ sentTo: 'console' });
  expect((await verify(print.mock.lastCall[0].match(/code is (\d{6})/)[1])).status).toBe(200);
});
