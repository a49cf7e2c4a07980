import { distanceBetween } from '../../domain/geometry.js';
import {
  blueDot,
  centreOf,
  crosshair,
  drag,
  placeOnPlan,
  planImage,
  storedTickets,
  writeTicket,
} from '../support/map.js';
import { button, expectAccessible, openProject, shown } from '../support/phone.js';
import { SITE_CENTRE } from '../support/site.js';
import { expect, test } from '../support/test.js';

test('4. Location denied', async ({ site, phoneOf }) => {
  const page = await phoneOf(site.field);
  await openProject(page, site.project);
  const banner = shown(page, 'Location off — your position is hidden');
  await expect(banner).toBeVisible();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(blueDot(page)).toBeHidden();
  await expectAccessible(page);

  await expect(planImage(page)).toBeVisible();
  await drag(page, await centreOf(crosshair(page)), { x: 80, y: -50 });
  const aimedAt = await placeOnPlan(page, await centreOf(crosshair(page)));
  await writeTicket(page, 'Broken curb', site.contractor);
  await button(page, 'Send').tap();

  const [ticket] = await storedTickets(site, 1);
  expect(distanceBetween(ticket, aimedAt)).toBeLessThan(2);
  expect(distanceBetween(ticket, SITE_CENTRE)).toBeGreaterThan(50);

  await page.context().setGeolocation({ latitude: 39.5, longitude: -98.35, accuracy: 3 });
  await page.context().grantPermissions(['geolocation']);
  await expect(blueDot(page)).toBeVisible();
  await expect(banner).toBeHidden();
});
