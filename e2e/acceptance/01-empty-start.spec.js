import { newAddress } from '../support/person.js';
import { button, field, heading, shown, tab } from '../support/phone.js';
import { expect, test } from '../support/test.js';

test('1. Empty start', async ({ phoneOf }) => {
  const page = await phoneOf({ email: newAddress('new owner') });
  await expect(shown(page, 'No projects yet. Create one or ask a manager for an invite.')).toBeVisible();

  await button(page, 'New project').tap();
  await button(page, 'Save').tap();
  await expect(shown(page, 'The name is required.')).toBeVisible();
  await field(page, 'Name').fill('Quarry Road');
  await button(page, 'Save').tap();
  await expect(heading(page, 'Site Plans')).toBeVisible();

  await button(page, 'Back').tap();
  await expect(heading(page, 'Quarry Road')).toBeVisible();
  await tab(page, 'Projects').tap();
  await expect(button(page, /^Quarry Road/)).toHaveText(/Manager.*0 open tickets/);
});
