import { button, heading, openProject, shellIsKept, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';

test('Projects reloads with no signal, also after going back to it', async ({ site, phoneOf }) => {
  const page = await phoneOf(site.manager);
  await shellIsKept(page);
  await openProject(page, site.project);
  await page.goBack();
  await expect(heading(page, 'Projects')).toBeVisible();
  await page.context().setOffline(true);
  await page.reload();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('saved data is not passed off as current while the server is down', async ({ server, site, phoneOf }) => {
  const page = await phoneOf(site.manager);
  await expect(button(page, /^Cedar Flats/)).toBeVisible();
  await server.stop();
  try {
    await tab(page, 'My Tickets').tap();
    await expect(shown(page, 'The server is not answering')).toBeVisible();
  } finally {
    await server.start();
  }
  await expect(shown(page, 'The server is not answering')).toBeHidden();
});
