import { alertBanner, tab } from './support/phone.js';
import { expect, test } from './support/test.js';

const MISSED = 130;

test('a long absence comes as one banner, and every alert is confirmed', async ({ site, phoneOf }) => {
  for (let n = 1; n <= MISSED; n++) await site.sendTicket({ title: `Punch list item ${n}` });
  const page = await phoneOf(site.contractor, { path: `projects/${site.project.id}` });
  await expect(alertBanner(page)).toContainText(`${MISSED} new alerts`);
  const badge = tab(page, /^Alerts/).getByText('99+');
  expect(await badge.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);

  const tickets = async () => (await site.field.call('GET', `${site.path}/tickets`)).items;
  await expect.poll(async () => (await tickets()).filter(({ receipt }) => receipt.deliveredAt).length).toBe(MISSED);
});
