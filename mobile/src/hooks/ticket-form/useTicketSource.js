import { canCreateTickets, canEditTicket } from '@domain/roles';
import { canSendToSomeoneElse } from '@domain/ticket-steps';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useMember, useProjects } from '@/hooks/project/useProjects';
import { useTicket } from '@/hooks/ticket/useTickets';
import { isMendable } from '@/services/outbox/refusedItems';

function obstacleTo({ project, member, item, ticket }, { outboxId, ticketId }) {
  if (!project) return 'You are not a member of this project.';
  if (project.archived) return 'This project is archived, so its tickets cannot be changed.';
  if (outboxId) return item && isMendable(item) ? null : 'This change is no longer waiting to be corrected.';
  if (ticketId) return canEditTicket(ticket, member) ? null : 'This ticket can no longer be edited.';
  return canCreateTickets(member) ? null : 'Only field workers and managers add tickets.';
}

/**
 * What New Ticket starts from: the `ticket` to edit, with the refused outbox `item` to mend, or the `original` to
 * copy, which the copy `replaces` if a contractor holds it. `query` is what is still loading, and `obstacle` says why
 * there can be no form.
 */
export function useTicketSource(params) {
  const { projectId, ticketId, outboxId, copyOf } = params;
  const projects = useProjects();
  const member = useMember(projectId);
  // Editing a ticket whose last edit was refused carries on from that edit.
  const item = useOutbox().items.find(
    (queued) => queued.id === outboxId || (queued.ticketId === ticketId && isMendable(queued)),
  );
  const sourceId = item?.ticketId ?? ticketId ?? copyOf;
  const query = useTicket(sourceId);

  if (!projects.data) return { query: projects };
  if (sourceId && !query.data) return { query };
  const project = projects.data.find(({ id }) => id === projectId);
  const source = { project, member, item, [copyOf ? 'original' : 'ticket']: query.data };
  const replaces = copyOf && member && canSendToSomeoneElse(query.data, member) ? query.data : undefined;
  return { ...source, replaces, obstacle: obstacleTo(source, params) };
}
