import { pins, planImage, storedTickets, writeTicket } from './support/map.js';
import {
  button,
  expectAccessible,
  field,
  openProject,
  projectIsKept,
  shellIsKept,
  shown,
  signIn,
  tab,
} from './support/phone.js';
import { picture, SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';
import { pickFromLibrary, ticketPage } from './support/ticket-screens.js';

async function openMap(phoneOf, site) {
  const page = await phoneOf(site.field, { at: SITE_CENTRE });
  await openProject(page, site.project);
  await expect(planImage(page)).toBeVisible();
  await projectIsKept(page, site.project);
  return page;
}

async function send(page, title, contractor, photo) {
  await page.bringToFront();
  await writeTicket(page, title, contractor);
  if (photo) {
    await pickFromLibrary(page, photo);
    await expect(button(page, /^Remove/)).toBeVisible();
  }
  await button(page, 'Send').tap();
  await expect(shown(page, `Draft · ${title}`)).toBeVisible();
}

/** The names in this browser's stores of cached rows and of files. */
const storedNames = (page) =>
  page.evaluate(async () => {
    // Opening the database before the app has made it would make an empty one.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'files')) return '';
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await done(indexedDB.open('files'))).transaction('files').objectStore('files');
    return [...Object.keys(localStorage), ...(await done(files.getAllKeys()))].join('\n');
  });

test('a ticket that was never opened opens offline after a restart, with its photo and plan', async ({
  site,
  phoneOf,
}) => {
  const ticket = await site.sendTicket({ title: 'Ponding at the gate' });
  const photo = await site.field.upload(
    `/tickets/${ticket.id}/photos`,
    { kind: 'issue' },
    await picture({ width: 1111 }),
  );
  const page = await phoneOf(site.contractor);
  await shellIsKept(page);
  await expect.poll(() => storedNames(page)).toContain(`${photo.id}.png`);
  await expect.poll(() => storedNames(page)).toContain(ticket.id);

  await page.context().setOffline(true);
  await page.goto(ticketPage(ticket));
  await expect(shown(page, 'Ponding at the gate')).toBeVisible();
  await expect(shown(page, 'Site Inspector')).toBeVisible();
  await expect(planImage(page)).toBeVisible();
  await button(page, /photo 1/i)
    .first()
    .tap();
  await page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth === 1111));
});

test('an expired session keeps the queue', async ({ site, phoneOf, server }) => {
  const page = await openMap(phoneOf, site);
  await page.context().setOffline(true);
  await send(page, 'Silt fence is down', site.contractor, await picture());
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('session')));
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization: `Bearer ${token}` } });

  await page.context().setOffline(false);
  await expect(field(page, 'E-mail address')).toHaveValue(site.field.email);
  await page.reload();
  await storedTickets(site, 0);
  await signIn(page, site.field);
  await expect.poll(() => storedTickets(site, 1)).toMatchObject([{ status: 'sent', photoCount: 1 }]);
});

test("the next person gets nothing of the last one's, whose work waits for them", async ({ site, phoneOf }) => {
  async function signOut(page, confirmation) {
    await tab(page, /Settings/).tap();
    await button(page, 'Sign out').tap();
    await page.getByRole('dialog').getByRole('button', { name: confirmation, exact: true }).tap();
  }
  const page = await openMap(phoneOf, site);
  await page.context().setOffline(true);
  await send(page, 'Silt fence is down', site.contractor, await picture());
  await signOut(page, 'Sign out anyway');
  await expect.poll(() => storedNames(page)).not.toMatch(/cache:|images-/);

  await page.context().setOffline(false);
  await signIn(page, site.manager);
  await page.goto('waiting');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await page.goto('./');
  await openProject(page, site.project);
  await expect(planImage(page)).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
  await signOut(page, 'Sign out');
  await storedTickets(site, 0);

  await signIn(page, site.field);
  await expect.poll(() => storedTickets(site, 1)).toMatchObject([{ creatorId: site.field.id, photoCount: 1 }]);
});

test('of two refused tickets one is mended and one discarded, while a third goes through', async ({
  site,
  phoneOf,
}) => {
  const leaver = await site.join('contractor', 'Delta Fencing');
  const page = await openMap(phoneOf, site);
  await page.context().setOffline(true);
  await send(page, 'Silt fence is down', leaver, await picture());
  await send(page, 'Gate post leans', leaver);
  await send(page, 'Ponding at the gate', site.contractor);
  await button(page, /4 waiting to send/).tap();
  await expect(shown(page, 'Waiting for signal')).toBeVisible();
  await site.manager.call('DELETE', `${site.path}/members/${leaver.membership.id}`);

  await page.context().setOffline(false);
  await expect(button(page, 'Discard')).toHaveCount(2);
  await expect(shown(page, /^On hold/)).toBeVisible();
  await storedTickets(site, 1);
  await expectAccessible(page);
  await button(page, 'Discard').last().tap();
  await button(page, 'Discard it').tap();
  await expect(button(page, 'Discard')).toHaveCount(1);
  await button(page, 'Edit').tap();
  await page.getByRole('radio', { name: site.contractor.displayName }).tap();
  await button(page, 'Send').tap();
  await expect
    .poll(() => storedTickets(site, 2))
    .toMatchObject([{ title: 'Ponding at the gate' }, { title: 'Silt fence is down', photoCount: 1 }]);
});

test('a Wi-Fi login page loses nothing, and Retry now does not wait for the backoff', async ({ site, phoneOf }) => {
  const page = await openMap(phoneOf, site);
  let tries = 0;
  await page.context().route('**/tickets', (route) => {
    tries += 1;
    return route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' });
  });
  await send(page, 'Silt fence is down', site.contractor);
  await button(page, /1 waiting to send/).tap();
  await expect(shown(page, /login page/)).toBeVisible();
  await button(page, 'Retry now').tap();
  // The next try of its own is now 30 s away or more.
  await expect.poll(() => tries).toBeGreaterThan(1);
  await expect(shown(page, /login page/)).toBeVisible();

  await page.context().unroute('**/tickets');
  await button(page, 'Retry now').tap();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await storedTickets(site, 1);
});

test('two tabs share one queue and send each thing once', async ({ site, phoneOf }) => {
  const first = await openMap(phoneOf, site);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(planImage(second)).toBeVisible();
  await first.context().setOffline(true);
  await send(first, 'Silt fence is down', site.contractor, await picture());
  await send(second, 'Gate post leans', site.contractor, await picture());
  await expect(button(first, /4 waiting to send/)).toBeVisible();
  await button(second, /4 waiting to send/).tap();

  await first.context().setOffline(false);
  await expect(shown(second, 'Everything is sent')).toBeVisible();
  await expect(button(first, /waiting to send/)).toBeHidden();
  expect(await storedTickets(site, 2)).toMatchObject([{ photoCount: 1 }, { photoCount: 1 }]);
});
