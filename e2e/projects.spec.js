import { newAddress } from './support/person.js';
import { button, field, heading, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';

test('a manager invites someone, changes a role and removes a member', async ({ phoneOf, site }) => {
  const ticket = await site.sendTicket({ title: 'Regrade swale' });
  const contractor = await phoneOf(site.contractor, { path: `projects/${site.project.id}` });
  await expect(heading(contractor, site.project.name)).toBeVisible();
  const manager = await phoneOf(site.manager, { path: `projects/${site.project.id}/members` });

  const email = newAddress('surveyor');
  await button(manager, 'Invite').tap();
  await field(manager, 'E-mail address').fill(email);
  await manager.getByRole('radio', { name: /^Field worker/ }).tap();
  await button(manager, 'Send invitation').tap();
  await expect(button(manager, new RegExp(email))).toContainText('Invited');

  await button(manager, new RegExp(email)).tap();
  await manager.getByRole('radio', { name: /^Manager/ }).tap();
  await button(manager, 'Save').tap();
  await expect(manager.getByRole('dialog')).toBeHidden();
  const { items } = await site.manager.call('GET', `${site.path}/members`);
  expect(items.find(({ invitedEmail }) => invitedEmail === email).role).toBe('manager');

  await button(manager, /^Acme Grading/).tap();
  await button(manager, 'Remove from project').tap();
  await button(manager, 'Remove').tap();
  await expect(button(manager, /^Acme Grading/)).toBeHidden();
  await expect(heading(contractor, site.project.name)).toBeHidden();
  await manager.goto(`./tickets/${ticket.id}`);
  await expect(shown(manager, 'Assignee removed')).toBeVisible();
});

test('a manager who is removed while on Members is told so', async ({ phoneOf, site }) => {
  const deputy = await site.join('manager', 'Deputy Manager');
  const page = await phoneOf(deputy, { path: `projects/${site.project.id}/members` });
  await expect(button(page, /^Acme Grading/)).toBeVisible();
  await site.manager.call('DELETE', `${site.path}/members/${deputy.membership.id}`);
  await expect(shown(page, "This project isn't available")).toBeVisible();
  await button(page, 'Go to Projects').tap();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('a manager who steps down lands on the map, and one who leaves on Projects', async ({ phoneOf, site }) => {
  async function ownSheetOf(name) {
    const page = await phoneOf(await site.join('manager', name), { path: `projects/${site.project.id}/members` });
    await button(page, new RegExp(`^${name}`)).tap();
    return page;
  }

  const deputy = await ownSheetOf('Deputy Manager');
  await deputy.getByRole('radio', { name: /^Field worker/ }).tap();
  await expect(shown(deputy, 'Only another manager can make you a manager again.')).toBeVisible();
  await button(deputy, 'Save').tap();
  await expect(heading(deputy, site.project.name)).toBeVisible();

  const partner = await ownSheetOf('Partner');
  await button(partner, 'Leave project').tap();
  await button(partner, 'Leave').tap();
  await expect(shown(partner, 'No projects yet')).toBeVisible();
});

test('the owner archives a project, then deletes it by typing its name', async ({ phoneOf, site }) => {
  await site.sendTicket({ title: 'Regrade swale' });
  const page = await phoneOf(site.manager, { path: `project/${site.project.id}` });
  await button(page, 'Archive project').tap();
  await expect(shown(page, 'It still has 1 open ticket')).toBeVisible();
  await button(page, 'Archive').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'This project is archived')).toBeVisible();
  await expect(site.sendTicket({ title: 'Too late' })).rejects.toThrow(/archived/);

  await button(page, 'Delete project').tap();
  await field(page, /to confirm/).fill('Cedar');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, /to confirm/).fill('Cedar Flats');
  await button(page, 'Delete for good').tap();
  await expect(shown(page, 'No projects yet')).toBeVisible();

  await page.goto(`./projects/${site.project.id}/members`);
  await expect(shown(page, "This project isn't available")).toBeVisible();
});

test('My Tickets groups work across projects, most pressing first, and shows what awaits review', async ({
  phoneOf,
  site,
}) => {
  const page = await phoneOf(site.field);
  await tab(page, 'My Tickets').tap();
  await expect(shown(page, 'Nothing assigned')).toBeVisible();

  await site.sendTicket({ title: 'Job undated' });
  await site.sendTicket({ title: 'Job due soon', dueDate: '2099-01-01' });
  const urgent = await site.sendTicket({ title: 'Job urgent', priority: 'urgent' });
  const other = await site.manager.call('POST', '/projects', { name: 'Mill Lane' });
  await site.manager.call('POST', `/projects/${other.id}/members`, { email: site.field.email, role: 'contractor' });
  const theirs = { title: 'Job for me', lat: 1, lng: 1, assigneeId: site.field.id, send: true };
  await site.manager.call('POST', `/projects/${other.id}/tickets`, theirs);

  // A recycling list keeps its rows in any order in the page, so they are read as the eye would.
  const fromTop = (rows) =>
    rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((row) => row.textContent);
  const listed = () =>
    page
      .getByText(/^(Job |Assigned to me|Created by me)/)
      // An alert's banner repeats its ticket's title.
      .and(page.locator(':not([role=alert] *)'))
      .filter({ visible: true })
      .evaluateAll(fromTop);
  await expect
    .poll(listed)
    .toEqual(['Assigned to me', 'Job for me', 'Created by me', 'Job urgent', 'Job due soon', 'Job undated']);

  await site.move(site.contractor, urgent, 'start');
  await site.move(site.contractor, urgent, 'complete');
  await page.getByRole('radio', { name: 'To review (1)' }).tap();
  await expect.poll(listed).toEqual(['Created by me', 'Job urgent']);
});
