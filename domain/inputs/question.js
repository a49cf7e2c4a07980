import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { text } from './fields.js';

const BAD_ZONE = 'The time zone must be a name such as America/Denver.';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const questionInput = z.object({
  question: text('The question', { min: 1, max: LIMITS.question }),
  timeZone: z.string(BAD_ZONE).max(64, BAD_ZONE).refine(isTimeZone, BAD_ZONE).nullish(),
});
