// Takes off what saving adds around a message. The work is done on latin1 strings, in which a character is a byte.
import { isAscii, isUtf8 } from 'node:buffer';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { trustedLabel } from './labels.js';
import { repair } from './repairs.js';
import { UnreadableEmail } from './unreadable.js';

const OUTLOOK_MSG = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
export const ISO_2022_ESCAPE = '\x1B$';
const MBOX_SEPARATOR = /^From \S+ .{0,40}\d\d:\d\d.{0,40}\n(?=[\w-]+:)/gm;
const EMLX_LENGTH = /^(\d+) *\n/;
const DECLARED_CHARSET = /^(content-type:(?:.|\n[ \t]){0,500}?);\s*charset\s*=\s*"?([\w.:-]+)"?/gim;
const ENCODED_PART = /^content-transfer-encoding:\s*(base64|quoted-printable)/im;
const SEVEN_BIT_CHARSET = /2022|utf-?7/i;
const UNSUPPORTED_CHARSET = /utf-?7|^(ibm|cp)-?(437|85\d)$/i;

const asBytes = (text) => Buffer.from(text).toString('latin1');

function withoutByteOrderMark(bytes) {
  const encoding = getBOMEncoding(bytes);
  if (encoding?.startsWith('utf-16')) return asBytes(new TextDecoder(encoding).decode(bytes));
  return bytes.toString('latin1', encoding ? 3 : 0);
}

/** An editor that writes a byte-order mark has recoded the raw text, and left its label as it was. */
function withRecodedTextLabelled(source) {
  const bytes = Buffer.from(source, 'latin1');
  if (isAscii(bytes) || !isUtf8(bytes)) return source;
  const relabel = (whole, before, charset) => (SEVEN_BIT_CHARSET.test(charset) ? whole : `${before}; charset=utf-8`);
  return source
    .split('\n\n')
    .map((headers) => (ENCODED_PART.test(headers) ? headers : headers.replace(DECLARED_CHARSET, relabel)))
    .join('\n\n');
}

/** Apple Mail's own store puts the length first and a property list last. */
function withoutEmlxFrame(source) {
  const [line, length] = EMLX_LENGTH.exec(source) ?? [];
  return line ? source.slice(line.length, line.length + Number(length)) : source;
}

function withoutMboxFrame(source) {
  if (!source.startsWith('From ')) return source;
  if (source.match(MBOX_SEPARATOR)?.length > 1) throw new UnreadableEmail('mailbox');
  return source.replace(MBOX_SEPARATOR, '').replace(/^>(>*From )/gm, '$1');
}

/** Headers cannot declare a charset for raw bytes, so mail clients read them in the body's. */
function withHeadersInBodyCharset(source, charset) {
  const end = source.indexOf('\n\n');
  const headers = Buffer.from(source.slice(0, Math.max(end, 0)), 'latin1');
  const isUnicode = isUtf8(headers) && !headers.includes(ISO_2022_ESCAPE);
  if (isUnicode || !/^(?!utf|replacement)./.test(normalizeEncoding(charset) ?? '')) return source;
  return asBytes(new TextDecoder(charset).decode(headers)) + source.slice(end);
}

/** "us-ascii" is a default that says nothing of other bytes, and would outrank an HTML part's own declaration. */
const withoutAsciiLabels = (source) =>
  source.replace(DECLARED_CHARSET, (whole, before, charset) => (/ascii$/i.test(charset) ? before : whole));

const withTrustedLabels = (source) =>
  source.replace(DECLARED_CHARSET, (whole, before, charset) => whole.replace(charset, trustedLabel(charset)));

/** The bare message in a saved file. */
export function unwrap(bytes) {
  const file = withoutByteOrderMark(bytes);
  if (file.startsWith(OUTLOOK_MSG)) throw new UnreadableEmail('outlookMsg');
  const lines = withoutEmlxFrame(file)
    .replace(/\r\r?\n|\r/g, '\n')
    .trimStart();
  if (!lines) throw new UnreadableEmail('emptyFile');

  const message = withoutAsciiLabels(repair(withoutMboxFrame(lines)));
  const source = getBOMEncoding(bytes) ? withRecodedTextLabelled(message) : message;
  const charsets = [...source.matchAll(DECLARED_CHARSET)].flatMap(([, type, charset]) =>
    /text\/(plain|html)/i.test(type) ? charset : [],
  );
  if (charsets.some((charset) => UNSUPPORTED_CHARSET.test(charset))) throw new UnreadableEmail('charset');
  return Buffer.from(withTrustedLabels(withHeadersInBodyCharset(source, charsets[0] ?? '')), 'latin1');
}
