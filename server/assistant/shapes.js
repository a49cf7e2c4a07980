import * as z from 'zod';
import { MODEL_PROBLEMS } from '../../domain/answers.js';
import { time } from '../http/shapes.js';

const citationShape = z.object({
  type: z.enum(['ticket', 'email']),
  id: z.string(),
  label: z.string(),
  quote: z.string().nullable(),
});

export const messageShape = z.object({
  id: z.string(),
  projectId: z.string(),
  userId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string().describe('An answer is Markdown, and cites as [#12](ticket:ID) and [Subject](email:ID).'),
  sourceTicketIds: z.array(z.string()),
  sourceEmailIds: z.array(z.string()),
  citations: z.array(citationShape),
  answeredBy: z.enum(['built-in', 'model']).nullable(),
  modelProblem: z
    .enum(Object.keys(MODEL_PROBLEMS))
    .nullable()
    .describe('Why the built-in answer stands in for the model.'),
  withdrawn: z.boolean().describe('The answer used an email that has since been deleted.'),
  at: time,
});
