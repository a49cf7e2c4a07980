import { missingInput } from '../moves.js';
import { moveInput } from './ticket.js';

/** The note of one move, as a form takes it: required where the move needs a reason. */
export const moveNoteInput = (action) =>
  moveInput.pick({ note: true }).superRefine((input, context) => {
    const missing = missingInput(action, input);
    if (missing?.field === 'note') context.addIssue({ code: 'custom', path: ['note'], message: missing.message });
  });
