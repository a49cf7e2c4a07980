import { byUrgency } from '@domain/priorities';
import { isOpen } from '@domain/statuses';

export const isLive = (ticket) => isOpen(ticket) || ticket.status === 'draft';

/** Unsent tickets first, then live ones by urgency, with the newest first among equals. */
export const inReadingOrder = (a, b) =>
  Boolean(b.sync) - Boolean(a.sync) || isLive(b) - isLive(a) || byUrgency(a, b) || b.number - a.number;
