import { alertBanner, button, expectAccessible, field, heading, shown } from './support/phone.js';
import { expect, test } from './support/test.js';
import { section, ticketPage, ticketState } from './support/ticket-screens.js';

async function choose(phone, name) {
  await phone.getByRole('radio', { name }).tap();
  await button(phone, `Send to ${name}`).tap();
}

test('a draft is sent, declined and reassigned, and its sender sees how far each alert got', async ({
  site,
  phoneOf,
}) => {
  test.slow();
  const other = await site.join('contractor', 'Basin Utilities');
  const ticket = await site.sendTicket({ title: 'Hydrant is leaking', send: false, assigneeId: null });
  const sender = await phoneOf(site.field, { path: ticketPage(ticket) });
  const receipts = section(sender, /^Alert to/);

  await button(sender, 'Send').tap();
  await expect(sender.getByRole('radio')).toHaveCount(2);
  await expectAccessible(sender);
  await sender.context().setOffline(true);
  await choose(sender, 'Acme Grading');
  await expect(receipts).toContainText('Pending sync');
  await sender.context().setOffline(false);
  await expect(receipts).toContainText(/Senttoday, \d/);
  await expect(receipts).not.toContainText('Delivered');

  const contractor = await phoneOf(site.contractor);
  await expect(receipts).toContainText(/Deliveredtoday, \d/);
  await expect(receipts).not.toContainText('Seen');
  await contractor.goto(`./${ticketPage(ticket)}`);
  await expect(receipts).toContainText(/Seentoday, \d/);
  await expectAccessible(sender);

  await button(contractor, 'Decline').tap();
  await button(contractor, 'Decline ticket').tap();
  await expect(shown(contractor, 'Give a reason.')).toBeVisible();
  await field(contractor, 'Reason').fill('Water mains are not in our contract.');
  await button(contractor, 'Decline ticket').tap();
  await expect(shown(sender, 'Declined by Acme Grading')).toBeVisible();
  await expect(shown(contractor, 'Declined by Acme Grading')).toBeInViewport();
  await expect(button(contractor, 'Start')).toBeHidden();

  const second = await phoneOf(other);
  await button(sender, 'Reassign').tap();
  await choose(sender, 'Basin Utilities');
  await expect(alertBanner(second)).toContainText('reassigned to you');
  await expect(shown(contractor, 'This ticket is for Basin Utilities.')).toBeVisible();
  await expect(receipts).toContainText(/Alert to Basin Utilities.*Delivered/);
  await expect(receipts).not.toContainText('Seen');

  await button(sender, 'Cancel ticket').tap();
  await button(sender, 'Yes, cancel it').tap();
  await expect(ticketState(sender)).toHaveText('Cancelled');
  await expect(shown(sender, 'Cancelled by Site Inspector')).toBeInViewport();
  await expect.poll(async () => (await other.call('GET', '/alerts')).items[0].kind).toBe('cancelled');
});

test('"Send to someone else" cancels the ticket only when its copy is sent', async ({ site, phoneOf }) => {
  const other = await site.join('contractor', 'Basin Utilities');
  const ticket = await site.sendTicket({
    title: 'Hydrant is leaking',
    description: 'At the flange.',
    priority: 'urgent',
  });
  const sender = await phoneOf(site.field, { path: ticketPage(ticket) });

  await button(sender, 'Send to someone else').tap();
  await expect(shown(sender, 'Sending this cancels #1 and tells Acme Grading.')).toBeVisible();
  await expect(sender.getByRole('radio')).toHaveText(['Basin Utilities']);
  await expect(sender.getByRole('radio')).toBeInViewport();
  await expect(shown(sender, 'near this pin')).toBeHidden();
  await expect(button(sender, 'Save draft')).toBeHidden();
  await field(sender, 'Title').fill('Hydrant 4 is leaking');
  await button(sender, 'Back').tap();
  await expect(ticketState(sender)).toHaveText('SentUrgent');

  await sender.reload();
  await button(sender, 'Send to someone else').tap();
  await expect(field(sender, 'Title')).toHaveValue('Hydrant 4 is leaking');
  await button(sender, 'Send').tap();

  const { description, priority, lat, lng } = ticket;
  await expect
    .poll(async () => (await site.field.call('GET', `${site.path}/tickets`)).items.sort((a, b) => a.number - b.number))
    .toMatchObject([
      { status: 'cancelled' },
      { status: 'sent', assigneeId: other.id, title: 'Hydrant 4 is leaking', description, priority, lat, lng },
    ]);
  expect((await site.contractor.call('GET', '/alerts')).items[0].kind).toBe('cancelled');
});

test('a ticket offers only what its reader may do, as members leave and the project closes', async ({
  site,
  phoneOf,
}) => {
  const ticket = await site.sendTicket({ title: 'Hydrant is leaking' });
  const path = ticketPage(ticket);
  const [sender, contractor] = [await phoneOf(site.field, { path }), await phoneOf(site.contractor, { path })];
  await expect(button(contractor, 'Start')).toBeVisible();
  await expect(button(contractor, /^(Edit|Cancel ticket|Send to someone else|Complete)$/)).toHaveCount(0);
  await expect(button(sender, 'Edit')).toBeVisible();
  await expect(button(sender, /^(Start|Decline|Reassign|Accept)$/)).toHaveCount(0);

  await site.manager.call('DELETE', `${site.path}/members/${site.contractor.membership.id}`);
  await expect(shown(contractor, "This ticket isn't available")).toBeVisible();
  await expect(heading(contractor, 'Ticket #1')).toBeHidden();
  await expect(ticketState(sender)).toContainText('Assignee removed');
  await expect(button(sender, 'Reassign')).toBeVisible();

  await site.manager.call('PATCH', site.path, { archived: true });
  await expect(shown(sender, 'This project is archived')).toBeVisible();
  await expect(button(sender, /^(Edit|Cancel ticket|Reassign|Add a comment)$/)).toHaveCount(0);
});

test('sending a draft whose contractor has left asks for another', async ({ site, phoneOf }) => {
  await site.join('contractor', 'Basin Utilities');
  const ticket = await site.sendTicket({ title: 'Hydrant is leaking', send: false });
  await site.manager.call('DELETE', `${site.path}/members/${site.contractor.membership.id}`);
  const sender = await phoneOf(site.field, { path: ticketPage(ticket) });
  await expect(shown(sender, 'Acme Grading')).toBeVisible();
  await button(sender, 'Send').tap();
  await choose(sender, 'Basin Utilities');
  await expect(ticketState(sender)).toHaveText('Sent');
});
