// Wrapped lines, quote marks of replies and typographic punctuation all lie between the words.
const WORD = /[\p{L}\p{N}]+/gu;
const BETWEEN_WORDS = '[^\\p{L}\\p{N}]+';

function search(body, text) {
  const words = text.match(WORD);
  if (!words) return null;
  const exact = body.indexOf(text);
  if (exact >= 0) return { start: exact, end: exact + text.length };
  const match = new RegExp(words.join(BETWEEN_WORDS), 'iu').exec(body);
  return match && { start: match.index, end: match.index + match[0].length };
}

/** Where a quotation stands in an email's body, as `{ start, end }`, or null. Of a shortened one, its longest piece. */
export function findPassage(body, quote) {
  const [longest] = quote.split(/…|\.{3}/).sort((one, other) => other.length - one.length);
  return search(body, quote.trim()) ?? search(body, longest.trim());
}

/** About `length` characters of the body: from just before `quote` where it is found, else from the top. */
export function excerpt(body, length, quote = '') {
  const from = Math.max((findPassage(body, quote)?.start ?? 0) - Math.floor(length / 5), 0);
  const start = from > 0 ? body.lastIndexOf(' ', from) + 1 : 0;
  const near = from - start < 30 ? start : from;
  const text = body.slice(near, near + length).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');
  return `${near > 0 ? '…' : ''}${text.replace(/\s+/g, ' ').trim()}${near + length < body.length ? '…' : ''}`;
}

export const senderLine = ({ sender, senderName }) => (senderName ? `${senderName} <${sender}>` : sender);
