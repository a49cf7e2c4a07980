import libmime from 'libmime';
import addressParser from 'nodemailer/lib/addressparser';
import { trustedLabel } from './labels.js';
import { decodeWords, hasLostCharacters } from './parser.js';

const WORD_LABEL = /(?<==\?)[\w-]+(?=\?[bq]\?)/gi;

const valueOf = (headers, name) => headers.find(({ key }) => key === name)?.value;

/** libmime reads a character that is split between two encoded words, and postal-mime knows other charset names. */
function decoded(header) {
  const value = header.replace(WORD_LABEL, trustedLabel);
  const text = libmime.decodeWords(value);
  return (hasLostCharacters(text) || text.includes('=?') ? decodeWords(value) : text).replace(/\s+/g, ' ').trim();
}

export const subjectOf = (headers) => decoded(valueOf(headers, 'subject') ?? '');

const NAME_AND_BRACKETS = /^"?(.*?)"? ?(?:<|\[mailto:)([^<>[\]]*)[>\]]$/;

/** What the parser rejects and mail clients show: an unquoted @ in the name, or Exchange's own path for an address. */
function looseSender(header) {
  const written = decoded(header);
  const [, name = written, address = ''] = NAME_AND_BRACKETS.exec(written) ?? [];
  return address.includes('@') ? { name, address } : { name: name || address };
}

/** An unquoted comma splits "Brightwire Electric, Inc. <…>" into a name alone and a name with the address. */
function mailboxIn(header) {
  const mailboxes = addressParser(header, { flatten: true });
  const index = mailboxes.findIndex(({ address }) => address);
  if (index < 0) return looseSender(header);
  const names = mailboxes.slice(0, index + 1).map(({ name }) => name);
  return { name: decoded(names.filter(Boolean).join(', ')), address: mailboxes[index].address };
}

export function senderOf(headers) {
  const { name, address } = mailboxIn(valueOf(headers, 'from') || valueOf(headers, 'sender') || '');
  return { sender: address ?? name, senderName: address && name && name !== address ? name : null };
}
