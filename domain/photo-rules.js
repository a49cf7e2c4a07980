import { LIMITS } from './limits.js';
import { isProof, MOVES } from './moves.js';
import { wrongActor, wrongStatus } from './refusals.js';
import { isLive } from './statuses.js';

// Photos travel apart from moves, so proof may arrive before the Start that was queued ahead of it.
const AWAITING_PROOF = [...MOVES.start.from, ...MOVES.complete.from];

// A Complete that is given up and made again leaves its first photos on the ticket.
const PROOF_PER_ROUND = 3 * LIMITS.completionPhotos;

const tooLate = (ticket) => wrongStatus(ticket, 'add this photo to');

export const issuePhotosOf = ({ photos }) => photos.filter(({ kind }) => kind === 'issue');

export const proofOf = (ticket, round = ticket.round) => ticket.photos.filter((photo) => isProof(photo, { round }));

function refuseIssuePhoto(ticket, { takenAt }) {
  // On a weak signal, the upload can lag the whole life of the ticket.
  if (!isLive(ticket) && !(takenAt < ticket.updatedAt)) return tooLate(ticket);
  if (issuePhotosOf(ticket).length < LIMITS.issuePhotos) return null;
  return { cause: 'count', message: `A ticket can have at most ${LIMITS.issuePhotos} photos of the problem.` };
}

function refuseCompletionPhoto(ticket) {
  if (!AWAITING_PROOF.includes(ticket.status)) return tooLate(ticket);
  if (proofOf(ticket).length < PROOF_PER_ROUND) return null;
  return { cause: 'count', message: `This ticket already has ${PROOF_PER_ROUND} photos of the finished work.` };
}

/** Why this member cannot add this photo now, as { cause: 'actor' | 'status' | 'count', message }, or null. */
export const refusePhoto = (ticket, member, photo) =>
  photo.kind === 'issue'
    ? (wrongActor(ticket, member, 'assignor', 'add photos of the problem') ?? refuseIssuePhoto(ticket, photo))
    : (wrongActor(ticket, member, 'assignee', 'add photos of the finished work') ?? refuseCompletionPhoto(ticket));
