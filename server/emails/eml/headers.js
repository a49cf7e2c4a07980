// libmime reads a character that is split between two encoded words, which postal-mime does not.
import libmime from 'libmime';
import addressParser from 'nodemailer/lib/addressparser';

const valueOf = (headers, name) => headers.find(({ key }) => key === name)?.value;

const decoded = (value) => libmime.decodeWords(value).replace(/\s+/g, ' ').trim();

export const subjectOf = (headers) => decoded(valueOf(headers, 'subject') ?? '');

/** An unquoted comma splits "Brightwire Electric, Inc. <…>" into a name alone and a name with the address. */
export function senderOf(headers) {
  const header = valueOf(headers, 'from') || valueOf(headers, 'sender') || '';
  const mailboxes = addressParser(header, { flatten: true });
  const index = mailboxes.findIndex(({ address }) => address);
  const names = (index < 0 ? mailboxes : mailboxes.slice(0, index + 1)).map(({ name }) => name);
  const name = decoded(names.filter(Boolean).join(', '));
  if (index < 0) return { sender: name, senderName: null };
  const sender = mailboxes[index].address;
  return { sender, senderName: name && name !== sender ? name : null };
}
