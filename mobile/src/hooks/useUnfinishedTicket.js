import { dropFile } from '@/services/files/keptFiles';
import { useKeptForm } from './useKeptForm';

/**
 * What New Ticket keeps of a half-written form, for its route's params: one new ticket for each project, and one for
 * each ticket being edited, mended or copied. `saved` is { values, droppedAt }, with only the values that were changed.
 * `clear` leaves its photos to the outbox; `discard` deletes them.
 */
export function useUnfinishedTicket({ projectId, ticketId, outboxId, copyOf }) {
  const kept = useKeptForm(`ticket-form/${copyOf ? `copy-${copyOf}` : (outboxId ?? ticketId ?? projectId)}`);

  async function discard() {
    const photos = kept.saved?.values.photos ?? [];
    await kept.clear();
    await Promise.all(photos.map(({ file }) => dropFile(file)));
  }

  return { ...kept, discard };
}
