// Sign-in under `jobsite serve`.
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH } from '../../domain/inputs/account.js';
import { refund, spend } from '../database/quotas.js';
import { MINUTE, timeIn } from '../database/times.js';
import { refuse } from '../http/refusals.js';
import { isAddressRefused } from '../mail/transport.js';
import { membershipsOf } from '../members/queries.js';
import { CODE_MINUTES, guessQuotas, requestQuotas, TRIES_PER_CODE } from './limits.js';
import { deleteCode, replaceCode, tryCode } from './queries.js';
import { openSession } from './sessions.js';
import { findUserRow } from './user-queries.js';

// A slow hash, since a fast one of six digits is undone in a second.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32);

/** From 1, so that it is never the stand-in's code. */
const newCode = () => String(randomInt(1, 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const wrongCode = () => refuse.badField('code', 'That code is wrong or has expired. Check it, or ask for a new one.');

async function maySignIn({ db, settings }, email) {
  if (!settings.signUpDomains || settings.signUpDomains.includes(email.split('@')[1])) return true;
  const user = await findUserRow(db, email);
  return Boolean(user) && (await membershipsOf(db, { userId: user.id })).length > 0;
}

const codeMail = (to, code) => ({
  to,
  subject: 'Your Jobsite sign-in code',
  text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
});

export async function requestCode(app, { email, client }) {
  await app.write({}, (tx) => spend(tx, requestQuotas({ email, client })));
  const [code, salt] = [newCode(), randomBytes(16).toString('hex')];
  const hash = (await hashCode(code, salt)).toString('hex');
  const reply = { sentTo: app.settings.smtpUrl ? 'email' : 'console' };
  if (!(await maySignIn(app, email))) return reply;
  await app.write({}, (tx) => replaceCode(tx.db, { email, salt, hash, expiresAt: timeIn(CODE_MINUTES * MINUTE) }));
  try {
    // Not through the mail queue, which would store the code.
    await app.sendMail(codeMail(email, code));
  } catch (error) {
    app.log.error(`A sign-in code was not mailed: ${error.message}`);
    if (!isAddressRefused(error)) throw refuse.unavailable('The code could not be mailed. Try again shortly.');
  }
  return reply;
}

export async function verifyCode(app, { email, code, client }) {
  const quotas = guessQuotas({ email, client });
  // A try counts as wrong until it proves right, so guesses made side by side gain nothing.
  const { stored } = await app.write({}, async (tx) => {
    await spend(tx, quotas);
    return { stored: await tryCode(tx.db, email, { now: tx.now, mostTries: TRIES_PER_CODE }) };
  });
  if (!stored || !timingSafeEqual(await hashCode(code, stored.salt), Buffer.from(stored.hash, 'hex')))
    throw wrongCode();
  return app.write({}, async (tx) => {
    await refund(tx, quotas);
    if (!(await deleteCode(tx.db, email, stored.hash))) throw wrongCode();
    return openSession(tx, email, 'serve');
  });
}
