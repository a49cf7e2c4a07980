import { expect, onTestFinished, test, vi } from 'vitest';
import { queryKeys } from '@/services/cache/queryKeys';
import { createSite, picture, SITE_CENTRE } from '../../e2e/support/site.js';
import { eventually } from '../../server/testing/person.js';
import { openBadLink } from './testing/bad-link.js';
import { openDevice } from './testing/device.js';
import { useServerProcess } from './testing/real-server.js';

vi.mock('expo-sqlite', () => import('../../mobile/testing/expo-sqlite.js'));

const server = useServerProcess();

const titles = (device) => device.list().map(({ title }) => title);

async function caughtUp(site, person, options) {
  const device = await openDevice(person, { serverUrl: server.url, ...options });
  await eventually(() => expect(device.data.tickets.listOf(site.project.id)?.cursor).toBeTruthy());
  return device;
}

const isStored = (device, text) => [...device.storage.rows.values()].some((row) => row.includes(text));

test("a plan's thumbnail that was seen once is still there after a restart with no signal", async () => {
  const site = await createSite(server.url);
  const device = await caughtUp(site, site.manager);
  await eventually(() => expect(isStored(device, 'overlayUrl')).toBe(true));
  const [{ thumbnailUrl }] = device.cached(queryKeys.plans(site.project.id));
  await device.data.images.uriOf(thumbnailUrl);

  device.online.set(false);
  await device.restart();
  expect([...device.images.keys()]).toContain(thumbnailUrl);
});

test('own tickets with their photos, the plan and the people are on the device before it loses signal', async () => {
  const site = await createSite(server.url);
  const { id } = await site.sendTicket({ title: 'Ponding' });
  const photo = await site.field.upload(`/tickets/${id}/photos`, { kind: 'issue' }, await picture());
  const device = await caughtUp(site, site.contractor);
  await eventually(() => expect([device.images.size, isStored(device, photo.thumbnailUrl)]).toEqual([3, true]));

  device.online.set(false);
  await device.restart();
  const [plan] = device.cached(queryKeys.plans(site.project.id));
  expect([...device.images.keys()].sort()).toEqual([photo.url, photo.thumbnailUrl, plan.overlayUrl].sort());
  expect(device.cached(queryKeys.people(site.project.id))).toHaveLength(3);
  expect(device.ticket(id)).toMatchObject({
    title: 'Ponding',
    photos: [{ id: photo.id }],
    events: [{ action: 'send' }],
  });
});

test('a missed alert does not put its ticket and photos ahead of the names and the plan', async () => {
  const site = await createSite(server.url);
  const { id } = await site.sendTicket({ title: 'Ponding' });
  const photo = await site.field.upload(`/tickets/${id}/photos`, { kind: 'issue' }, await picture());
  // The receipt changes the ticket, which would be asked for again if that came later.
  const isConfirmed = () => expect(device.data.tickets.rowOf(id).receipt.deliveredAt).not.toBeNull();
  const slowLists = await openBadLink(server.url, async ({ url }) => {
    if (url.startsWith('/projects')) await eventually(isConfirmed);
  });
  onTestFinished(slowLists.close);
  const device = await openDevice(site.contractor, { serverUrl: server.url, apiUrl: slowLists.url });
  await eventually(() => expect(device.images.size).toBe(3));

  expect(device.banners).toHaveLength(1);
  const [plan] = device.cached(queryKeys.plans(site.project.id));
  const wanted = [`${site.path}/people`, `/tickets/${id}`, plan.overlayUrl, photo.thumbnailUrl, photo.url];
  expect(device.requests.map(({ url }) => url).filter((url) => wanted.includes(url))).toEqual(wanted);
});

test('reopening asks only for what changed, and the open count follows the socket', async () => {
  const site = await createSite(server.url, { plan: false });
  await site.sendTicket({ title: 'First' });
  const device = await caughtUp(site, site.manager);
  const { cursor } = device.data.tickets.listOf(site.project.id);
  await eventually(() => expect(isStored(device, `"cursor":"${cursor}"`)).toBe(true));
  device.online.set(false);
  await device.restart();
  await site.sendTicket({ title: 'Second' });

  device.requests.length = 0;
  device.online.set(true);
  await eventually(() => expect(titles(device)).toEqual(['First', 'Second']));
  const asked = device.requests.filter(({ url }) => url.includes('/tickets'));
  expect(asked.map(({ params }) => params.since)).toEqual([cursor]);
  await site.sendTicket({ title: 'Third' });
  await eventually(() => expect(device.cached(queryKeys.projects)).toMatchObject([{ openTickets: 3 }]));
});

test('with the socket down, coming into view fetches what changed', async () => {
  const site = await createSite(server.url, { plan: false });
  const noSockets = await openBadLink(server.url, () => 'lostRequest');
  onTestFinished(noSockets.close);
  const device = await caughtUp(site, site.manager, { serverUrl: noSockets.url, apiUrl: server.url });
  await site.sendTicket({ title: 'Ponding' });
  expect(titles(device)).toEqual([]);
  await eventually(() => {
    device.data.catchUpIfCutOff();
    expect(titles(device)).toEqual(['Ponding']);
  });
});

test("a demoted manager loses others' drafts and the emails, and gets the drafts back on promotion", async () => {
  const site = await createSite(server.url, { plan: false });
  const deputy = await site.join('manager', 'Deputy Manager');
  await site.sendTicket({ title: 'Private draft', send: false });
  await site.sendTicket({ title: 'Ponding' });
  const device = await caughtUp(site, deputy);
  device.data.queryClient.setQueryData(queryKeys.emails(site.project.id), [{ subject: 'Private mail' }]);
  await eventually(() => expect(isStored(device, 'Private mail') && isStored(device, 'Private draft')).toBe(true));

  const setRole = (role) => site.manager.call('PATCH', `${site.path}/members/${deputy.membership.id}`, { role });
  await setRole('field');
  await eventually(() => expect([titles(device), isStored(device, 'Private')]).toEqual([['Ponding'], false]));
  await setRole('manager');
  await eventually(() => expect(titles(device)).toEqual(['Private draft', 'Ponding']));
});

test.each(['online', 'offline'])('a member removed while %s keeps nothing of the project', async (when) => {
  const site = await createSite(server.url);
  await site.sendTicket({ title: 'Ponding' });
  const device = await caughtUp(site, site.contractor);
  await eventually(() => expect([device.images.size, isStored(device, '"events"')]).toEqual([1, true]));

  device.online.set(when === 'online');
  await site.manager.call('DELETE', `${site.path}/members/${site.contractor.membership.id}`);
  device.online.set(true);
  await eventually(() =>
    expect([titles(device), device.images.size, isStored(device, site.project.id)]).toEqual([[], 0, false]),
  );
});

test('a ticket shows each of its parts exactly once, from the tap to the last reply', async () => {
  const site = await createSite(server.url, { plan: false });
  const lost = new Set();
  // Each first reply is lost, so the socket's news comes before it.
  const link = await openBadLink(
    server.url,
    ({ headers: { 'idempotency-key': key } }) => key && !lost.has(key) && lost.add(key) && 'lostReply',
  );
  onTestFinished(link.close);
  const device = await caughtUp(site, site.field, { apiUrl: link.url });
  device.online.set(false);
  const { buffer: bytes } = await picture();
  const photos = [device.keepPhoto(bytes)];
  const id = await device.create(site.project.id, { title: 'Ponding', ...SITE_CENTRE }, { photos });
  await device.edit(device.ticket(id), { priority: 'urgent' });
  await device.move(device.ticket(id), 'send', { assigneeId: site.contractor.id });
  await device.comment(device.ticket(id), 'By the gate');
  expect(device.ticket(id)).toMatchObject({ number: null, sync: 'pending' });

  const frames = new Set();
  function draw() {
    const { status, priority, events, photos, comments } = device.ticket(id);
    frames.add(
      [device.list().length, status, priority, events.map(({ action }) => action), photos.length, comments.length].join(
        ' ',
      ),
    );
  }
  // Screens draw between tasks, never inside one.
  device.data.queryClient.getQueryCache().subscribe(() => setImmediate(draw));
  device.data.outbox.unsent.subscribe(draw);
  device.online.set(true);
  await eventually(() => expect([device.queue(), device.kept.size]).toEqual([[], 0]));
  expect([...frames]).toEqual(['1 sent urgent edit,send 1 1']);
  expect(device.ticket(id)).toMatchObject({ number: 1, sync: null });
  expect(device.images.get(device.ticket(id).photos[0].url)).toBe(bytes);
});
