import { availableMoves } from '@domain/moves';
import { canEditTicket } from '@domain/roles';
import { canSendToSomeoneElse, nextMove } from '@domain/ticket-steps';
import { useMember, useProject } from '@/hooks/project/useProjects';
import { describeError } from '@/services/errors';
import { useTicket } from './useTickets';

const READ_ONLY = { next: null, moves: [], canEdit: false, canSendElsewhere: false };

const stepsOf = (ticket, member) => ({
  next: nextMove(ticket, member),
  moves: availableMoves(ticket, member),
  canEdit: canEditTicket(ticket, member),
  canSendElsewhere: canSendToSomeoneElse(ticket, member),
});

/** `access` is { ticket, project, member, hasDetails, steps }: the ticket as this person has it, once `query` loads. */
export function useTicketAccess(ticketId) {
  const ticketQuery = useTicket(ticketId);
  const ticket = ticketQuery.data;
  const projectQuery = useProject(ticket?.projectId);
  const project = projectQuery.data;
  const member = useMember(ticket?.projectId);

  const isGone = Boolean(ticketQuery.error) && describeError(ticketQuery.error).status === 404 && !ticket?.sync;
  const access = ticket &&
    project &&
    member && {
      ticket,
      project,
      member,
      hasDetails: ticketQuery.hasDetails,
      steps: project.archived ? READ_ONLY : stepsOf(ticket, member),
    };
  return { isGone, access, query: ticket ? projectQuery : ticketQuery };
}
