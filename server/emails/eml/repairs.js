// Slips of scanners, scripts and gateways that mail clients forgive and postal-mime does not. A character is a byte here.

/** "text" with no subtype, or a charset with no semicolon before it, in single quotes or by Word's name for UTF-16. */
const withWholeTypes = (source) =>
  source
    .replace(/^(content-type: *text)(?= *(;|$))/gim, '$1/plain')
    .replace(/^(content-type: *text\/\w+)(?=\s+charset=)/gim, '$1;')
    .replace(/^(content-type:.{0,200}\n?[ \t]{0,20}charset=)'([\w-]+)'/gim, '$1$2')
    .replace(/^(content-type:.{0,200}\n?[ \t]{0,20}charset="?)unicode(?![\w-])/gim, '$1utf-16');

const MAIN_HEADER = /^(from|subject|date|mime-version|content-[a-z-]+) *:/i;

/** The parser ends the headers at a line that was wrapped with no indent, and takes "Subject :" for another header. */
function withWholeHeaders(source) {
  const end = source.indexOf('\n\n');
  if (end < 0) return source;
  const lines = source.slice(0, end).split('\n');
  const last = lines.findLastIndex((line) => MAIN_HEADER.test(line));
  const mend = (line, index) =>
    index < last && !/^(\s|[!-9;-~]+ *:)/.test(line) ? ` ${line}` : line.replace(MAIN_HEADER, '$1:');
  return lines.map(mend).join('\n') + source.slice(end);
}

const FOOTER_LINE = /^(?:[-_*]{2,} *$|.*\S \S)/m;
const BASE64_LINE = /^[A-Za-z\d+/]{60}/m;

/** A list server adds its footer in plain text even to a base64 body, where it would decode to noise. */
function withoutFooterAfterBase64(source) {
  const bodyAt = source.indexOf('\n\n') + 2;
  const headers = source.slice(0, bodyAt);
  if (!/^content-transfer-encoding: *base64/im.test(headers) || /^content-type: *multipart/im.test(headers)) {
    return source;
  }
  const footerAt = source.slice(bodyAt).search(FOOTER_LINE);
  return footerAt > 0 && !BASE64_LINE.test(source.slice(bodyAt + footerAt))
    ? source.slice(0, bodyAt + footerAt)
    : source;
}

export const repair = (source) => withoutFooterAfterBase64(withWholeTypes(withWholeHeaders(source)));
