// Replies and the socket's news travel apart, so a reply can arrive after the news that made it untrue.
import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createQueryClient } from '@/services/cache/queryClient';
import { queryKeys } from '@/services/cache/queryKeys';
import { createTicketCache } from '@/services/cache/ticketCache';
import { createSync } from '@/services/sync/sync';

const PROJECT = { id: 'project', role: 'contractor' };
const TICKET = {
  id: 'ticket',
  projectId: 'project',
  number: 1,
  status: 'sent',
  sentAt: '2020',
  assigneeId: 'me',
  seq: 1,
};

/** A contractor's cache, whose requests the test answers by hand. */
function openSync() {
  const [queryClient, waiting] = [createQueryClient(), new Map()];
  const tickets = createTicketCache(queryClient, 'me');
  const ask = (path) => new Promise((resolve) => waiting.set(path, resolve));
  const sync = createSync({
    ...{ queryClient, tickets, userId: 'me', clock: globalThis, onFault: expect.unreachable },
    client: { api: { get: ask }, fetchAll: ask, fetchPages: ask },
    images: { keepOnly: async () => {} },
  });
  queryClient.setQueryData(queryKeys.projects, [PROJECT]);
  function answer(path, reply) {
    waiting.get(path)(reply);
    return settle();
  }
  return { sync, tickets, answer };
}

test('a ticket that was on its way to a member who has been removed is not kept', async () => {
  const { sync, tickets, answer } = openSync();
  sync.ticketUpdated(TICKET);
  await settle();
  sync.projectRemoved(PROJECT.id);
  await answer('/tickets/ticket', { data: { ...TICKET, photos: [], events: [], comments: [] } });
  expect([tickets.allRows(), tickets.allDetails()]).toEqual([[], []]);
});

test('a list of projects that was on its way to them does not bring the project back for good', async () => {
  const { sync, tickets, answer } = openSync();
  sync.catchUp();
  await settle();
  sync.projectRemoved(PROJECT.id);
  await answer('/projects', [PROJECT]);
  await answer('/projects', []);
  expect(tickets.projectOf(PROJECT.id)).toBeUndefined();
});
