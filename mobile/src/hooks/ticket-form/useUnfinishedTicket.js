import { useQueued } from '@/hooks/outbox/useQueued';
import { useTicketRow } from '@/hooks/ticket/useTickets';
import { useKeptForm } from '@/hooks/useKeptForm';
import { dropFile } from '@/services/files/keptFiles';

/**
 * What New Ticket keeps of a half-written form, for its route's params: one new ticket for each project, and one for
 * each ticket being edited, mended or copied. `saved` is { id, values, droppedAt }, with only the values that were
 * changed, and the id that a new ticket will have. `clear` leaves its photos to the outbox; `discard` deletes them.
 */
export function useUnfinishedTicket({ projectId, ticketId, outboxId, copyOf }) {
  const kept = useKeptForm(`ticket-form/${copyOf ? `copy-${copyOf}` : (outboxId ?? ticketId ?? projectId)}`);
  // The app may have been killed between queuing the ticket and clearing its form.
  const id = kept.saved?.id;
  const isStored = Boolean(useTicketRow(id));
  const isQueued = useQueued('ticketId', id).length > 0;
  const saved = isStored || isQueued ? null : kept.saved;

  async function discard() {
    const photos = saved?.values.photos ?? [];
    await kept.clear();
    await Promise.all(photos.map(({ file }) => dropFile(file)));
  }

  return { ...kept, saved, discard };
}
