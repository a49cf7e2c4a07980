import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { eventually } from './person.js';

export const QUICK_MAIL = { afterMs: 300, pollMs: 20, retryMs: 50, leaseMs: 3000 };

const failure = (responseCode) => Object.assign(new Error('Not now'), { responseCode });

/**
 * A real SMTP server on loopback. `offered` holds every mail it read and `taken` those it accepted.
 * Set `isFailing` to have it answer 451, and `delayMs` to make it slow. It knows no address that starts with "unknown".
 */
export async function startSmtp() {
  const smtp = { offered: [], taken: [], unknown: [], isFailing: false, delayMs: 0 };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      if (!address.startsWith('unknown')) return done();
      smtp.unknown.push(address);
      done(failure(550));
    },
    async onData(stream, { envelope }, done) {
      const mail = {
        ...(await PostalMime.parse(await buffer(stream))),
        recipients: envelope.rcptTo.map(({ address }) => address),
      };
      smtp.offered.push(mail);
      if (smtp.isFailing) return done(failure(451));
      smtp.taken.push(mail);
      setTimeout(done, smtp.delayMs);
    },
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (email, subject = /./) =>
    smtp.taken.filter((mail) => mail.recipients.includes(email) && subject.test(mail.subject));
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mailsTo,
    firstMailTo: (...match) => eventually(() => mailsTo(...match)[0] ?? Promise.reject(new Error('No such mail'))),
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
