import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { emailAddress, text } from './fields.js';

export const CODE_LENGTH = 6;

const BAD_CODE = `Enter the ${CODE_LENGTH}-digit code.`;

export const codeRequestInput = z.object({ email: emailAddress });

export const codeVerifyInput = codeRequestInput.extend({
  code: z
    .string(BAD_CODE)
    .trim()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), BAD_CODE),
});

export const DEFAULT_NOTIFICATIONS = { sound: true, vibrate: true, email: true };

const preference = z.boolean('A notification preference must be true or false.');

export const profileInput = z
  .object({
    displayName: text('Your name', { min: 1, max: LIMITS.displayName }),
    pushToken: text('The push token', { max: 500 }).nullable(),
    notifications: z.object({ sound: preference, vibrate: preference, email: preference }).partial(),
  })
  .partial();
