import { LIMITS } from './limits.js';
import { isProof, MOVES } from './moves.js';
import { isAssignee, isAssignor } from './roles.js';
import { isOpen, STATUS_LABELS } from './statuses.js';

// Photos travel apart from moves, so proof may arrive before the Start that was queued ahead of it.
const AWAITING_PROOF = [...MOVES.start.from, ...MOVES.complete.from];

// A Complete that is given up and made again leaves its first photos on the ticket.
const PROOF_PER_ROUND = 3 * LIMITS.completionPhotos;

const tooLate = ({ status }) => ({
  cause: 'status',
  message: `You can't add this photo to a ticket that is ${STATUS_LABELS[status].toLowerCase()}.`,
});

function refuseIssuePhoto(ticket, member, { takenAt }) {
  if (!isAssignor(ticket, member)) {
    return {
      cause: 'actor',
      message: 'Only the person who created this ticket, or a manager, can add photos of the problem.',
    };
  }
  // On a weak signal, the upload can lag the whole life of the ticket.
  if (ticket.status !== 'draft' && !isOpen(ticket) && !(takenAt < ticket.updatedAt)) return tooLate(ticket);
  if (ticket.photos.filter(({ kind }) => kind === 'issue').length < LIMITS.issuePhotos) return null;
  return { cause: 'count', message: `A ticket can have at most ${LIMITS.issuePhotos} photos of the problem.` };
}

function refuseCompletionPhoto(ticket, member) {
  if (!isAssignee(ticket, member)) {
    return { cause: 'actor', message: 'Only the contractor who has this ticket can add photos of the finished work.' };
  }
  if (!AWAITING_PROOF.includes(ticket.status)) return tooLate(ticket);
  if (ticket.photos.filter((photo) => isProof(photo, ticket)).length < PROOF_PER_ROUND) return null;
  return { cause: 'count', message: `This ticket already has ${PROOF_PER_ROUND} photos of the finished work.` };
}

/** Why this member cannot add this photo now, as { cause: 'actor' | 'status' | 'count', message }, or null. */
export const refusePhoto = (ticket, member, photo) =>
  (photo.kind === 'issue' ? refuseIssuePhoto : refuseCompletionPhoto)(ticket, member, photo);
