import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openTestOutbox, photo, refusal, settle, TICKET } from './testing/lone-outbox.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const STARTED = { ...TICKET, status: 'in_progress', version: 4 };

const changedTo = (version) => refusal(409, { ticket: { ...TICKET, title: 'Ponding at the gate', version } });

async function startAndComplete() {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.move(STARTED, 'complete', { note: 'Regraded', photos: [photo('a')] });
  return box;
}

test('a photo waits only for its ticket to exist, and sending waits for no photo', async () => {
  const box = await openTestOutbox();
  const id = await box.create('project', { title: 'Ponding' }, { photos: [photo('a'), photo('b')] });
  await box.move({ ...TICKET, id, version: 1 }, 'send');
  expect(box.underWay()).toEqual(['create']);
  await box.answer('create');
  expect(box.underWay()).toEqual(['a', 'send']);
});

test('Complete waits for its photos, and what follows it waits too', async () => {
  const box = await startAndComplete();
  await box.comment(STARTED, 'Done');
  expect(box.underWay()).toEqual(['a', 'start']);
  await box.answer('start');
  expect(box.underWay()).toEqual(['a']);
  await box.answer('a');
  expect(await box.answer('complete')).toBe(4);
  expect(box.underWay()).toEqual(['comment']);
});

test.each([
  ['adds one', 4, 4],
  ['changed nothing', 3, 3],
  ["holds someone else's change too", 9, 4],
])('after a reply that %s, the next move goes with the right version', async (_, replied, expected) => {
  const box = await openTestOutbox();
  await box.edit(TICKET, { title: 'Puddle' });
  await box.move(TICKET, 'cancel');
  await box.answer('edit', { version: replied });
  expect(await box.answer('cancel')).toBe(expected);
});

test('an edit sends only what changed, and nothing when nothing did', async () => {
  const box = await openTestOutbox();
  await box.edit(TICKET, { title: TICKET.title, description: '', dueDate: null });
  await box.edit(TICKET, { title: TICKET.title, priority: 'urgent' });
  expect(box.items().map(({ payload }) => payload)).toEqual([{ priority: 'urgent' }]);
});

test('a refusal parks what depends on it, while the rest go on', async () => {
  const box = await startAndComplete();
  await box.comment(STARTED, 'Done');
  await box.fail('start', refusal(400));
  expect(box.states()).toEqual({ start: 'refused', a: 'sending', complete: 'blocked', comment: 'sending' });
});

test('on a conflict the server wins, the note and photos are kept, and one retry sends it all', async () => {
  const box = await startAndComplete();
  await box.fail('start', changedTo(4));
  await box.answer('a');
  expect(box.merged).toMatchObject([{ version: 4 }]);
  expect(box.items()).toMatchObject([
    { lastError: 'This ticket changed; review and retry', conflict: { before: { version: 3 }, after: { version: 4 } } },
    { state: 'blocked', payload: { note: 'Regraded' } },
  ]);
  await box.outbox.retry(box.idOf('start'));
  expect([await box.answer('start'), await box.answer('complete')]).toEqual([4, 5]);
});

test("discarding a conflict does not let the next move slip past someone else's change", async () => {
  const box = await startAndComplete();
  await box.fail('start', changedTo(4));
  await box.answer('a');
  await box.outbox.discard(box.idOf('start'));
  expect(await box.answer('complete')).toBe(3);
});

test('making a refused move again is its retry', async () => {
  const box = await startAndComplete();
  await box.fail('start', changedTo(6));
  await box.answer('a');
  await box.move({ ...TICKET, version: 6 }, 'start');
  expect([await box.answer('start'), await box.answer('complete'), box.items()]).toEqual([6, 7, []]);
});

test('another move, made after seeing the change, is not held behind the refused one', async () => {
  const box = await openTestOutbox();
  await box.move(TICKET, 'start');
  await box.fail('start', changedTo(4));
  await box.move({ ...TICKET, version: 4 }, 'decline', { note: 'Not our work' });
  expect(await box.answer('decline')).toBe(4);
});

test('a refused ticket is mended, and its photos follow', async () => {
  const box = await openTestOutbox();
  await box.create('project', { title: 'Ponding', assigneeId: 'gone' }, { send: true, photos: [photo('a')] });
  await box.fail('create', refusal(400));
  await box.outbox.retry(box.idOf('create'), { assigneeId: 'new' });
  expect(box.requests[0].item.payload).toEqual({ title: 'Ponding', assigneeId: 'new', send: true });
  await box.answer('create');
  expect(box.underWay()).toEqual(['a']);
});

test('discarding a refused ticket takes its photos and comments; what may be on the server stays', async () => {
  const box = await openTestOutbox();
  const id = await box.create('project', { title: 'Ponding' }, { photos: [photo('a')] });
  await box.comment({ ...TICKET, id }, 'Hello');
  await box.outbox.discard(box.idOf('create'));
  expect(box.items()).toHaveLength(3);
  await box.fail('create', refusal(403));
  await box.outbox.discard(box.idOf('create'));
  await settle();
  expect([box.disk.items, box.removedFiles]).toEqual([[], ['a.jpg']]);
});
