import { join } from 'node:path';
import { button, expectAccessible, field, heading, shown } from './support/phone.js';
import { expect, test } from './support/test.js';

const saved = (name) => join(import.meta.dirname, '../server/emails/eml/fixtures', `${name}.eml`);

const openEmails = (phoneOf, site) => phoneOf(site.manager, { path: `projects/${site.project.id}/emails` });

async function importFiles(phone, names) {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Import files').tap();
  await (await chooser).setFiles(names.map(saved));
}

test('each imported file gets its own result, and one that was cut off can be retried', async ({ site, phoneOf }) => {
  const phone = await openEmails(phoneOf, site);
  await expect(shown(phone, 'No emails yet')).toBeVisible();
  await importFiles(phone, ['windows-1252-quote', 'outlook-msg-renamed', 'windows-1252-quote']);

  await expect(shown(phone, '1 of 3 imported')).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText([
    /outlook-msg-renamed.eml.*Not imported.*Outlook \.msg/,
    /Already in this project/,
    /Level 2 drywall – owner’s price.*Imported/,
  ]);
  await expectAccessible(phone);
  await button(phone, 'Done').tap();

  await phone.route('**/projects/*/emails', (route) => route.abort(), { times: 1 });
  await importFiles(phone, ['outlook-html-only']);
  await expect(shown(phone, 'Not sent')).toBeVisible();
  await button(phone, 'Retry').tap();
  await expect(shown(phone, '1 email imported')).toBeVisible();
  await button(phone, 'Done').tap();

  await field(phone, 'Search emails').fill('dowels');
  await expect(button(phone, /Level 2 drywall/)).toBeHidden();
  await expectAccessible(phone);
  await button(phone, /Change order 07/).tap();
  await expect(shown(phone, 'Dowels | 240 | $1,920.00')).toBeVisible();
});

test('a pasted email survives a failed save, is cut with a warning, and can be deleted', async ({ site, phoneOf }) => {
  const phone = await openEmails(phoneOf, site);
  await button(phone, 'Paste').tap();
  await button(phone, 'Add email').tap();
  await expect(shown(phone, 'The subject is required.')).toBeVisible();

  await field(phone, 'Subject').fill('Daily logs');
  await field(phone, 'Sender').fill('Acme Grading <office@acme.example>');
  await field(phone, 'Message').fill('Hauled fill all day. '.repeat(2500));
  await expect(shown(phone, 'The end will be cut off.')).toBeVisible();
  await phone.context().setOffline(true);
  await expect(shown(phone, /^Offline/)).toBeVisible();
  await button(phone, 'Add email').tap();
  await expect(shown(phone, 'Connect to add an email')).toBeVisible();
  await expectAccessible(phone);

  await phone.context().setOffline(false);
  await phone.reload();
  await expect(field(phone, 'Subject')).toHaveValue('Daily logs');
  await button(phone, 'Add email').tap();
  await button(phone, /Daily logs/).tap();
  await expect(shown(phone, /^office@acme.example$/)).toBeVisible();
  await expect(shown(phone, 'This email was cut')).toBeAttached();
  await expectAccessible(phone);

  await button(phone, 'Delete email').tap();
  await button(phone, 'Delete').tap();
  await expect(heading(phone, 'Project Emails')).toBeVisible();
  await expect(shown(phone, 'No emails yet')).toBeVisible();
});
