import { expect, test, vi } from 'vitest';
import { queryKeys } from '@/services/cache/queryKeys';
import { createSite } from '../../e2e/support/site.js';
import { eventually } from '../../server/testing/person.js';
import { openDevice } from './testing/device.js';
import { useServerProcess } from './testing/real-server.js';

vi.mock('expo-sqlite', () => import('../../mobile/testing/expo-sqlite.js'));

const server = useServerProcess();

async function openSite() {
  const site = await createSite(server.url, { plan: false });
  const device = await openDevice(site.contractor, { serverUrl: server.url });
  await eventually(async () => expect((await site.contractor.call('GET', '/me')).pushToken).toMatch(/^socket:/));
  const receiptOf = async ({ id }) => (await site.field.call('GET', `/tickets/${id}`)).receipt;
  const reaches = (ticket, step) => eventually(async () => expect((await receiptOf(ticket))[step]).not.toBeNull());
  return { site, device, receiptOf, reaches };
}

const shown = (device) => device.banners.map(({ title }) => title);

test('an alert is confirmed, and shown once on each device, also across a restart', async () => {
  const { site, device, reaches } = await openSite();
  await reaches(await site.sendTicket({ title: 'First' }), 'deliveredAt');
  await device.restart();
  await reaches(await site.sendTicket({ title: 'Second' }), 'deliveredAt');
  await device.data.alerts.refresh();
  expect(shown(device)).toEqual(['First', 'Second']);

  const tablet = await openDevice(site.contractor, { serverUrl: server.url });
  await eventually(() => expect(shown(tablet)).toEqual(['Second', 'First']));
});

test('the push token stays the same on one device', async () => {
  const { site, device } = await openSite();
  await device.restart();
  expect(await device.data.pushChannel.register()).toBe((await site.contractor.call('GET', '/me')).pushToken);
});

test('an app that is out of sight confirms nothing, so that the mail goes, and shows the alert on return', async () => {
  const { site, device, receiptOf, reaches } = await openSite();
  device.foreground.set(false);
  const ticket = await site.sendTicket({ title: 'Ponding' });
  await eventually(() => expect(device.cached(queryKeys.alerts)).toHaveLength(1));
  await device.data.alerts.refresh();
  expect([shown(device), (await receiptOf(ticket)).deliveredAt]).toEqual([[], null]);
  device.foreground.set(true);
  await reaches(ticket, 'deliveredAt');
  expect(shown(device)).toEqual(['Ponding']);
});

test('what was read offline is reported later, but not an alert that came after the reading', async () => {
  const { site, device, receiptOf, reaches } = await openSite();
  const [read, cancelled] = [await site.sendTicket({ title: 'Read' }), await site.sendTicket({ title: 'Cancelled' })];
  await reaches(cancelled, 'deliveredAt');
  device.online.set(false);
  await device.data.alerts.markAllSeen();
  await device.restart();
  await site.move(site.field, cancelled, 'cancel');

  device.online.set(true);
  await reaches(read, 'seenAt');
  await device.data.alerts.refresh();
  expect((await receiptOf(cancelled)).seenAt).toBeNull();
  expect(device.banners.at(-1)).toMatchObject({ kind: 'cancelled' });
});

test('an alert that arrives as the app closes is shown at its next start, and only then', async () => {
  const site = await createSite(server.url, { plan: false });
  const device = await openDevice(site.contractor, { serverUrl: server.url });
  device.online.set(false);
  await site.sendTicket({ title: 'Ponding' });
  const [alert] = await site.contractor.list('/alerts');

  device.data.alerts.receive(alert);
  await device.restart();
  device.online.set(true);
  await eventually(async () => expect((await site.contractor.list('/alerts'))[0].deliveredAt).toBeTruthy());
  expect(device.banners.map(({ id }) => id)).toEqual([alert.id]);
});
