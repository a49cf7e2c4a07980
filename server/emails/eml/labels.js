// Mail-sending programs label all text ISO-8859-1 unless told otherwise, and are mostly given UTF-8.
const DEFAULT_LABEL = /^(iso-8859-1|us-ascii)$/i;

/** Under RFC 1428's "unknown-8bit", the parser reads text as it does when there is no label: UTF-8, else windows-1252. */
export const trustedLabel = (charset) => (DEFAULT_LABEL.test(charset) ? 'unknown-8bit' : charset);
