import { distanceBetween } from '../domain/geometry.js';
import { centreOf, crosshair, drag, pins, placeOnPlan, planImage, storedTickets } from './support/map.js';
import { button, expectAccessible, field, heading, openProject, shown, tab } from './support/phone.js';
import { SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';

const chip = (page, name) => page.getByRole('checkbox', { name });

test('chips narrow the pins and the list, and stacked pins can each be reached', async ({ site, phoneOf }) => {
  const other = await site.join('contractor', 'Bluestem Concrete');
  for (let n = 1; n <= 7; n++) await site.sendTicket({ title: `Stacked ${n}` });
  const curb = await site.sendTicket({ title: 'Cracked curb', lng: -98.3515, priority: 'urgent' });
  await site.sendTicket({ title: 'Loose grate', lng: -98.3485, assigneeId: other.id });
  await site.move(site.contractor, curb, 'start');
  await site.contractor.call('POST', '/alerts/seen', {});
  const page = await phoneOf(site.contractor);
  await openProject(page, site.project);
  await expect(pins(page)).toHaveCount(3);
  await expect(button(page, /^Pin /)).toBeHidden();

  await chip(page, 'Assigned to me').tap();
  await expect(pins(page, /Loose grate/)).toBeHidden();
  await chip(page, 'In progress').tap();
  await expect(pins(page)).toHaveAccessibleName('#8 Cracked curb, In progress, Urgent');
  await button(page, 'List').tap();
  await expect(button(page, /Cracked curb|Stacked|Loose grate/)).toHaveCount(1);
  await expectAccessible(page);
  await chip(page, 'All').tap();
  await button(page, 'Back to the map').tap();

  await pins(page, '7 tickets here').tap();
  await expect(pins(page)).toHaveCount(1);
  await pins(page, '7 tickets here').tap();
  await expect(button(page, /Stacked \d/)).toHaveCount(7);
  await button(page, /Stacked 4/).tap();
  await expect(heading(page, /#4/)).toBeVisible();
});

test('a pin falls under a long press, at the crosshair, or where the user stands', async ({ site, phoneOf }) => {
  const at = { lat: 39.5005, lng: -98.349 };
  const page = await phoneOf(site.field, { at });
  async function send(title) {
    await field(page, 'Title').fill(title);
    await button(page, 'Send').tap();
    await button(page, 'Dismiss').tap();
  }

  await tab(page, 'Add a ticket').tap();
  await expect(shown(page, '39.500500, -98.349000')).toBeVisible();
  await page.context().setGeolocation({ latitude: 39.4995, longitude: -98.349, accuracy: 3 });
  await send('Written while walking on');

  await expect(crosshair(page)).toBeHidden();
  await drag(page, await centreOf(planImage(page)), { x: 40, y: 0 });
  await expect(button(page, 'Pin at the crosshair')).toBeVisible();
  const { x, y } = await centreOf(planImage(page));
  const pressed = await placeOnPlan(page, { x: x - 120, y: y + 60 });
  await page.mouse.move(x - 120, y + 60);
  await page.mouse.down();
  await expect(heading(page, 'New Ticket')).toBeVisible();
  await page.mouse.up();
  await send('Long press');

  await button(page, 'Centre on me').tap();
  await button(page, 'Pin where I stand').tap();
  await send('Back on foot');

  const [first, second, third] = await storedTickets(site, 3);
  expect(first).toMatchObject(at);
  expect(distanceBetween(second, pressed)).toBeLessThan(2);
  expect(third).toMatchObject({ lat: 39.4995, lng: -98.349 });
});

test('an archived project takes no pins', async ({ site, phoneOf }) => {
  const page = await phoneOf(site.manager, { at: SITE_CENTRE, path: `projects/${site.project.id}` });
  await expect(button(page, /^Pin /)).toBeVisible();
  await site.manager.call('PATCH', site.path, { archived: true });
  await expect(shown(page, 'Archived, read-only')).toBeVisible();
  await expect(button(page, /^Pin /)).toBeHidden();
});

test("the browser's Back leaves a form that the tab bar opened", async ({ site, phoneOf }) => {
  const page = await phoneOf(site.field, { at: SITE_CENTRE });
  await tab(page, 'Add a ticket').tap();
  await field(page, 'Title').fill('Trench is open');
  await page.goBack();
  await expect(page).toHaveURL(new RegExp(`/projects/${site.project.id}$`));
  await expect(shown(page, 'Unfinished: Trench is open')).toBeVisible();
});

test('word of a sent ticket leaves its pin in sight, and goes once the user has moved on', async ({
  site,
  phoneOf,
}) => {
  const page = await phoneOf(site.field, { at: { lat: 39.5007, lng: -98.35 }, viewport: { width: 360, height: 640 } });
  await tab(page, 'Add a ticket').tap();
  await field(page, 'Title').fill('Trench is open');
  await button(page, 'Send').tap();
  await expect(shown(page, '#1 · Trench is open')).toBeVisible();
  await pins(page, /Trench is open/).tap();
  await expect(heading(page, 'Ticket #1')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(pins(page, /Trench is open/)).toBeVisible();
  await expect(shown(page, '#1 · Trench is open')).toBeHidden();
});
