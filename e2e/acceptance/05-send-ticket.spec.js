import { pins, storedTickets, writeTicket } from '../support/map.js';
import { alertBanner, button, expectAccessible, openProject, shown } from '../support/phone.js';
import { expect, test } from '../support/test.js';

test('5. Send ticket', async ({ site, phoneOf }) => {
  const at = { lat: 39.5003, lng: -98.3507 };
  await site.join('contractor', 'Bluestem Concrete');
  const contractor = await phoneOf(site.contractor);
  const page = await phoneOf(site.field, { at });
  await openProject(page, site.project);
  await expect(button(page, 'Pin where I stand')).toBeVisible();

  await writeTicket(page, 'Inlet is blocked', site.contractor);
  await expectAccessible(page);
  await button(page, 'Send').tap();

  await expect(alertBanner(contractor)).toContainText('Inlet is blocked', { timeout: 30_000 });
  await expect(pins(page, '#1 Inlet is blocked, Sent')).toBeVisible();
  await expect(shown(page, 'Delivered to Acme Grading')).toBeVisible();
  const { activePlanId: planId } = await site.field.call('GET', site.path);
  expect(await storedTickets(site, 1)).toMatchObject([
    { ...at, status: 'sent', assigneeId: site.contractor.id, planId },
  ]);

  await alertBanner(contractor).tap();
  await expect(button(contractor, 'Start')).toBeVisible();
  await expect(shown(page, 'Seen by Acme Grading')).toBeVisible();
});
