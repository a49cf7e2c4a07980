// What a photo's own time and place say about it. They inform the reviewer and never block a move.
import { distanceBetween } from './geometry.js';
import { MOVES } from './moves.js';

/** Room to stand back from the work, plus a phone's GPS error between buildings. */
const FAR_FROM_PIN_M = 50;

/** The phone's clock and the server's need not agree to the second. */
const CLOCK_SLACK_MS = 60_000;

const opensRound = ({ action }) => action === 'send' || MOVES[action]?.newRound;

/** Metres, or null for a photo with no place. */
export const distanceFromPin = (photo, ticket) =>
  photo.lat == null || photo.lng == null ? null : distanceBetween(photo, ticket);

/** The send, reopen or reassign that asked for this round of work. */
const requestFor = (round, ticket) => ticket.events.filter(opensRound)[round - 1];

/** As { far, predates }, where `predates` is the move ('send', 'reopen' or 'reassign') that it is older than, or null. */
export function doubtsAbout(photo, ticket) {
  if (photo.kind !== 'completion') return { far: false, predates: null };
  const isOlderThan = (event) => event && Date.parse(photo.takenAt) < Date.parse(event.at) - CLOCK_SLACK_MS;
  return {
    far: distanceFromPin(photo, ticket) > FAR_FROM_PIN_M,
    predates: [requestFor(1, ticket), requestFor(photo.round, ticket)].find(isOlderThan)?.action ?? null,
  };
}
