import { newAddress } from './support/person.js';
import { button, field, heading, shown, signIn } from './support/phone.js';
import { expect, test } from './support/test.js';

test('a bad address, no signal and a wrong code each say so, and the right code signs in', async ({
  phoneOf,
  site,
}) => {
  const page = await phoneOf(null);
  await field(page, 'E-mail address').fill('crew@');
  await button(page, 'Send code').tap();
  await expect(shown(page, 'Enter a valid e-mail address.')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'E-mail address').fill(` ${site.field.email.toUpperCase()} `);
  await button(page, 'Send code').tap();
  await expect(shown(page, 'Connect to sign in')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Send code').tap();
  await expect(shown(page, 'sends no e-mail. Type 000000')).toBeVisible();
  await field(page, 'Code').fill('123456');
  await expect(page.getByRole('alert')).toContainText('code');
  await field(page, 'Code').fill('000 000');
  await expect(button(page, /^Cedar Flats/)).toContainText('Field worker');

  await page.reload();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('a server that never answers times out into "Connect to sign in"', async ({ phoneOf }) => {
  const page = await phoneOf(null);
  await page.route('**/auth/request', () => {});
  await field(page, 'E-mail address').fill(newAddress('crew'));
  await button(page, 'Send code').tap();
  await expect(shown(page, 'Connect to sign in')).toBeVisible();
});

test('an invited contractor who has never signed in lands on the ticket of their link', async ({ phoneOf, site }) => {
  const email = newAddress('new contractor');
  const { userId } = await site.manager.call('POST', `${site.path}/members`, { email, role: 'contractor' });
  const ticket = await site.sendTicket({ title: 'Reset silt fence', assigneeId: userId });

  const page = await phoneOf(null, { path: `tickets/${ticket.id}` });
  await signIn(page, { email });
  await expect(shown(page, 'Reset silt fence')).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
});
