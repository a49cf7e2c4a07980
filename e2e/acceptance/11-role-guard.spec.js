import { button, heading, openProject, shown } from '../support/phone.js';
import { expect, test } from '../support/test.js';

test('11. Role guard', async ({ phoneOf, site }) => {
  const manager = await phoneOf(site.manager);
  await openProject(manager, site.project);
  await button(manager, /menu/i).tap();
  for (const name of ['Ask Status', 'Members']) {
    await expect(manager.getByRole('dialog').getByRole('button', { name })).toBeVisible();
  }

  const page = await phoneOf(site.contractor);
  await openProject(page, site.project);
  await expect(button(page, /Ask Status/)).toBeHidden();
  await button(page, /menu/i).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(button(page, /Ask Status|Members/)).toBeHidden();

  for (const [path, title] of [
    ['ask', 'Ask Status'],
    ['members', 'Members'],
  ]) {
    await page.goto(`./projects/${site.project.id}/${path}`);
    await expect(shown(page, 'For managers only')).toBeVisible();
    await expect(heading(page, title)).toBeHidden();
  }
  await expect(site.contractor.call('GET', `${site.path}/members`)).rejects.toThrow('403');
  await expect(site.contractor.call('POST', `${site.path}/assistant`, { question: 'Status?' })).rejects.toThrow('403');
});
