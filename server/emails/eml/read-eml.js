import { senderLine } from '../../../domain/email-text.js';
import { senderOf, subjectOf } from './headers.js';
import { htmlText } from './html-text.js';
import { invitationText } from './invitation.js';
import { asWritten, hasLostCharacters, markWrittenEntities, PostalMime } from './parser.js';
import { sentDate } from './sent-date.js';
import { UnreadableEmail } from './unreadable.js';
import { ISO_2022_ESCAPE, unwrap } from './unwrap.js';

const MAX_FORWARD_DEPTH = 5;
const PARSER_OPTIONS = { forceRfc822Attachments: true, maxNestingDepth: 50, maxPartCount: 1000 };
const SEALED_TYPE = /pkcs7-mime|pgp-encrypted/;
const UUENCODED_FILE = /^begin [0-7]{3} .+\n[ -`\n]+?\nend$/gm;

const tidy = (text) =>
  text
    .replace(/\u034F|[\u200B\u00AD\uFEFF\uFFFC]/g, '')
    // Between letters it is spelling; elsewhere it pads a preview line.
    .replace(/(?<![\p{L}\p{M}])\u200C/gu, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const isForward = ({ mimeType, filename }) => /^message\/(rfc822|global)$/.test(mimeType) || /\.eml$/i.test(filename);

function forwardedText(email) {
  const { subject, sentAt, body } = email;
  const headers = { From: senderLine(email), Date: sentAt && new Date(sentAt).toUTCString(), Subject: subject };
  const lines = Object.entries(headers).flatMap(([name, value]) => (value ? `${name}: ${value}` : []));
  return ['---------- Forwarded message ----------', ...lines, '', body].join('\n');
}

async function parse(source) {
  try {
    const { html = '', text = '', ...message } = await PostalMime.parse(source, PARSER_OPTIONS);
    // A mail client shows the HTML; the plain twin is often a stub, or has lost its tables.
    return { ...message, text: tidy(htmlText(markWrittenEntities(html))) || tidy(text.replace(UUENCODED_FILE, '')) };
  } catch (error) {
    const isPastLimit = error instanceof RangeError || error.code?.startsWith('EMAX');
    throw isPastLimit ? new UnreadableEmail('tooComplex') : error;
  }
}

/** An attachment that only claims to be an email, such as an Outlook .msg, is left out like any other. */
async function readForward({ content }, depth) {
  try {
    const forward = await readMessage(unwrap(Buffer.from(content)), depth);
    return forward.body && (forward.subject || forward.sender) ? forwardedText(forward) : '';
  } catch (error) {
    if (error.isWrongKind || error.isEmptyFile) return '';
    throw error;
  }
}

async function readMessage(source, depth) {
  if (depth > MAX_FORWARD_DEPTH) throw new UnreadableEmail('tooComplex');
  const { headers, messageId = null, text, attachments } = await parse(source);
  const calendar = attachments.find(({ mimeType }) => mimeType === 'text/calendar');
  const parts = [text || (calendar && tidy(invitationText(calendar.content)))];
  for (const attachment of attachments.filter(isForward)) parts.push(await readForward(attachment, depth + 1));
  return {
    ...senderOf(headers),
    subject: subjectOf(headers),
    sentAt: sentDate(headers),
    messageId,
    body: parts.filter(Boolean).join('\n\n'),
    attachmentTypes: attachments.map(({ mimeType }) => mimeType).join(' '),
  };
}

function faultOf({ subject, sender, senderName, body, attachmentTypes }) {
  if (!subject && !sender) return 'notEmail';
  if (body.startsWith('-----BEGIN PGP MESSAGE-----')) return 'encrypted';
  // Outlook's protected message comes with a notice in place of its text.
  if (attachmentTypes.includes('rpmsg')) return 'encrypted';
  if (!body && SEALED_TYPE.test(attachmentTypes)) return 'encrypted';
  if (!body && attachmentTypes.includes('tnef')) return 'outlookRichText';
  if (!body) return attachmentTypes ? 'attachmentsOnly' : 'noText';
  if (body.includes(ISO_2022_ESCAPE)) return 'charset';
  return [subject, senderName ?? '', body].some(hasLostCharacters) ? 'charset' : null;
}

/** A saved email as `{ subject, sender, senderName, sentAt, messageId, body }`. Throws UnreadableEmail. */
export async function readEml(bytes) {
  const message = await readMessage(unwrap(bytes), 0);
  const fault = faultOf(message);
  if (fault) throw new UnreadableEmail(fault);
  const { subject, sender, senderName, sentAt, messageId, body } = message;
  return {
    subject: asWritten(subject) || '(No subject)',
    sender: asWritten(sender) || 'Unknown sender',
    senderName: senderName && asWritten(senderName),
    sentAt,
    messageId,
    body: asWritten(body),
  };
}
