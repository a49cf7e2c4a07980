import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings.js';
import { createCrew } from '../testing/crew.js';
import { eventually } from '../testing/person.js';
import { reservePort } from '../testing/ports.js';
import { serverForTest } from '../testing/server.js';
import { QUICK_MAIL, startSmtp } from '../testing/smtp.js';

const ALERT = /ticket/;
let smtp;
let server;
let crew;

beforeEach(async () => {
  smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = {
    SMTP_URL: smtp.url,
    PUBLIC_URL: 'https://jobs.builder.example/',
    MAIL_FROM: 'Site <site@builder.example>',
  };
  server = await serverForTest({ env, settings: { mailTiming: QUICK_MAIL } });
  server.app.log.level = 'silent';
  crew = await createCrew(server);
});

const queued = () => server.app.db.selectFrom('outgoingMails').selectAll().where('kind', '=', 'alerts').execute();

/** Until every unreceived alert has had its mail, or been found to need none. */
const mailSettled = () =>
  eventually(async () => {
    const waiting = server.app.db
      .selectFrom('alerts')
      .select('id')
      .where('mailId', 'is', null)
      .where('deliveredAt', 'is', null);
    expect(await waiting.execute()).toEqual([]);
    expect(await queued()).toEqual([]);
  });

const holdMail = () => server.restart({ mailTiming: { ...QUICK_MAIL, afterMs: 3_600_000 } });
const releaseMail = () => server.restart({ mailTiming: QUICK_MAIL }).then(mailSettled);
const emailedAt = async (ticket) => (await crew.field.read(ticket)).receipt.emailedAt;

test('an alert that no device receives goes by mail, with its gist and link, and the sender sees Emailed', async () => {
  const { userId } = await crew.manager.call('POST', `${crew.path}/members`, {
    email: 'new@paving.example',
    role: 'contractor',
  });
  const ticket = await crew.ticket({
    assigneeId: userId,
    priority: 'urgent',
    dueDate: '2027-03-01',
    description: 'By the gate',
  });
  const mail = await smtp.firstMailTo('new@paving.example', ALERT);
  await mailSettled();

  expect(mail.subject).toBe('Urgent: Field sent you ticket #1: Silt fence is down');
  expect(mail.from).toEqual({ name: 'Site', address: 'site@builder.example' });
  expect(mail.text).toContain(
    `Creek Bend, Urgent priority, due 2027-03-01\n> By the gate\nhttps://jobs.builder.example/app/tickets/${ticket.id}\n`,
  );
  expect(await crew.field.read(ticket)).toMatchObject({ version: 1, receipt: { deliveredAt: null } });
  expect(Date.parse(await emailedAt(ticket)) - Date.parse(ticket.sentAt)).toBeGreaterThanOrEqual(QUICK_MAIL.afterMs);
  expect(readSettings('serve', {}).mailTiming.afterMs).toBe(15_000);
});

test('a burst becomes one mail, urgent first, without the alerts that a device received', async () => {
  await holdMail();
  const received = await crew.ticket();
  await crew.contractor.call('POST', '/alerts/seen', {});
  const burst = await Promise.all(Array.from({ length: 29 }, () => crew.ticket()));
  burst.push(await crew.ticket({ priority: 'urgent', title: 'Gas line is exposed' }));
  await releaseMail();

  const mails = smtp.mailsTo(crew.contractor.email, ALERT);
  expect(mails).toMatchObject([{ subject: 'Urgent: 30 new ticket alerts' }]);
  expect(mails[0].text).toMatch(/^Field sent you ticket #31: Gas line is exposed\n[^]+And 5 more/);
  expect(await emailedAt(received)).toBeNull();
  for (const ticket of burst) expect(await emailedAt(ticket)).not.toBeNull();
});

test('mail waits out a dead SMTP server, a failing one and restarts, under one Message-ID', async () => {
  await server.restart({ smtpUrl: `smtp://127.0.0.1:${await reservePort()}` });
  server.app.log.level = 'silent';
  const ticket = await crew.ticket();
  await eventually(async () => expect((await queued())[0].attempts).toBeGreaterThan(1));

  smtp.isFailing = true;
  await server.restart({ smtpUrl: smtp.url });
  server.app.log.level = 'silent';
  const offers = () => smtp.offered.filter(({ subject }) => ALERT.test(subject));
  await eventually(() => expect(offers().length).toBeGreaterThan(1));
  expect(await emailedAt(ticket)).toBeNull();

  smtp.isFailing = false;
  await releaseMail();
  expect(smtp.mailsTo(crew.contractor.email, ALERT)).toHaveLength(1);
  expect(new Set(offers().map(({ messageId }) => messageId)).size).toBe(1);
  expect(await emailedAt(ticket)).not.toBeNull();
});

test('no mail goes to someone who turned it off, or was removed meanwhile', async () => {
  await holdMail();
  const removed = await crew.join('contractor');
  await crew.contractor.call('PATCH', '/me', { notifications: { email: false } });
  const tickets = [await crew.ticket(), await crew.ticket({ assigneeId: removed.id })];
  await crew.manager.call('DELETE', removed.membershipPath);
  await releaseMail();

  expect(smtp.offered.filter(({ subject }) => ALERT.test(subject))).toEqual([]);
  for (const ticket of tickets) expect(await emailedAt(ticket)).toBeNull();
});

test('an address that the SMTP server does not know is given up, and not shown as Emailed', async () => {
  const { userId } = await crew.manager.call('POST', `${crew.path}/members`, {
    email: 'unknown@site.example',
    role: 'contractor',
  });
  const ticket = await crew.ticket({ assigneeId: userId });
  await mailSettled();
  expect(smtp.unknown).toContain('unknown@site.example');
  expect(await emailedAt(ticket)).toBeNull();
});

test('without SMTP the mail is printed, and not shown as Emailed', async () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => print.mockRestore());
  await server.restart({ smtpUrl: undefined });
  const ticket = await crew.ticket({ title: 'Clears \u001b[2J the screen' });
  await mailSettled();
  expect(print).toHaveBeenCalledWith(expect.stringContaining('ticket #1: Clears  [2J the screen'));
  expect(await emailedAt(ticket)).toBeNull();
});

test("users' text adds no header, recipient or markup", async () => {
  await crew.field.call('PATCH', '/me', { displayName: 'A\r\nBcc: spy@else.example' });
  await crew.ticket({ title: '<b>Hi</b>\r\nX-Evil: 1', description: 'a\r\n.\r\nRCPT TO:<spy@else.example>' });
  const mail = await smtp.firstMailTo(crew.contractor.email, ALERT);

  expect([mail.recipients, mail.html]).toEqual([[crew.contractor.email], undefined]);
  expect(mail.subject).toBe('A Bcc: spy@else.example sent you ticket #1: <b>Hi</b> X-Evil: 1');
  expect(mail.headers.filter(({ key }) => ['bcc', 'x-evil'].includes(key))).toEqual([]);
  expect(mail.text).toContain('> a\n> .\n> RCPT TO:<spy@else.example>\n');
});

test('an invitation is mailed, with who sent it and where to sign in', async () => {
  const mail = await smtp.firstMailTo(crew.contractor.email);
  expect(mail.subject).toBe('Manager invited you to Creek Bend on Jobsite');
  expect(mail.text).toMatch(/as a contractor\.[^]+https:\/\/jobs\.builder\.example\/app\//);
});
