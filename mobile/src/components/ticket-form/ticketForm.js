// New Ticket's values and rules.
import * as z from 'zod';
import { ticketFields } from '@domain/inputs/ticket';
import { missingInput } from '@domain/moves';
import { TICKET_DEFAULTS } from '@domain/new-ticket';

const BLANK = { title: '', ...TICKET_DEFAULTS, lat: null, lng: null };

const fieldsOf = (source) =>
  Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, source[name] ?? blank]));

/** `droppedAt` is where a new pin fell. A copy is for someone else, so it leaves the contractor open. */
export function startingValues({ ticket, item, original }, droppedAt) {
  const source = ticket ? { ...ticket, ...item?.payload } : { ...original, assigneeId: null, ...droppedAt };
  return { ...fieldsOf(source), photos: [] };
}

export const changedValues = (values, start) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name])),
  );

/** A pin or a contractor alone is not worth asking about later. */
export const isWorthKeeping = (changes, { isNew }) =>
  Object.keys(changes).some((name) => !isNew || !['lat', 'lng', 'assigneeId'].includes(name));

/** The server's rules, with the form's own `photos` and `send`. */
export const ticketFormInput = ticketFields
  .extend({ photos: z.array(z.any()), send: z.boolean().optional() })
  .superRefine(
    (values, context) => {
      const missing = values.send && missingInput('send', values);
      if (missing) context.addIssue({ code: 'custom', path: [missing.field], message: missing.message });
    },
    { when: () => true },
  );
