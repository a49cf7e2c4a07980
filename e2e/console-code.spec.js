import { newAddress } from './support/person.js';
import { button, field, heading, shown, tab } from './support/phone.js';
import { expect, test } from './support/test.js';

test.use({ serverMode: 'serve', serverSettings: { RATE_LIMITS: 'on' } });

test('under `jobsite serve` with no SMTP, sign-in points to the console, whose code works', async ({
  server,
  phoneOf,
}) => {
  const page = await phoneOf(null);
  await field(page, 'E-mail address').fill(newAddress('owner'));
  await button(page, 'Send code').tap();
  await expect(shown(page, 'printed on its console')).toBeVisible();
  // As a phone's browser may, while its owner looks for the code.
  await page.reload();
  await expect.poll(() => server.output).toContain('Your code is');
  await field(page, 'Code').fill(server.output.match(/Your code is (\d+)/)[1]);
  await tab(page, 'Settings').tap();
  await button(page, 'Sign out').tap();
  await button(page.getByRole('dialog'), 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('');
});
