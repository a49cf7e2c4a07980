import { LIMITS } from './limits.js';

/** What a person is called until they say: site.lead@builder.example is "Site Lead". */
export function nameFromAddress(email) {
  const [mailbox] = email.split('@');
  const words = mailbox.split('+')[0].split(/[._-]/).filter(Boolean);
  const name = words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ');
  return (name || mailbox).slice(0, LIMITS.displayName).trim();
}
