import { MAIL_AFTER_MS } from '../domain/alerts.js';
import { startSmtp } from '../server/testing/smtp.js';
import { signIn } from './support/phone.js';
import { test as base, expect } from './support/test.js';
import { section, ticketPage, ticketState } from './support/ticket-screens.js';

const test = base.extend({
  smtp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const smtp = await startSmtp();
      await use(smtp);
      await smtp.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    ({ smtp }, use) => use({ SAMPLE: 'off', SMTP_URL: smtp.url, MAIL_FROM: 'alerts@jobsite.example' }),
    { scope: 'worker' },
  ],
});

test('with the app closed, the sender sees "Emailed", and "Seen" once the mailed link is opened', async ({
  site,
  smtp,
  phoneOf,
}) => {
  const ticket = await site.sendTicket({ title: 'Hydrant is leaking' });
  const receipts = section(await phoneOf(site.field, { path: ticketPage(ticket) }), 'Alert to Acme Grading');
  await expect(receipts).toContainText(/Emailedtoday, \d/, { timeout: 3 * MAIL_AFTER_MS });
  await expect(receipts).not.toContainText('Delivered');

  const [mail] = smtp.mailsTo(site.contractor.email, /Hydrant/);
  const contractor = await phoneOf();
  await contractor.goto(mail.text.match(/http:\/\/127\.0\.0\.1:\d+\/\S+/)[0]);
  await signIn(contractor, site.contractor);
  await expect(ticketState(contractor)).toHaveText('Sent');
  await expect(receipts).toContainText(/Seentoday, \d/);
});
