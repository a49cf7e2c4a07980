// Mail waits in the database until an SMTP server takes it, so it outlives an outage and a restart.
import { composeAlertMail, queueAlertMails } from '../alerts/alert-mail.js';
import { timeIn, timeNow } from '../database/times.js';
import { repeatWhileRunning } from '../http/background.js';
import { composeInvitation } from '../members/invitations.js';
import { findUser } from '../sign-in/user-queries.js';
import { claimMail, deleteMail, dueMails, postponeMail } from './queries.js';
import { createTransport, isAddressRefused } from './transport.js';

const COMPOSERS = { alerts: composeAlertMail, invitation: composeInvitation };

const AT_ONCE = 8;
const LONGEST_WAIT_IN_RETRIES = 12;

const postpone = (app, { id }, ms) => app.write({}, (tx) => postponeMail(tx.db, id, timeIn(ms)));

/** Keeps renewing this server's claim, however slow the SMTP server is. */
async function whileClaimed(app, mail, task) {
  const { leaseMs } = app.settings.mailTiming;
  let renewal;
  const timer = setInterval(() => {
    renewal = postpone(app, mail, leaseMs).catch((error) => app.log.error(error));
  }, leaseMs / 3);
  try {
    await task();
  } finally {
    clearInterval(timer);
    await renewal;
  }
}

async function composeAndSend(app, mail) {
  const user = await findUser(app.db, mail.userId);
  const message = await COMPOSERS[mail.kind](app, mail, user);
  if (message && (await app.sendMail({ ...message, id: mail.id, to: user.email }))) await message.onAccepted?.();
}

async function deliver(app, id) {
  const { leaseMs, retryMs } = app.settings.mailTiming;
  const { mail } = await app.write({}, async (tx) => ({ mail: await claimMail(tx, id, timeIn(leaseMs)) }));
  if (!mail) return;
  try {
    await whileClaimed(app, mail, () => composeAndSend(app, mail));
  } catch (error) {
    app.log.warn(`Mail ${id} was not sent: ${error.message}`);
    if (!isAddressRefused(error))
      return postpone(app, mail, retryMs * Math.min(mail.attempts, LONGEST_WAIT_IN_RETRIES));
  }
  await app.write({}, (tx) => deleteMail(tx.db, id));
}

async function deliverDueMail(app, closing) {
  while (!closing.aborted) {
    await queueAlertMails(app);
    const due = await dueMails(app.db, timeNow(), AT_ONCE);
    const outcomes = await Promise.allSettled(due.map(({ id }) => deliver(app, id)));
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    if (due.length < AT_ONCE) return;
  }
}

export function attachMail(app) {
  const { settings } = app;
  if (settings.mode === 'serve' && settings.smtpUrl && !settings.publicUrl) {
    app.log.warn('PUBLIC_URL is not set, so the links in mails may not open on other devices.');
  }
  app.decorate('sendMail', createTransport(settings));
  repeatWhileRunning(app, settings.mailTiming.pollMs, (closing) => deliverDueMail(app, closing));
}
