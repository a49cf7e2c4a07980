import { MOVES } from '@domain/moves';

export function nameOfItem({ op, payload }) {
  if (op === 'move') return MOVES[payload.action].label;
  if (op === 'create') return payload.send ? 'New ticket' : 'New draft';
  if (op === 'photo') return payload.kind === 'completion' ? 'Photo of the finished work' : 'Photo';
  return op === 'edit' ? 'Changes to the ticket' : 'Comment';
}

export function progressOfItem({ op, state, progress, lastError }, online) {
  if (state === 'refused') return `Not sent. ${lastError}`;
  if (state === 'blocked') return 'On hold until you deal with what was not sent';
  if (state === 'sending') return op === 'photo' ? `Sending ${Math.round(progress * 100)}%` : 'Sending';
  if (!online) return 'Waiting for signal';
  return lastError ? `${lastError} Trying again soon.` : 'Next in line';
}

export function discardWarning({ op, payload }) {
  if (op === 'create') return 'The ticket, its photos and its comments will be deleted from this phone, for good.';
  if (payload.action === 'complete') return 'Your note and unsent photos will be deleted from this phone, for good.';
  return 'It will be deleted from this phone, for good. Anything on hold behind it will be sent.';
}
