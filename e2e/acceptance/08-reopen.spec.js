import { alertBanner, button, field, shown } from '../support/phone.js';
import { picture } from '../support/site.js';
import { expect, test } from '../support/test.js';
import { openCompletion, pickFromLibrary, section, ticketPage, ticketState } from '../support/ticket-screens.js';

const REASON = 'The north end is still sagging.';

test('8. Reopen', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Silt fence is down' });
  await site.move(site.contractor, ticket, 'start');
  await site.move(site.contractor, ticket, 'complete');
  await site.contractor.call('POST', '/alerts/seen', {});
  const contractor = await phoneOf(site.contractor);
  const assignor = await phoneOf(site.field, { path: ticketPage(ticket) });

  await button(assignor, 'Reopen').tap();
  await field(assignor, 'Reason').fill('   ');
  await button(assignor, 'Reopen ticket').tap();
  await expect(shown(assignor, 'Give a reason.')).toBeVisible();
  expect((await site.field.call('GET', `/tickets/${ticket.id}`)).status).toBe('completed');

  await field(assignor, 'Reason').fill(REASON);
  await button(assignor, 'Close').tap();
  await button(assignor, 'Reopen').tap();
  await expect(field(assignor, 'Reason')).toHaveValue(REASON);
  await button(assignor, 'Reopen ticket').tap();
  await expect(ticketState(assignor)).toHaveText('Reopened');

  await expect(alertBanner(contractor)).toContainText(REASON);
  await alertBanner(contractor).tap();
  await expect(shown(contractor, REASON)).toBeInViewport();

  await test.step('the second round needs a new photo, and each round keeps its own', async () => {
    await button(contractor, 'Start').tap();
    await openCompletion(contractor);
    await expect(button(contractor, 'Submit')).toBeDisabled();
    await pickFromLibrary(contractor, await picture());
    await button(contractor, 'Submit').tap();

    await expect(ticketState(assignor)).toHaveText('Completed');
    const photos = section(assignor, 'Timeline').getByRole('button');
    await expect(photos).toHaveCount(2);
    await expect(photos.first()).toHaveAccessibleName('Round 1 photo 1');
    await expect(photos.last()).toHaveAccessibleName('Round 2 photo 1');
  });
});
