import { MINUTE } from '../database/times.js';

/** A project's answerer is dropped after this long without a question, and rebuilt by the next one. */
export const IDLE_MS = 30 * MINUTE;

export const PROJECTS_KEPT = 30;

/** Far fewer than are kept, so that a crowd of questions cannot push out an answerer that is in use. */
export const PROJECTS_AT_ONCE = 8;
