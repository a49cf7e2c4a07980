import { byUrgency } from '@domain/priorities';
import { isLive } from '@domain/statuses';

/** Unsent tickets first, then live ones by urgency, with the newest first among equals. */
export const inReadingOrder = (a, b) =>
  Boolean(b.sync) - Boolean(a.sync) || isLive(b) - isLive(a) || byUrgency(a, b) || b.number - a.number;
