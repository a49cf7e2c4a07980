import { TextDecoder } from '@exodus/bytes/encoding.js';
import PostalMime from 'postal-mime';
import { senderOf, subjectOf } from './headers.js';
import { htmlText } from './html-text.js';
import { sentDate } from './sent-date.js';
import { UnreadableEmail } from './unreadable.js';
import { unwrap } from './unwrap.js';

// postal-mime decodes with the global TextDecoder, and Node 20's misreads windows-1252. Mail is read in its own thread.
globalThis.TextDecoder = TextDecoder;

const MAX_FORWARD_DEPTH = 5;
const PARSER_OPTIONS = { forceRfc822Attachments: true, maxNestingDepth: 50, maxPartCount: 1000 };
const SEALED_TYPE = /pkcs7-mime|pgp-encrypted|rpmsg/;
const WRITTEN_REPLACEMENT_CHARACTER = /\xEF\xBF\xBD|=EF=BF=BD|&#65533;/i;

const tidy = (text) =>
  text
    .replace(/\u034F|[\u200B\u00AD\uFEFF\uFFFC]/g, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const isForward = ({ mimeType, filename }) => /^message\/(rfc822|global)$/.test(mimeType) || /\.eml$/i.test(filename);

function forwardedText({ subject, sender, senderName, sentAt, body }) {
  const from = senderName ? `${senderName} <${sender}>` : sender;
  const headers = { From: from, Date: sentAt && new Date(sentAt).toUTCString(), Subject: subject };
  const lines = Object.entries(headers).flatMap(([name, value]) => (value ? `${name}: ${value}` : []));
  return ['---------- Forwarded message ----------', ...lines, '', body].join('\n');
}

async function parse(source) {
  try {
    const { html = '', text = '', ...message } = await PostalMime.parse(source, PARSER_OPTIONS);
    // A mail client shows the HTML; the plain twin is often a stub, or has lost its tables.
    return { ...message, text: tidy(htmlText(html)) || tidy(text) };
  } catch (error) {
    const isPastLimit = error instanceof RangeError || error.code?.startsWith('EMAX');
    throw isPastLimit ? new UnreadableEmail('tooComplex') : error;
  }
}

async function readMessage(source, depth) {
  if (depth > MAX_FORWARD_DEPTH) throw new UnreadableEmail('tooComplex');
  const { headers, messageId = null, text, attachments } = await parse(source);
  const parts = [text];
  for (const { content } of attachments.filter(isForward)) {
    const forward = await readMessage(unwrap(Buffer.from(content)), depth + 1);
    if (forward.body) parts.push(forwardedText(forward));
  }
  return {
    ...senderOf(headers),
    subject: subjectOf(headers),
    sentAt: sentDate(headers),
    messageId,
    body: parts.join('\n\n').trim(),
    attachmentTypes: attachments.map(({ mimeType }) => mimeType).join(' '),
  };
}

function faultOf({ subject, sender, senderName, body, attachmentTypes }, source) {
  if (!subject && !sender) return 'notEmail';
  if (body.startsWith('-----BEGIN PGP MESSAGE-----')) return 'encrypted';
  if (!body && SEALED_TYPE.test(attachmentTypes)) return 'encrypted';
  if (!body && attachmentTypes.includes('tnef')) return 'outlookRichText';
  if (!body) return attachmentTypes ? 'attachmentsOnly' : 'noText';
  const hasLostCharacters = [subject, senderName ?? '', body].some((text) => text.includes('\uFFFD'));
  return hasLostCharacters && !WRITTEN_REPLACEMENT_CHARACTER.test(source.toString('latin1')) ? 'charset' : null;
}

/** A saved email as `{ subject, sender, senderName, sentAt, messageId, body }`. Throws UnreadableEmail. */
export async function readEml(bytes) {
  const source = unwrap(bytes);
  const message = await readMessage(source, 0);
  const fault = faultOf(message, source);
  if (fault) throw new UnreadableEmail(fault);
  const { attachmentTypes, ...email } = message;
  return { ...email, subject: email.subject || '(No subject)', sender: email.sender || 'Unknown sender' };
}
