// Slips of scanners, scripts and gateways that mail clients forgive and postal-mime does not. A character is a byte here.

/** "text" with no subtype, or a parameter with no semicolon before it. */
const withWholeTypes = (source) =>
  source
    .replace(/^(content-type: *text)(?= *(;|$))/gim, '$1/plain')
    .replace(/^(content-type: *text\/\w+)(?=\s+charset=)/gim, '$1;');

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

export const repair = (source) => withoutFooterAfterBase64(withWholeTypes(source));
