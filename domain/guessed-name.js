import { LIMITS } from './limits.js';

// Every firm has these, so alone they would not tell two contractors apart.
const SHARED_MAILBOX = /^(admin|contact|dispatch|estimating|hello|info|mail|office|sales|scheduling|service)$/;

/** What a person is called until they say: site.lead@builder.example is "Site Lead", and office@ is "Builder Office". */
export function nameFromAddress(email) {
  const [mailbox, domain] = email.split('@');
  const [untagged] = mailbox.split('+');
  const firm = SHARED_MAILBOX.test(untagged) ? domain.split('.')[0] : '';
  const words = `${firm}.${untagged}`.split(/[._-]/).filter(Boolean);
  const name = words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ');
  return (name || mailbox).slice(0, LIMITS.displayName).trim();
}
