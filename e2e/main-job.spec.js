import { pins, writeTicket } from './support/map.js';
import { alertBanner, button, field, heading, openProject, shown, tab } from './support/phone.js';
import { SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';
import { openCompletion, pressShutter, ticketState } from './support/ticket-screens.js';

const TITLE = 'Storm inlet is blocked';

async function openFromDrawer(page, screen) {
  await button(page, /menu/i).tap();
  await page.getByRole('dialog').getByRole('button', { name: screen }).tap();
  await expect(heading(page, screen)).toBeVisible();
}

async function expectSources(page, names) {
  const sources = page.getByRole('article', { name: 'Answer' }).getByRole('button', { name: /^(?!Show on map)/ });
  for (const name of names) await expect(sources.filter({ hasText: name })).toBeVisible();
  await expect(sources).toHaveCount(names.length);
  return sources;
}

test('pin, send, alert, complete with a photo, return, ask; and all of it after a restart', async ({
  server,
  site,
  phoneOf,
}) => {
  test.slow();
  await site.sendTicket({ title: 'Ponding behind lot 9', lat: 39.5006 });
  await site.sendTicket({ title: 'Street sign is bent', lat: 39.4994 });
  await site.manager.call('POST', `${site.path}/emails`, {
    subject: 'Gate code',
    sender: 'Site Office',
    body: 'It is now 4411.',
  });
  await site.contractor.call('POST', '/alerts/seen', {});
  const cited = [TITLE, 'Ponding behind lot 9', 'Drainage walk-through'];
  const [worker, contractor, manager] = await Promise.all([
    phoneOf(site.field, { at: SITE_CENTRE }),
    phoneOf(site.contractor, { at: SITE_CENTRE, permissions: ['camera'] }),
    phoneOf(site.manager),
  ]);

  await test.step('the field worker pins and sends a ticket', async () => {
    await openProject(worker, site.project);
    await writeTicket(worker, TITLE, site.contractor);
    await button(worker, 'Send').tap();
    await expect(pins(worker, `#3 ${TITLE}, Sent`)).toBeVisible();
  });

  await test.step('the contractor is alerted, starts, and completes with a photo', async () => {
    await alertBanner(contractor).filter({ hasText: TITLE }).tap();
    await button(contractor, 'Start').tap();
    await openCompletion(contractor);
    await button(contractor, 'Take photo').tap();
    await pressShutter(contractor);
    await button(contractor, 'Submit').tap();
  });

  await test.step('the field worker is alerted and accepts', async () => {
    await alertBanner(worker).filter({ hasText: 'completed ticket #3' }).tap();
    await button(worker, 'Accept').tap();
    await expect(ticketState(contractor)).toHaveText('Accepted');
  });

  await test.step('the manager pastes an email, asks, and opens a citation', async () => {
    await openProject(manager, site.project);
    await openFromDrawer(manager, 'Project Emails');
    await button(manager, 'Paste').tap();
    await field(manager, 'Subject').fill('Drainage walk-through');
    await field(manager, 'Sender').fill('County Works');
    await field(manager, 'Message').fill('We will walk the drainage on Friday.');
    await button(manager, 'Add email').tap();
    await expect(button(manager, /Drainage walk-through/)).toBeVisible();
    await button(manager, 'Back').tap();

    await openFromDrawer(manager, 'Ask Status');
    await field(manager, 'Your question').fill("What's the drainage status?");
    await button(manager, 'Ask').tap();
    const sources = await expectSources(manager, cited);
    await sources.filter({ hasText: TITLE }).tap();
    await expect(heading(manager, 'Ticket #3')).toBeVisible();
  });

  await test.step('after the server is killed and started, a phone with nothing stored sees it all', async () => {
    await server.restart();
    const fresh = await phoneOf(site.manager, { path: `projects/${site.project.id}/ask` });
    const sources = await expectSources(fresh, cited);
    await sources.filter({ hasText: TITLE }).tap();
    await expect(ticketState(fresh)).toHaveText('Accepted');
    await expect(button(fresh, 'After photo 1').locator('img')).toHaveJSProperty('complete', true);

    await button(contractor, 'Back').tap();
    await tab(contractor, /^Alerts/).tap();
    await site.sendTicket({ title: 'Sweep the entrance' });
    await expect(shown(contractor, 'Site Inspector sent you ticket #4')).toBeVisible();
  });
});
