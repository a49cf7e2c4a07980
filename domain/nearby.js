import { distanceBetween } from './geometry.js';
import { isOpen } from './statuses.js';

const NEARBY_M = 10;

/** The open tickets that a new pin may be repeating, nearest first, each as { ticket, distance }. */
export const openTicketsNear = (point, tickets) =>
  tickets
    .filter(isOpen)
    .map((ticket) => ({ ticket, distance: distanceBetween(point, ticket) }))
    .filter(({ distance }) => distance <= NEARBY_M)
    .sort((a, b) => a.distance - b.distance);
