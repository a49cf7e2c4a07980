import { button, field, shown } from './support/phone.js';
import { expect, test } from './support/test.js';
import { ticketPage, ticketState } from './support/ticket-screens.js';

test('of two reviewers, the first wins and the other is told what happened', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Inlet is clogged' });
  await site.move(site.contractor, ticket, 'start');
  await site.move(site.contractor, ticket, 'complete');
  const phone = await phoneOf(site.field, { path: ticketPage(ticket) });
  await button(phone, 'Reopen').tap();
  await phone.context().setOffline(true);
  await field(phone, 'Reason').fill('Still holding water.');
  await button(phone, 'Reopen ticket').tap();
  await expect(shown(phone, /waiting to send/)).toBeVisible();
  await site.move(site.manager, ticket, 'accept');

  await phone.context().setOffline(false);
  await expect(shown(phone, 'This ticket changed; review and retry')).toBeVisible();
  await expect(shown(phone, 'Accepted by Project Manager')).toBeVisible();
  await expect(shown(phone, 'Still holding water.')).toBeVisible();
  await expect(ticketState(phone)).toContainText('Accepted');
  await expect(button(phone, /^(Retry|Reopen|Accept)$/)).toHaveCount(0);
});
