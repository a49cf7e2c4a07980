const TIMEOUTS = { dnsTimeout: 8000, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 30_000 };

// SMTP servers also refuse at the recipient when it is this server that they distrust, which an operator can mend.
const ABOUT_THE_SENDER = /\b5\.(7\.\d+|1\.[78])\b|\brelay(ing)?\b(?! recipient)|authenticat|\bsender\b/i;

/** The SMTP server will never take mail for this recipient, so trying again is no use. */
export const isAddressRefused = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  [501, 550, 551, 553].includes(responseCode) &&
  !ABOUT_THE_SENDER.test(response.replace(/\S+@\S+/g, ''));

/** Gives `send({ id?, to, subject, text })`, which resolves to whether an SMTP server took the mail. */
export function createTransport({ smtpUrl, mailFrom, publicUrl }) {
  if (!smtpUrl) {
    return async ({ to, subject, text }) => {
      console.log(`--- Mail to ${to} (not sent: there is no SMTP_URL)\n${subject}\n\n${text}\n---`);
      return false;
    };
  }

  const domain = publicUrl ? new URL(publicUrl).hostname : 'jobsite.localhost';
  let transport;
  return async ({ id, to, subject, text }) => {
    transport ??= (await import('nodemailer')).createTransport({ url: smtpUrl, ...TIMEOUTS });
    await transport.sendMail({
      from: mailFrom ?? { name: 'Jobsite', address: `jobsite@${domain}` },
      to,
      subject,
      text,
      // The same on every try and every server, so that a mail program shows a repeat once.
      messageId: id && `<${id}@${domain}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    return true;
  };
}
