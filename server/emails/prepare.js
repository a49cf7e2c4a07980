import { createHash } from 'node:crypto';
import { EMAIL_LIMITS } from '../../domain/inputs/email.js';
import { storableText } from '../../domain/inputs/fields.js';
import { LIMITS } from '../../domain/limits.js';

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

const cut = (text, length) => storableText(text.slice(0, length));

const line = (text, length) => text && cut(text.replace(/[\s\p{Cc}]+/gu, ' '), length);

/** Without case or accents, for searching. */
export const fold = (text) => text.normalize('NFKD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'").toLowerCase();

const addressIn = (sender) => /<([^<>]+)>$/.exec(sender)?.[1] ?? sender;

/** The same for a file and its pasted text, however the lines were wrapped. */
function fingerprintOf({ subject, sender, body }) {
  const parts = [subject, addressIn(sender).toLowerCase(), body].map((text) => text.replace(/\s+/g, ' '));
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** A pasted or read email as it is stored. */
export function prepareEmail(email) {
  const whole = email.body.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '');
  const stored = {
    subject: line(email.subject, EMAIL_LIMITS.subject),
    sender: line(email.sender, EMAIL_LIMITS.sender),
    senderName: line(email.senderName, EMAIL_LIMITS.sender) || null,
    messageId: line(email.messageId, EMAIL_LIMITS.subject) || null,
    sentAt: email.sentAt ?? null,
    body: cut(whole, LIMITS.emailBody),
    truncated: Number(whole.length > LIMITS.emailBody),
  };
  const searchText = fold([stored.subject, stored.sender, stored.senderName, stored.body].join('\n'));
  return { ...stored, searchText, fingerprint: fingerprintOf({ ...stored, body: whole }) };
}
