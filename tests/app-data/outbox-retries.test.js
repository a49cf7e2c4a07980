import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { noSignal, openTestOutbox, photo, refusal, settle, TICKET, webPage } from './testing/lone-outbox.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('retries after 5 s, 30 s, 2 min and then every 10 min, with the same key', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  const key = box.idOf('start');
  for (const seconds of [5, 30, 120, 600, 600, 600]) {
    await box.fail('start', noSignal());
    await vi.advanceTimersByTimeAsync(seconds * 1000 - 1);
    expect(box.underWay()).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(box.requests.map(({ item }) => item.id)).toEqual([key]);
  }
  expect(box.items()).toMatchObject([{ attempts: 6, lastError: "Can't reach the server. Check your connection." }]);
});

test.each([
  ['no signal', noSignal(), 'waiting'],
  ...[500, 503, 507, 408, 429].map((status) => [`a ${status}`, refusal(status), 'waiting']),
  ...[401, 403, 404, 511].map((status) => [`a login page with ${status}`, webPage(status), 'waiting']),
  ...[400, 403, 404, 413, 415].map((status) => [`a ${status}`, refusal(status), 'refused']),
])('%s', async (_, error, state) => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.fail('start', error);
  expect(box.states()).toEqual({ start: state });
  await vi.advanceTimersByTimeAsync(5000);
  expect(box.underWay()).toEqual(state === 'waiting' ? ['start'] : []);
});

test('a 401 leaves the queue as it is until the next sign-in', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.comment({ ...TICKET, id: 'other' }, 'Hello');
  await box.fail('start', refusal(401));
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect([box.underWay(), box.states()]).toEqual([[], { start: 'waiting', comment: 'waiting' }]);
  expect((await openTestOutbox({ disk: box.disk })).underWay()).toEqual(['start']);
});

test('waking skips the backoff, also that of a request which hung on the old link', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.fail('start', noSignal());
  box.outbox.wake();
  expect(box.underWay()).toEqual(['start']);
  box.outbox.wake();
  await box.fail('start', noSignal());
  expect(box.underWay()).toEqual(['start']);
});

test('a ticket that keeps failing holds up no other', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.comment({ ...TICKET, id: 'other' }, 'Hello');
  await box.fail('start', refusal(500));
  expect(box.underWay()).toEqual(['comment']);
});

test('a write that cannot be stored fails, and is neither shown nor sent', async () => {
  const box = await openTestOutbox();
  box.disk.isFull = true;
  await expect(box.create('project', { title: 'Ponding' }, { photos: [photo('a')] })).rejects.toThrow('disk is full');
  expect([box.items(), box.underWay()]).toEqual([[], []]);
});

test('a reply that cannot be stored is asked for again', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  box.disk.isFull = true;
  await box.answer('start');
  expect(box.faults).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(5000);
  expect(box.underWay()).toEqual(['start']);
});

test("a reply and its photo's file stay on disk until the cache is saved, also across a kill", async () => {
  const box = await openTestOutbox({ saved: () => new Promise(() => {}) });
  await box.edit(TICKET, {}, { photos: [photo('a')] });
  await box.answer('a', { id: 'a' });
  expect([box.items(), box.removedFiles, box.absorbed.length]).toEqual([[], [], 1]);

  const restarted = await openTestOutbox({ disk: box.disk });
  expect(restarted.absorbed).toMatchObject([{ reply: { id: 'a' } }]);
  await settle();
  expect([restarted.underWay(), restarted.removedFiles, box.disk.items]).toEqual([[], ['a.jpg'], []]);
});

test("an upload's progress is shown without touching the queue that lists are drawn from", async () => {
  const box = await openTestOutbox();
  await box.edit(TICKET, {}, { photos: [photo('a')] });
  const queue = box.outbox.unsent.get();
  box.requests[0].onProgress(0.4);
  expect(box.items()).toMatchObject([{ state: 'sending', progress: 0.4 }]);
  expect(box.outbox.unsent.get()).toBe(queue);
});
