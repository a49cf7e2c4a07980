import * as z from 'zod';
import { LIMITS, MB } from '../limits.js';
import { text } from './fields.js';
import { instant } from './time.js';

export const EMAIL_LIMITS = {
  subject: 500,
  sender: 320,
  search: 200,
  // A body is cut to LIMITS.emailBody, and refused only when it is far beyond any email.
  pastedBody: 1_000_000,
  // Mail services allow 35 MB of attachments, which grow by a third in the file.
  fileBytes: 50 * MB,
};

export const FILE_TOO_LARGE = `An email file can be at most ${EMAIL_LIMITS.fileBytes / MB} MB.`;

export const BODY_CUT = `Only the first ${LIMITS.emailBody.toLocaleString('en-US')} characters were kept.`;

/** A date alone is stored at noon UTC, which is that same date almost everywhere. */
export const UNKNOWN_HOUR = 'T12:00:00.000Z';

const BAD_DATE = 'The date must be a date, or a date and time with its zone.';

export const emailInput = z.object({
  subject: text('The subject', { min: 1, max: EMAIL_LIMITS.subject }),
  sender: text('The sender', { min: 1, max: EMAIL_LIMITS.sender }),
  body: text('The message', { min: 1, max: EMAIL_LIMITS.pastedBody }),
  sentAt: z
    .union([instant(BAD_DATE), z.iso.date(BAD_DATE)], BAD_DATE)
    .refine((date) => date >= '1970' && date < '3000', BAD_DATE)
    .nullish(),
});

export const emailSearchInput = text('The search', { max: EMAIL_LIMITS.search });
