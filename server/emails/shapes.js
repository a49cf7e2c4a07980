import * as z from 'zod';
import { time } from '../http/shapes.js';

export const emailShape = z.object({
  id: z.string(),
  projectId: z.string(),
  subject: z.string(),
  sender: z.string(),
  senderName: z.string().nullable(),
  sentAt: time.nullable().describe('Null for a file that gives no date.'),
  body: z.string(),
  truncated: z.boolean().describe('The body was longer than the limit, and was cut.'),
  importedBy: z.string(),
  importedAt: time,
});

export const listedEmailShape = z.union([emailShape, emailShape.omit({ body: true }).extend({ preview: z.string() })]);

export const importedEmailShape = z.union([
  emailShape.extend({ duplicate: z.boolean().describe('The project had this email already.') }),
  z
    .object({ id: z.string(), projectId: z.string(), deleted: z.literal(true) })
    .describe('A repeated Idempotency-Key whose email has since been deleted.'),
]);
