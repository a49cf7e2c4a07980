import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { describeError, isPassing } from '@/services/errors';
import { createClient } from '@/services/http/client';
import { whileAdvancing } from '@/services/http/whileAdvancing';
import { createTransport } from '@/services/outbox/transport';

async function clientOf(status, type, body) {
  const [asked, expired] = [[], []];
  const server = createServer((request, response) => {
    asked.push(request.url);
    response.writeHead(status, { 'content-type': type }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const client = createClient({ onExpired: (token) => expired.push(token) });
  const url = `http://127.0.0.1:${server.address().port}`;
  client.pointAt(url, 'token');
  return { ...client, url, asked, expired };
}

const failureOf = (request) =>
  request.then(
    () => expect.unreachable(),
    (error) => error,
  );

test('an upload has no deadline while it advances, and is given up after a minute without a byte', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const [shares, requests] = [[], []];
  whileAdvancing((options) => new Promise(() => requests.push(options)), { onProgress: (share) => shares.push(share) });
  const [{ timeout, signal, onUploadProgress }] = requests;
  for (const progress of [0.25, 0.5, 0.75]) {
    await vi.advanceTimersByTimeAsync(59_000);
    onUploadProgress({ progress });
  }
  expect([timeout, signal.aborted, shares]).toEqual([0, false, [0.25, 0.5, 0.75]]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(signal.aborted).toBe(true);
});

test('a request that was given up is retried', async () => {
  const { api } = await clientOf(200, 'application/json', '{}');
  expect(isPassing(await failureOf(api.get('/me', { signal: AbortSignal.abort() })))).toBe(true);
});

test.each([
  [200, 'text/html', '<html>Guest Wi-Fi</html>'],
  [401, 'text/html', '<html>Guest Wi-Fi</html>'],
  [200, 'text/plain', 'Log in first'],
  [200, 'application/json', '{"id":"portal","captive":true}'],
  [403, 'application/json', '{"error":"captive"}'],
])("a %i of %s that is not the API's confirms nothing and ends no session", async (...reply) => {
  const client = await clientOf(...reply);
  const item = { id: 'key', op: 'move', ticketId: 'ticket', payload: { action: 'start' }, version: 1 };
  for (const request of [() => createTransport(client)(item), () => client.fetchAll('/projects')]) {
    expect(describeError(await failureOf(request()))).toMatchObject({ offline: true, status: null });
  }
  expect(client.expired).toEqual([]);
});

test('a login page is not kept as an image', async () => {
  const { download } = await clientOf(200, 'text/html', '<html>Guest Wi-Fi</html>');
  await expect(download('/photos/1')).rejects.toThrow('login page');
});

test("the API's 401 names the token that has expired", async () => {
  const { api, expired } = await clientOf(401, 'application/json', '{"code":"no_session","message":"Sign in again."}');
  expect(describeError(await failureOf(api.get('/me')))).toMatchObject({ status: 401, message: 'Sign in again.' });
  expect(expired).toEqual(['token']);
});

test("an image's address cannot take the token to another server", async () => {
  const [own, other] = [await clientOf(200, 'image/png', ''), await clientOf(200, 'image/png', '')];
  await own.download(`${other.url}/photo`);
  expect([own.asked.length, other.asked]).toEqual([1, []]);
});

test('a photo whose file is gone is refused, not retried for ever', async () => {
  const transport = createTransport({ files: { uriOf: async () => null } });
  const error = await failureOf(transport({ op: 'photo', payload: { file: 'gone.jpg' } }, {}));
  expect([isPassing(error), error.message]).toEqual([false, 'This photo is no longer on this device.']);
});
