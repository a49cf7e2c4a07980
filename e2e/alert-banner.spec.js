import { alertBanner, button, heading, openProject, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';
import { ticketPage } from './support/ticket-screens.js';

test('the banner leaves the header in reach, and gives only the latest news of a ticket', async ({ site, phoneOf }) => {
  await site.field.call('PATCH', '/me', { displayName: 'Senior Resident Site Inspector for Earthworks and Utilities' });
  const page = await phoneOf(site.contractor, { viewport: { width: 360, height: 640 } });
  await openProject(page, site.project);
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  await expect(alertBanner(page)).toContainText('sent you ticket #1');
  const back = await button(page, 'Back').boundingBox();
  await expect.poll(async () => (await alertBanner(page).boundingBox()).y).toBeGreaterThan(back.y + back.height);

  await site.move(site.field, ticket, 'cancel');
  const lead = alertBanner(page).getByText('cancelled ticket #1');
  expect(await lead.evaluate((text) => text.scrollHeight - text.clientHeight), 'cut off').toBe(0);
  await lead.tap();
  await expect(heading(page, 'Ticket #1')).toBeVisible();
});

test('over the ticket that it is about, the banner soon gives way', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.field, { path: ticketPage(ticket) });
  await expect(heading(page, 'Ticket #1')).toBeVisible();
  await page.clock.install();
  await site.move(site.contractor, ticket, 'decline', { note: 'Not our gate.' });
  await expect(alertBanner(page)).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 6000);
  await expect(alertBanner(page)).toBeHidden();
  await expect(shown(page, 'Declined by Acme Grading')).toBeInViewport();
});

test('the banner leaves the first project in reach, and Alerts opens at what is new', async ({ site, phoneOf }) => {
  for (let n = 1; n <= 12; n++) await site.sendTicket({ title: `Punch list item ${n}` });
  const page = await phoneOf(site.contractor);
  await expect(alertBanner(page)).toBeVisible();
  await button(page, /^Cedar Flats/).tap({ trial: true, timeout: 5000 });
  await alertBanner(page).tap();
  await button(page, /item 12/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, /item 2\b/)).toBeInViewport();
  await tab(page, 'Settings').tap();

  await site.sendTicket({ title: 'Trench caving' });
  await tab(page, 'Alerts, 13 unread').tap();
  await button(page, 'Dismiss').tap();
  await expect(button(page, /Trench caving/)).toBeInViewport();
});
