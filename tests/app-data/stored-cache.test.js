import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQueryClient } from '@/services/cache/queryClient';
import { queryKeys } from '@/services/cache/queryKeys';
import { openStoredCache, removeStoredCache } from '@/services/cache/storedCache';
import { createTicketCache } from '@/services/cache/ticketCache';
import { EMPTY_LIST, mergeRows, rowsOf } from '@/services/cache/ticketList';
import { isOpen, STATUSES } from '../../domain/statuses.js';
import { memoryStorage } from './testing/memory.js';

const MB = 1024 * 1024;
const [projectId, planId, me, ...crew] = Array.from({ length: 15 }, () => randomUUID());

function ticketRow(number, descriptionLength = 300) {
  const time = (step) => new Date(1.7e12 + number * 1e6 + step).toISOString();
  return {
    ...{ id: randomUUID(), projectId, planId, number, title: `Standing water behind the curb at lot ${number}` },
    description: `${number} `.padEnd(descriptionLength, 'Regrade the swale so that it drains. '),
    ...{
      priority: 'normal',
      lat: 39.5 + number / 7e6,
      lng: -98.35 + number / 3e6,
      status: 'completed',
      dueDate: '2024-05-01',
    },
    ...{
      creatorId: crew[number % 3],
      assigneeId: crew[3 + (number % 9)],
      assigneeRemoved: false,
      version: 3,
      round: 1,
    },
    ...{ createdAt: time(0), sentAt: time(1), updatedAt: time(2), completedAt: time(3), seq: number * 9 },
    ...{ receipt: { emailedAt: time(4), deliveredAt: time(5), seenAt: time(6) } },
    ...{ coverPhotoId: randomUUID(), photoCount: 2, commentCount: 1 },
  };
}

async function open(storage, userId = me) {
  const queryClient = createQueryClient();
  const stored = await openStoredCache({ queryClient, storage, userId, onFault: (error) => expect.unreachable(error) });
  const tickets = createTicketCache(queryClient, userId);
  tickets.index();
  const fill = (rows) =>
    queryClient.setQueryData(queryKeys.tickets(projectId), { ...tickets.merged(projectId, rows), cursor: '9' });
  return { ...stored, ...tickets, queryClient, fill };
}

async function storeProject(count, descriptionLength) {
  const storage = memoryStorage();
  const cache = await open(storage);
  cache.fill(Array.from({ length: count }, (_, index) => ticketRow(index + 1, descriptionLength)));
  await cache.saved();
  return { storage, cache };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function expectWithinAndroidLimits({ rows }) {
  const sizes = [...rows].map(([key, text]) => Buffer.byteLength(key + text));
  expect(sum(sizes)).toBeLessThan(5 * MB);
  expect(Math.max(...sizes)).toBeLessThan(2 * MB);
}

test("5,000 tickets fit Android's limits and all come back, with their cursor", async () => {
  const { storage, cache } = await storeProject(5000);
  expectWithinAndroidLimits(storage);
  expect((await open(storage)).listOf(projectId)).toEqual(cache.listOf(projectId));
});

test('one change writes one page and keeps every other row as it is, also after a restart', async () => {
  const { storage } = await storeProject(5000);
  const cache = await open(storage);
  const before = cache.allRows();
  storage.writes.length = 0;
  cache.merge({ ...before[2500], status: 'accepted', seq: 1e6 });
  await cache.saved();
  expect(storage.writes.flat()).toHaveLength(2);
  expect(sum(storage.writes.flat().map(({ bytes }) => bytes))).toBeLessThan(50_000);
  expect(cache.allRows().filter((row, index) => row !== before[index])).toMatchObject([{ status: 'accepted' }]);
});

test("what does not fit leaves the newest tickets and one's own, and is fetched whole next time", async () => {
  const { storage, cache } = await storeProject(5000, 2000);
  const own = { ...cache.allRows()[0], assigneeId: me, seq: 1e6, photos: [], events: [], comments: [] };
  cache.merge(own);
  cache.queryClient.setQueryData(queryKeys.emails(projectId), ['é'.repeat(1.2 * MB)]);
  await cache.saved();
  expectWithinAndroidLimits(storage);

  const reopened = await open(storage);
  expect(reopened.listOf(projectId).cursor).toBeNull();
  expect(reopened.allRows().at(-1).number).toBe(5000);
  expect(reopened.rowOf(own.id)).toMatchObject({ assigneeId: me });
});

test('a page that is older than the cursor makes the list be fetched whole', async () => {
  const { storage, cache } = await storeProject(120);
  const [oldKey, oldPage] = [...storage.rows].at(-1);
  cache.merge({ ...cache.allRows()[0], seq: 1e6 });
  await cache.saved();
  storage.rows.set(oldKey, oldPage);
  expect((await open(storage)).listOf(projectId).cursor).toBeNull();
});

test('a failed refetch keeps its data, and its error, which holds the token, is not stored', async () => {
  const storage = memoryStorage();
  const { queryClient, saved } = await open(storage);
  queryClient.setQueryData(queryKeys.projects, [{ id: projectId }]);
  await queryClient.prefetchQuery({
    queryKey: queryKeys.projects,
    staleTime: 0,
    queryFn: () => Promise.reject({ token: 'secret' }),
  });
  await saved();
  expect([...storage.rows.values()].join()).not.toContain('secret');
  expect((await open(storage)).projectOf(projectId)).toEqual({ id: projectId });
});

test("one person's cache is never read as another's, and can be wiped", async () => {
  const { storage } = await storeProject(3);
  expect((await open(storage, crew[0])).allRows()).toEqual([]);
  await removeStoredCache(storage, me);
  expect(storage.rows.size).toBe(0);
});

test('copies of tickets give the same list in whatever order they arrive', () => {
  const copy = fc.record({ number: fc.integer({ min: 45, max: 55 }), status: fc.constantFrom(...STATUSES) });
  const feed = fc.array(copy).map((copies) => copies.map((row, seq) => ({ ...row, id: row.number, seq })));
  const withShuffle = feed.chain((rows) =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([rows, shuffled]) => {
      const list = shuffled.reduce((merged, row) => mergeRows(merged, [row, row]), EMPTY_LIST);
      const latest = [...new Map(rows.map((row) => [row.id, row])).values()].sort((a, b) => a.number - b.number);
      expect(rowsOf(list)).toMatchObject(latest);
      expect(list.openCount).toBe(latest.filter(isOpen).length);
    }),
    { seed: 1 },
  );
});
