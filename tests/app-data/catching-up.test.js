import { expect, onTestFinished, test, vi } from 'vitest';
import { queryKeys } from '@/services/cache/queryKeys';
import { createSite } from '../../e2e/support/site.js';
import { eventually } from '../../server/testing/person.js';
import { openBadLink } from './testing/bad-link.js';
import { openDevice } from './testing/device.js';
import { useServerProcess } from './testing/real-server.js';

vi.mock('expo-sqlite', () => import('../../mobile/testing/expo-sqlite.js'));

const server = useServerProcess();

test('a plan that failed to download is asked for again, though the socket never dropped', async () => {
  const site = await createSite(server.url);
  let failures = 3;
  const link = await openBadLink(server.url, ({ url }) => url.startsWith('/plans/') && failures-- > 0 && 'cutReply');
  onTestFinished(link.close);
  const device = await openDevice(site.contractor, { serverUrl: server.url, apiUrl: link.url });
  await eventually(() => expect([link.counts.cutReply, device.images.size]).toEqual([3, 1]));
});

test('a device that is ahead of the server, as after a restored backup, takes what the server has', async () => {
  const site = await createSite(server.url, { plan: false });
  const ticket = await site.sendTicket({ title: 'As backed up' });
  const device = await openDevice(site.manager, { serverUrl: server.url });
  await eventually(() => expect(device.list()).toHaveLength(1));
  device.online.set(false);
  await device.restart();

  const { tickets, queryClient } = device.data;
  tickets.merge({ ...ticket, title: 'Changed later', seq: 900, photos: [], events: [], comments: [] });
  tickets.merge({ ...ticket, id: 'made-later', number: 2, seq: 901 });
  queryClient.setQueryData(queryKeys.tickets(site.project.id), (list) => ({ ...list, cursor: '901', role: 'manager' }));
  device.online.set(true);
  await eventually(() => expect(device.list()).toMatchObject([{ title: 'As backed up' }]));
  expect(tickets.detailsOf(ticket.id)).toBeUndefined();
});
