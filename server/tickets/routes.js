import * as z from 'zod';
import { commentInput, moveInput, newTicketInput, ticketEditInput } from '../../domain/inputs/ticket.js';
import { canCreateTickets } from '../../domain/roles.js';
import { inProject, onTicket } from '../http/guards.js';
import { listOf } from '../http/shapes.js';
import { addComment } from './comments.js';
import { createTicket } from './create.js';
import { editTicket } from './edit.js';
import { feedQuery, pageOfTickets } from './feed.js';
import { fullTicket } from './history.js';
import { moveTicket } from './move.js';
import { commentShape, fullTicketShape, ticketShape } from './shapes.js';

export async function ticketRoutes(app) {
  const onRequest = onTicket();
  const response = { 200: ticketShape };

  app.get(
    '/projects/:id/tickets',
    {
      onRequest: inProject(),
      schema: {
        summary: "List a project's tickets, or those changed since a cursor",
        querystring: feedQuery,
        response: { 200: listOf(ticketShape).extend({ cursor: z.string() }) },
      },
    },
    async (request, reply) =>
      reply.type('application/json').send(await pageOfTickets(app.db, request.member, request.query)),
  );

  app.post(
    '/projects/:id/tickets',
    {
      onRequest: inProject(canCreateTickets),
      schema: { summary: 'Create a ticket, as a draft or sent', body: newTicketInput, response },
    },
    (request) => request.write((tx) => createTicket(tx, request.body)),
  );

  app.get(
    '/tickets/:id',
    { onRequest, schema: { summary: 'Read a ticket with its history', response: { 200: fullTicketShape } } },
    (request) => fullTicket(app.db, request.record),
  );

  app.patch(
    '/tickets/:id',
    { onRequest, schema: { summary: 'Edit a ticket', body: ticketEditInput, response } },
    (request) => request.write((tx) => editTicket(tx, request.record.id, request.body)),
  );

  app.post(
    '/tickets/:id/moves',
    { onRequest, schema: { summary: "Change a ticket's status", body: moveInput, response } },
    (request) => request.write((tx) => moveTicket(tx, request.record.id, request.body)),
  );

  app.post(
    '/tickets/:id/comments',
    { onRequest, schema: { summary: 'Comment on a ticket', body: commentInput, response: { 200: commentShape } } },
    (request) => request.write((tx) => addComment(tx, request.record.id, request.body)),
  );
}
