import { ticketLabel } from './ticket-label.js';

const DEEDS = {
  sent: 'sent you',
  reassigned: 'reassigned to you',
  reopened: 'reopened',
  cancelled: 'cancelled',
  completed: 'completed',
  declined: 'declined',
};

export const ALERT_KINDS = Object.keys(DEEDS);

export const alertEventName = (kind) => `ticket:${kind}`;

export const NO_RECEIPT = Object.freeze({ emailedAt: null, deliveredAt: null, seenAt: null });

/** An alert that no device has received by then goes by e-mail. */
export const MAIL_AFTER_MS = 15_000;

/** Who did what, in the same words on a banner, in the Alerts list and in a mail. */
export const alertHeadline = ({ kind, actorName, ticketNumber }) =>
  `${actorName} ${DEEDS[kind]} ticket ${ticketLabel({ number: ticketNumber })}`;
