import { distanceBetween } from '../domain/geometry.js';
import { centreOf, crosshair, drag, placeOnPlan, planImage } from './support/map.js';
import { alertBanner, button, expectAccessible, field, heading, openProject, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';
import { openCompletion, ticketPage } from './support/ticket-screens.js';

const SMALL_PHONE = { width: 360, height: 640 };

/** A banner leaves by itself, so time stands still between the steps of a test. */
async function stopClock(page) {
  await page.clock.install();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

const expectBanner = (page, text) =>
  expect
    .poll(() => page.clock.runFor(20).then(() => alertBanner(page).allTextContents()))
    .toEqual([expect.stringContaining(text)]);

async function expectAbove(upper, lower) {
  const [{ y, height }, below] = [await upper.boundingBox(), await lower.boundingBox()];
  expect(y + height).toBeLessThanOrEqual(below.y);
}

test('the banner covers nothing, and gives only the latest news of a ticket', async ({ site, phoneOf }) => {
  await site.field.call('PATCH', '/me', { displayName: 'Senior Resident Site Inspector for Earthworks and Utilities' });
  const page = await phoneOf(site.contractor, { viewport: SMALL_PHONE });
  await openProject(page, site.project);
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  await expect(alertBanner(page)).toContainText('sent you ticket #1');
  await expectAbove(button(page, 'Back'), alertBanner(page));
  await expectAbove(alertBanner(page), page.getByRole('group', { name: 'Filters' }));

  await site.move(site.field, ticket, 'cancel');
  const lead = alertBanner(page).getByText('cancelled ticket #1');
  expect(await lead.evaluate((text) => text.scrollHeight - text.clientHeight), 'cut off').toBe(0);
  await lead.tap();
  await expect(heading(page, 'Ticket #1')).toBeVisible();
});

test('the crosshair stays on its spot when the banner takes room from the map', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent', lng: -98.3515 });
  const page = await phoneOf(site.field);
  await openProject(page, site.project);
  await drag(page, await centreOf(planImage(page)), { x: 40, y: 40 });
  const aimedAt = async () => placeOnPlan(page, await centreOf(crosshair(page)));
  const before = await aimedAt();

  await site.move(site.contractor, ticket, 'decline', { note: 'Not our gate.' });
  await expect(alertBanner(page)).toBeVisible();
  await expect.poll(async () => distanceBetween(before, await aimedAt()), { timeout: 15_000 }).toBeLessThan(2);
});

test('the banner shows over a sheet and the camera, and what was typed is kept', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  await site.move(site.contractor, ticket, 'start');
  await site.contractor.call('POST', '/alerts/seen', {});
  const page = await phoneOf(site.contractor, {
    viewport: SMALL_PHONE,
    path: ticketPage(ticket),
    permissions: ['camera'],
  });

  await button(page, 'Add a comment').tap();
  await field(page, 'Comment').fill('The hinge is on order.');
  await site.sendTicket({ title: 'Trench caving', priority: 'urgent' });
  await expectAbove(alertBanner(page), button(page, 'Close'));
  await alertBanner(page).tap();
  await expect(heading(page, 'Ticket #2')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').tap();
  await button(page, 'Add a comment').tap();
  await expect(field(page, 'Comment')).toHaveValue('The hinge is on order.');
  await button(page, 'Close').tap();

  await openCompletion(page);
  await button(page, 'Take photo').tap();
  await expect(button(page, 'Shutter')).toBeVisible();
  await site.sendTicket({ title: 'Sweep the entrance' });
  await expectAbove(button(page, 'Close the camera'), alertBanner(page));
  await alertBanner(page).tap();
  await expect(heading(page, 'Ticket #3')).toBeVisible();
  await expect(button(page, 'Shutter')).toBeHidden();

  await site.sendTicket({ title: 'Hydrant is leaking', priority: 'urgent' });
  await expect(alertBanner(page)).toBeVisible();
  await expectAccessible(page);
});

test('on the ticket that it is about, the banner soon gives way', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.field, { path: ticketPage(ticket) });
  await expect(heading(page, 'Ticket #1')).toBeVisible();
  await stopClock(page);
  await site.move(site.contractor, ticket, 'decline', { note: 'Not our gate.' });
  await expectBanner(page, 'declined ticket #1');
  await page.clock.runFor(6000);
  await expect(alertBanner(page)).toBeHidden();
  await expect(shown(page, 'Declined by Acme Grading')).toBeInViewport();
});

test("Alerts takes the banner's place, and opens at what is new", async ({ site, phoneOf }) => {
  for (let n = 1; n <= 12; n++) await site.sendTicket({ title: `Punch list item ${n}` });
  const page = await phoneOf(site.contractor);
  await alertBanner(page).filter({ hasText: '12 new alerts' }).tap();
  await button(page, /item 12/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, /item 2\b/)).toBeInViewport();
  await tab(page, 'Settings').tap();

  await stopClock(page);
  await site.sendTicket({ title: 'Trench caving' });
  await expectBanner(page, 'Trench caving');
  await tab(page, 'Alerts, 13 unread').tap();
  await expect(heading(page, 'Alerts')).toBeVisible();
  await expect(alertBanner(page)).toBeHidden();
  await page.clock.resume();
  await expect(button(page, /Trench caving/)).toBeInViewport();
});
