import { pins, planImage, storedTickets, writeTicket } from '../support/map.js';
import { alertBanner, button, openProject, projectIsKept, shown } from '../support/phone.js';
import { SITE_CENTRE } from '../support/site.js';
import { expect, test } from '../support/test.js';

test('9. Offline create', async ({ site, phoneOf }) => {
  const contractor = await phoneOf(site.contractor);
  const page = await phoneOf(site.field, { at: SITE_CENTRE });
  await openProject(page, site.project);
  await expect(planImage(page)).toBeVisible();
  await projectIsKept(page, site.project);

  await page.context().setOffline(true);
  await writeTicket(page, 'Silt fence is down', site.contractor);
  await button(page, 'Send').tap();
  await expect(shown(page, 'Draft · Silt fence is down')).toBeVisible();
  await expect(shown(page, 'Pending sync')).toBeVisible();

  await page.reload();
  await expect(planImage(page)).toBeVisible();
  await expect(pins(page, /^Draft Silt fence is down.*Pending sync/)).toBeVisible();
  await storedTickets(site, 0);
  await button(page, 'List').tap();
  await expect(button(page, /^Draft · Acme/)).toHaveText(/Silt fence is downPending sync$/);
  await button(page, 'Back to the map').tap();

  await page.context().setOffline(false);
  await expect(pins(page, /^#1 Silt fence is down, Sent$/)).toBeVisible();
  await expect(alertBanner(contractor)).toContainText('Silt fence is down');
  expect(await storedTickets(site, 1)).toMatchObject([{ number: 1, status: 'sent' }]);
});
