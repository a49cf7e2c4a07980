// The app can be killed after it has queued something and before it has cleared the form.
import { storedTickets, writeTicket } from './support/map.js';
import { button, field, openProject, projectIsKept, shown } from './support/phone.js';
import { SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';
import { section, ticketPage } from './support/ticket-screens.js';

/** Resolves to a function that restarts the app with the form that holds `text` as it is kept now. */
async function killBeforeClearing(page, text) {
  const find = (wanted) =>
    Object.entries(localStorage).find(([key, value]) => key.includes(':form:') && value.includes(wanted));
  const entry = await (await page.waitForFunction(find, text)).jsonValue();
  return async () => {
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
    await page.reload();
  };
}

test('a queued ticket is not offered again as unfinished', async ({ site, phoneOf }) => {
  const page = await phoneOf(site.field, { at: SITE_CENTRE });
  await openProject(page, site.project);
  await writeTicket(page, 'Trench is open', site.contractor);
  await projectIsKept(page, site.project);
  const restart = await killBeforeClearing(page, 'Trench is open');
  await page.context().setOffline(true);
  await button(page, 'Send').tap();

  async function expectBlankFormAfterKill(label) {
    await expect(shown(page, `${label} · Trench is open`)).toBeVisible();
    await restart();
    await expect(shown(page, `${label} · Trench is open`)).toBeVisible();
    await button(page, /^Pin (where|at)/).tap();
    await expect(field(page, 'Title')).toBeEmpty();
  }

  await expectBlankFormAfterKill('Draft');
  await page.context().setOffline(false);
  const [{ id }] = await storedTickets(site, 1);
  await page.goto(`./projects/${site.project.id}?savedId=${id}`);
  await expectBlankFormAfterKill('#1');
});

test('a posted comment is not offered again', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Gate is bent' });
  const page = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  await button(page, 'Add a comment').tap();
  await field(page, 'Comment').fill('Which gate?');
  const restart = await killBeforeClearing(page, 'Which gate?');
  await button(page, 'Post').tap();
  await expect(section(page, 'Comments')).toContainText(/Which gate\?today/);

  await restart();
  await expect(section(page, 'Comments')).toContainText('Which gate?');
  await button(page, 'Add a comment').tap();
  await expect(field(page, 'Comment')).toBeEmpty();
});
