import { alertBanner, button, field, heading, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';

/** Records each vibration and sound, which a browser test cannot feel or hear. */
function listenForChimes() {
  window.chimes = [];
  navigator.vibrate = () => window.chimes.push('vibration');
  HTMLMediaElement.prototype.play = async () => void window.chimes.push('sound');
}

const chimesOf = (page) => page.evaluate(() => window.chimes);

test('alerts missed offline come as one banner, once, and are listed until read', async ({ phoneOf, site }) => {
  const page = await phoneOf(site.contractor);
  await expect(button(page, /^Cedar Flats/)).toBeVisible();
  await page.evaluate(listenForChimes);
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await site.sendTicket({ title: 'Clear inlet' });
  await site.sendTicket({ title: 'Trench caving', priority: 'urgent' });
  await site.sendTicket({ title: 'Patch curb' });
  await page.context().setOffline(false);

  await expect(alertBanner(page)).toContainText('3 new alerts, 1 urgent');
  await expect.poll(() => chimesOf(page)).toEqual(['vibration', 'sound']);
  await alertBanner(page).tap();
  await expect(heading(page, 'Alerts')).toBeVisible();

  await page.reload();
  await button(page, /Trench caving/).tap();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(alertBanner(page)).toBeHidden();
  await button(page, 'Back').tap();
  await expect(tab(page, 'Alerts, 2 unread')).toBeVisible();
  await button(page, 'Mark all read').tap();
  await expect(tab(page, /^Alerts$/)).toBeVisible();
});

test('Settings changes the name that others see, and can silence the sound', async ({ phoneOf, site }) => {
  const page = await phoneOf(site.contractor, { path: 'settings' });
  await button(page, /^Acme Grading/).tap();
  await field(page, 'Name').fill('Acme Earthworks');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Acme Earthworks')).toBeVisible();
  expect((await site.field.call('GET', `${site.path}/contractors`)).items[0].displayName).toBe('Acme Earthworks');

  await page.getByRole('switch', { name: 'Sound' }).tap();
  await expect.poll(async () => (await site.contractor.call('GET', '/me')).notifications.sound).toBe(false);
  await page.evaluate(listenForChimes);
  await site.sendTicket({ title: 'Trench caving', priority: 'urgent' });
  await expect(alertBanner(page)).toContainText('Urgent: Site Inspector sent you ticket #1');
  await expect.poll(() => chimesOf(page)).toEqual(['vibration']);
});
