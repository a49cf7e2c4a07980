// What an email itself says: not the thread that it quotes, its signature or its small print.
const FORWARD = /^\W*(forwarded message|begin forwarded message)/i;
const REPLY = /^(-+ ?original message|on .{5,200}( wrote:|@\S+>|<)$|_{10,}$)/i;
const HEADER = /^\*?(from|sent|to|cc|date|subject|importance):/i;
const SIGN_OFF =
  /^(--|(many )?thanks?( you| again)?|thx|((best|kind|warm) )?regards|best|cheers|sincerely|respectfully|v\/r)[,.!]?$/i;
const GREETING = /^((hi|hello|hey|dear|good (morning|afternoon|evening))\b.{0,30}[,:!]|(all|team|folks),)$/i;
const SMALL_PRINT = new RegExp(
  [
    '^(sent from (my|outlook)|get outlook|confidential(ity)?\\b.{0,12}:|disclaimer\\b|caution: (this|external))',
    'intended (only|solely|recipient)|received (it|this\\b.{0,20}) in error|(privileged|proprietary) (and|or) confidential',
    '(is|are|be|contain) (confidential|privileged)|public records? (law|act|request)|consider the environment',
    'subject to (public )?disclosure|shall not be reproduced|811 before|call before you dig|for the (sole )?use of the',
    'unsubscribe|do not reply|not monitored|cannot be bound|this (opinion|report|message) is (limited|not)',
  ].join('|'),
  'i',
);
const NOT_CORRESPONDENCE = /unsubscribe|^(automatic reply|auto-?reply|out of (the )?office|undeliverable)/i;
const ACKNOWLEDGEMENT = /^((thanks?( you)?|thx|ok(ay)?|got it|received|noted|will do|sounds good|great)\W*)*$/i;
const OFFICE =
  /\b(office|dep(t|artment)|section|division|bureau|desk|unit|team|services?|manager|engineer(ing)?|inc|llc)\b/i;
const PHONE = /[,|]? ?(\(?\d{3}\)?[-. ])?\d{3}[-. ]\d{4}\b/;
const CONTACT = /\||@|www\.|\d{3}[-. ]\d{4}\b/;

const isNameLine = (line) => line.length < 60 && !/[.?!:$]|\d|^[-*•]/.test(line) && /^\p{Lu}/u.test(line);
const isTitleCase = (line) => !/(^|\s)\p{Ll}{4}/u.test(line);

function isSignature([first, ...rest], senderName, isLast) {
  if (senderName.length > 3 && first.toLowerCase().replace(/\.$/, '') === senderName) return true;
  const name = first.replace(PHONE, '').trim();
  if (!isNameLine(name) || !isTitleCase(name)) return false;
  const isCard = (line) => (isNameLine(line) && isTitleCase(line)) || (line.length < 90 && CONTACT.test(line));
  const isMotto = (line) => isLast && (/[.!]$/.test(line) || OFFICE.test(name)) && !/\d{2}/.test(line);
  return name !== first || rest.length === 0 || isCard(rest[0]) || rest.every(isMotto);
}

/** The messages in a body, as paragraphs of lines: the sender's own, then any that it forwards. */
function splitMessages(body, isForward) {
  const messages = [[[]]];
  let isQuoted = false;
  for (const raw of body.split('\n')) {
    const line = raw.trim();
    if (FORWARD.test(line) || REPLY.test(line) || /^\*?from:/i.test(line)) {
      isQuoted = !FORWARD.test(line) && !(isForward && messages.slice(1).flat(2).length === 0);
      if (isQuoted) break;
      messages.push([[]]);
    } else if (!line || line.startsWith('>') || (messages.length > 1 && HEADER.test(line))) messages.at(-1).push([]);
    else messages.at(-1).at(-1).push(raw);
  }
  return messages;
}

function ownWords(paragraphs, senderName) {
  const kept = [];
  const written = paragraphs.filter((lines) => lines.length);
  const last = written.findLast(([line]) => !SMALL_PRINT.test(line));
  for (const paragraph of written) {
    const lines = paragraph.map((line) => line.trim());
    const hasSpoken = kept.length > 0;
    const isLabelled = lines.some((line) => /^[-*•]|\$/.test(line));
    if (hasSpoken && !isLabelled && isSignature(lines, senderName, paragraph === last)) continue;
    const stop = lines.findIndex((line) => SIGN_OFF.test(line) || SMALL_PRINT.test(line));
    const said = paragraph.slice(GREETING.test(lines[0]) ? 1 : 0, stop < 0 ? undefined : stop);
    if (said.length) kept.push(said.join('\n').trim());
    if (stop >= 0 && kept.length && SIGN_OFF.test(lines[stop])) break;
  }
  return kept;
}

export const senderName = (sender) => sender.replace(/<.*/, '').replaceAll('"', '').trim() || sender;

/** The paragraphs that count as news, each exactly as it stands in the body. */
export function newsIn({ subject, sender, body }) {
  const isForward = /^\s*fwd?:/i.test(subject);
  return splitMessages(body, isForward).flatMap((message) => ownWords(message, senderName(sender).toLowerCase()));
}

/** Advertising, automatic replies and bare thanks. */
export const isBulk = ({ subject, body }, news) =>
  NOT_CORRESPONDENCE.test(subject) ||
  /unsubscribe/i.test(body) ||
  (/^re:/i.test(subject) && news.every((text) => text.length < 60 && ACKNOWLEDGEMENT.test(text)));

export const threadOf = (subject) =>
  subject
    .replace(/^(\s*(re|fwd?|updated?|revised|correction)\s*[:-])+/i, '')
    .trim()
    .toLowerCase();
