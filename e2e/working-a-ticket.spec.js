import { planImage } from './support/map.js';
import { button, field, shown, tab } from './support/phone.js';
import { picture } from './support/site.js';
import { expect, test } from './support/test.js';
import { openCompletion, pickFromLibrary, section, ticketPage } from './support/ticket-screens.js';

test('Navigate shows the pin with location denied, and says when the work is called off', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.contractor, { path: `${ticketPage(ticket)}/navigate` });
  await expect(shown(page, 'Location off — your position is hidden')).toBeVisible();
  await expect(planImage(page)).toBeVisible();
  await expect(page.locator('.leaflet-marker-pane').getByText('1', { exact: true })).toBeInViewport();
  await expect(button(page, 'Start')).toBeVisible();

  await site.move(site.field, ticket, 'cancel');
  await expect(shown(page, 'This ticket is cancelled')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
});

test('returned work is confirmed in sight, and leaves the list of things to do', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent', priority: 'urgent' });
  await site.sendTicket({ title: 'Sweep the entrance' });
  await site.move(site.contractor, ticket, 'start');
  await site.field.call('POST', `/tickets/${ticket.id}/comments`, { text: 'The code is 4411.' });
  const page = await phoneOf(site.contractor, { viewport: { width: 360, height: 640 } });
  await tab(page, 'My Tickets').tap();
  await button(page, /^#1 · from Site Inspector.*1 comment/).tap();

  await shown(page, 'started work').scrollIntoViewIfNeeded();
  await openCompletion(page);
  await pickFromLibrary(page, await picture());
  await button(page, 'Submit').tap();
  await expect(shown(page, 'Returned to Site Inspector for review')).toBeInViewport();

  await button(page, 'Back').tap();
  await expect(button(page, /^#\d/)).toHaveText([/Sweep the entrance/]);
  await page.getByRole('radio', { name: 'Returned (1)' }).tap();
  await expect(button(page, /^#\d/)).toHaveText([/Gate is bent/]);
});

test('a refused comment reads "Not sent"', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  await button(page, 'Add a comment').tap();
  await field(page, 'Comment').fill('Which gate?');
  await page.context().setOffline(true);
  await button(page, 'Post').tap();
  await expect(section(page, 'Comments')).toContainText('Waiting to send');

  await site.manager.call('PATCH', site.path, { archived: true });
  await page.context().setOffline(false);
  await expect(shown(page, 'so its tickets are read-only')).toBeVisible();
  await expect(section(page, 'Comments')).toContainText('Which gate?Not sent');
});
