import { drag, centreOf, crosshair, planImage, storedTickets, writeTicket } from './support/map.js';
import { button, expectAccessible, field, openProject, shown } from './support/phone.js';
import { picture, SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';
import { pressShutter, ticketState } from './support/ticket-screens.js';

const radio = (page, name) => page.getByRole('radio', { name });

test('every field is checked and stored, and the last contractor comes first', async ({ site, phoneOf }) => {
  const last = await site.join('contractor', 'Zenith Paving');
  await site.sendTicket({ title: 'Ponding at the inlet', lat: 39.50005 });
  const page = await phoneOf(site.field, { at: SITE_CENTRE, timezoneId: 'Pacific/Kiritimati' });
  await openProject(page, site.project);

  await writeTicket(page, 'No');
  await expect(button(page, /#1 Ponding at the inlet.*away/)).toBeVisible();
  await field(page, 'Description').fill('x'.repeat(2001));
  await button(page, 'Send').tap();
  for (const message of ['at least 3 characters', 'Choose a contractor.', 'at most 2,000 characters']) {
    await expect(shown(page, message)).toBeVisible();
  }

  await button(page, /^Move pin/).tap();
  await field(page, 'Coordinates').fill('95, 10');
  await button(page, 'Put the pin here').tap();
  await expect(shown(page, 'The latitude must be a number from -90 to 90.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Coordinates').fill('39.5007 N 98.351 W');
  await button(page, 'Put the pin here').tap();
  await expect(shown(page, 'near this pin')).toBeHidden();

  await field(page, 'Title').fill('  Curb is cracked ');
  await field(page, 'Description').fill('Lot 12');
  await radio(page, last.displayName).tap();
  await page.getByRole('combobox', { name: 'Priority' }).selectOption('Urgent');
  await page.getByLabel('Due date', { exact: true }).fill('2031-03-01');
  await button(page, 'Send').dblclick();

  await expect(shown(page, '#2 · Curb is cracked')).toBeVisible();
  await writeTicket(page, 'Another');
  await expect(radio(page).first()).toHaveText(last.displayName);
  const [, ticket] = await storedTickets(site, 2);
  expect(ticket).toMatchObject({
    description: 'Lot 12',
    priority: 'urgent',
    dueDate: '2031-03-01',
    lat: 39.5007,
    lng: -98.351,
  });
});

test('a half-written ticket survives the camera, going back and a restart, with its photo and its pin', async ({
  site,
  phoneOf,
}) => {
  const page = await phoneOf(site.field, { at: SITE_CENTRE, permissions: ['camera'] });
  await openProject(page, site.project);
  await expect(button(page, 'Pin where I stand')).toBeVisible();
  await writeTicket(page, 'Trench is open');
  await button(page, 'Take photo').tap();
  await expect(button(page, 'Shutter')).toBeVisible();
  // A phone short of memory kills the app while its camera is open.
  await page.reload();
  await button(page, 'Take photo').tap();
  await pressShutter(page);
  await expect(button(page, 'Remove photo 1')).toBeEnabled();
  await expect(field(page, 'Title')).toHaveValue('Trench is open');
  await button(page, 'Back').tap();
  await openProject(page, site.project);
  await expect(shown(page, 'Unfinished: Trench is open')).toBeVisible();

  await page.reload();
  await button(page, 'Continue').tap();
  await expect(field(page, 'Title')).toHaveValue('Trench is open');
  await button(page, 'Back').tap();

  await expect(planImage(page)).toBeVisible();
  await drag(page, { x: 200, y: 450 }, { x: 80, y: 0 });
  await button(page, 'Pin at the crosshair').tap();
  await button(page, 'Continue it').tap();
  await button(page, 'Send').tap();
  await expect
    .poll(() => storedTickets(site, 1))
    .toMatchObject([{ ...SITE_CENTRE, title: 'Trench is open', photoCount: 1 }]);
  await expect(shown(page, 'Unfinished')).toBeHidden();

  await writeTicket(page, 'Never mind');
  await button(page, 'Discard ticket').tap();
  await button(page, 'Discard').tap();
  await button(page, 'Pin at the crosshair').tap();
  await expect(field(page, 'Title')).toBeEmpty();
});

test('with no contractor a draft waits, is sent later, and can then be corrected', async ({ site, phoneOf }) => {
  await site.manager.call('DELETE', `${site.path}/members/${site.contractor.membership.id}`);
  const page = await phoneOf(site.field, { at: SITE_CENTRE });
  await openProject(page, site.project);
  await writeTicket(page, 'Washout');
  await expect(shown(page, 'No contractors yet')).toBeVisible();
  await button(page, 'Save draft').tap();
  const [{ id, status }] = await storedTickets(site, 1);
  expect(status).toBe('draft');

  const hired = await site.join('contractor', 'Bluestem Concrete');
  await button(page, /^#1 · Washout/).tap();
  await button(page, 'Edit').tap();
  await field(page, 'Title').fill('Washout at the headwall');
  await radio(page, hired.displayName).tap();
  await button(page, 'Send').tap();
  const stored = () => site.field.call('GET', `/tickets/${id}`);
  await expect.poll(stored).toMatchObject({ status: 'sent', title: 'Washout at the headwall', assigneeId: hired.id });
  await expect(ticketState(page)).toHaveText('Sent');

  await button(page, 'Edit').tap();
  await button(page, /^Move pin/).tap();
  await drag(page, await centreOf(crosshair(page)), { x: 0, y: 100 });
  await button(page, 'Put the pin here').tap();
  await site.manager.call('PATCH', `/tickets/${id}`, { version: (await stored()).version, priority: 'urgent' });
  await expect(page.getByTestId('ticket-state')).toContainText('Urgent');
  await button(page, 'Save changes').tap();
  await expect.poll(async () => (await stored()).lat).toBeGreaterThan(SITE_CENTRE.lat + 0.0001);
  expect(await stored()).toMatchObject({ priority: 'urgent', status: 'sent' });
});

test('a copy keeps the photos, and a refused ticket can be mended', async ({ site, phoneOf }) => {
  const [leaving, staying] = [
    await site.join('contractor', 'Bluestem Concrete'),
    await site.join('contractor', 'Zenith Paving'),
  ];
  const original = await site.sendTicket({ title: 'Riprap is missing', priority: 'urgent', lat: 39.5004 });
  await site.field.upload(`/tickets/${original.id}/photos`, { kind: 'issue' }, await picture());
  const page = await phoneOf(site.field, { path: `projects/${site.project.id}/ticket?copyOf=${original.id}` });
  await expect(button(page, 'Remove photo 1')).toBeEnabled();
  await radio(page, leaving.displayName).tap();

  await page.context().setOffline(true);
  await button(page, 'Send').tap();
  await expect(shown(page, /waiting to send/)).toBeVisible();
  await site.manager.call('DELETE', `${site.path}/members/${leaving.membership.id}`);
  await page.context().setOffline(false);
  await button(page, /^Draft · Riprap.*Not sent/).tap();
  await button(page, 'Edit').first().tap();
  await expect(shown(page, "Choose one of this project's contractors.")).toBeVisible();
  await radio(page, staying.displayName).tap();
  await button(page, 'Send').tap();

  const copy = {
    title: original.title,
    priority: 'urgent',
    lat: 39.5004,
    status: 'sent',
    assigneeId: staying.id,
    photoCount: 1,
  };
  await expect.poll(async () => (await storedTickets(site, 2))[1]).toMatchObject(copy);
});

test('an edit that met a newer ticket carries on from what was typed', async ({ site, phoneOf }) => {
  const { id, version } = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.field, { path: `tickets/${id}` });
  await button(page, 'Edit').tap();
  await field(page, 'Title').fill('North gate is bent');
  await page.context().setOffline(true);
  await button(page, 'Save changes').tap();
  await expect(shown(page, /waiting to send/)).toBeVisible();
  await site.manager.call('PATCH', `/tickets/${id}`, { version, description: 'Hit by a truck' });
  await page.context().setOffline(false);

  await expect(shown(page, 'This ticket changed; review and retry')).toBeVisible();
  await button(page, 'Edit').first().tap();
  await expect(field(page, 'Title')).toHaveValue('North gate is bent');
  await field(page, 'Title').fill('North gate is off');
  await button(page, 'Save changes').tap();
  const stored = () => site.field.call('GET', `/tickets/${id}`);
  await expect.poll(stored).toMatchObject({ title: 'North gate is off', description: 'Hit by a truck' });
});
