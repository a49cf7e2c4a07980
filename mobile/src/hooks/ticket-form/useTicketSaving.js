import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useTicketWrites } from '@/hooks/ticket/useTicketWrites';

/**
 * Queues New Ticket's form for a source from useTicketSource, and resolves to the ticket's id. An existing ticket gets
 * only the `changed` fields, so that what someone else edited meanwhile stays.
 */
export function useTicketSaving({ project, ticket, item, replaces }) {
  const { create, edit, move } = useTicketWrites();
  const { retry } = useOutbox();

  return async ({ id, fields, changed, photos, send }) => {
    if (!ticket) return create(project.id, fields, { id, send, photos, replaces });
    if (item) {
      await retry(item.id, item.op === 'create' ? { ...fields, send } : changed);
      await edit(ticket, {}, { photos });
    } else {
      await edit(ticket, changed, { photos });
    }
    if (send && item?.op !== 'create') await move(ticket, 'send', { assigneeId: fields.assigneeId });
    return ticket.id;
  };
}
