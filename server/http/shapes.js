// What the API answers, for its OpenAPI description. Replies are checked against these in tests, not as they are sent.
import * as z from 'zod';

export const time = z.iso.datetime();

export const listOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });

export const nothing = z.object({});

export const errorShape = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
