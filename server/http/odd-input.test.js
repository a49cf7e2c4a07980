import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signIn } from '../testing/person.js';
import { allRecords } from '../testing/records.js';
import { createScene, requestFor, ROUTES } from '../testing/routes.js';
import { serverForTest } from '../testing/server.js';
import { errorShape } from './shapes.js';

const RUNS = { seed: 7, numRuns: 50, endOnFailure: true };

// With no mail going out, nothing but the requests changes the records.
const QUIET = { env: { RATE_LIMITS: 'off' }, settings: { mailTiming: { pollMs: 3_600_000 } } };

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'abc\0def',
    'half \ud83d pair',
    "'; drop table users; --",
    '%',
    '%00',
    '../..',
    '<script>',
  ),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
    '-1',
    '9'.repeat(30),
    '0000-00-00',
    'a\r\nb',
    '🚧'.repeat(1500),
  ),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.uuid(),
);

const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(null, undefined, true, 0, -1, 0.5, 2 ** 31, 1e308, 5e-324, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

const inUrl = (text) => encodeURIComponent(text.toWellFormed().slice(0, 300).toWellFormed());

function withField(body, pick, value) {
  const names = body instanceof FormData ? [...body.keys()] : Object.keys(body ?? { any: 0 });
  const name = names[pick % names.length];
  if (!(body instanceof FormData)) return { ...body, [name]: value };
  body.set(
    name,
    name === 'file'
      ? new Blob([String(JSON.stringify(value))])
      : typeof value === 'string'
        ? value
        : JSON.stringify(value),
  );
  return body;
}

/** Each spoils one part of a good request, so that the rest of it gets as far in as it can. */
const oddField = fc
  .tuple(fc.nat(), oddValue)
  .map(([pick, value]) => ([method, path, body]) => [method, path, withField(body, pick, value)]);
const oddBody = oddValue.map((value) => ([method, path]) => [method, path, value]);
const oddId = oddText.map((text) => ([method, path, body]) => [
  method,
  path.replace(/[\da-f-]{36}(?=(\/[a-z]+)?$)/, `x${inUrl(text)}`),
  body,
]);
const oddQuery = fc
  .tuple(fc.constantFrom('after', 'since', 'limit', 'q', 'brief', 'limit=1&limit'), oddText)
  .map(([name, text]) => ([method, path, body]) => [method, `${path}?${name}=${inUrl(text)}`, body]);

test.each(Object.keys(ROUTES).filter((route) => !ROUTES[route].isPage))(
  '%s meets odd input with no 5xx, and a refusal changes nothing',
  async (route) => {
    const server = await serverForTest(QUIET);
    const scene = await createScene(server);
    const spoilers = route.startsWith('GET')
      ? [oddId, oddQuery, oddQuery]
      : [oddField, oddField, oddField, oddBody, oddId];
    let person = scene.crew.manager;

    const property = fc.asyncProperty(fc.oneof(...spoilers), async (spoil) => {
      const before = await allRecords(server);
      const { status, body } = await person.send(...spoil(await requestFor(route, scene)));
      expect(status).toBeLessThan(500);
      if (status >= 400) {
        errorShape.parse(body);
        expect(await allRecords(server)).toEqual(before);
      } else if (/DELETE|moves|sign-out|PATCH/.test(route)) {
        // What the route needs may now be used up.
        Object.assign(scene, await createScene(server));
        person = scene.crew.manager;
      }
    });
    await fc.assert(property, { ...RUNS, numRuns: ROUTES[route].body || ROUTES[route].form ? RUNS.numRuns : 12 });
  },
);

test('odd socket events and handshakes change nothing and leave the server listening', async () => {
  const server = await serverForTest(QUIET);
  const { crew } = await createScene(server);
  const [stranger, socket] = [await signIn(server), await crew.contractor.connect()];
  const { alert } = await socket.next('ticket:sent');
  const before = await allRecords(server);

  const event = fc.constantFrom(
    'alert:received',
    'alert:received',
    'access:changed',
    'ticket:updated',
    'error',
    'join',
  );
  const payloads = fc.array(fc.oneof(oddValue, fc.record({ id: oddValue }), fc.uint8Array()), { maxLength: 3 });
  for (const [name, sent] of fc.sample(fc.tuple(event, payloads), { ...RUNS, numRuns: 400 }))
    socket.emit(name, ...sent);
  for (const token of fc.sample(oddValue, RUNS)) {
    await expect(stranger.connect({ auth: { token } })).rejects.toMatchObject({ data: { status: 401 } });
  }
  expect(await allRecords(server)).toEqual(before);

  await socket.emitWithAck('alert:received', { id: alert.id });
  expect(await crew.contractor.list('/alerts')).toMatchObject([{ deliveredAt: expect.any(String) }]);
});
