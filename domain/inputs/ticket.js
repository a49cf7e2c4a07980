import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { ACTIONS } from '../moves.js';
import { PRIORITIES } from '../priorities.js';
import { id, latitude, longitude, omittable, oneOf, text } from './fields.js';

const version = z.int32('The version must be the whole number that the ticket has.');

/** What a person fills in. */
export const ticketFields = z.object({
  title: text('The title', LIMITS.title),
  description: text('The description', { max: LIMITS.description }).nullish(),
  priority: oneOf('The priority', PRIORITIES).optional(),
  dueDate: z.iso.date('The due date must be a calendar date, YYYY-MM-DD.').nullish(),
  lat: latitude,
  lng: longitude,
  planId: id('The plan').nullish(),
  assigneeId: id('The contractor').nullish(),
});

export const newTicketInput = ticketFields.extend({
  id: omittable(id('The ticket')),
  priority: omittable(ticketFields.shape.priority),
  send: omittable(z.boolean('Send must be true or false.')),
});

export const ticketEditInput = ticketFields.partial().extend({ version });

export const moveInput = z.object({
  action: oneOf('The action', ACTIONS),
  version,
  note: text('The note', { max: LIMITS.note }).nullish(),
  assigneeId: id('The contractor').nullish(),
});

export const commentInput = z.object({
  id: omittable(id('The comment')),
  text: text('The comment', { min: 1, max: LIMITS.comment }),
});
