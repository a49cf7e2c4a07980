import { newAddress } from './support/person.js';
import { button, field, heading, shown } from './support/phone.js';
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
  await expect.poll(() => server.output).toContain('Your code is');
  await field(page, 'Code').fill(server.output.match(/Your code is (\d+)/)[1]);
  await expect(heading(page, 'Projects')).toBeVisible();
});
