import Lock from 'lucide-react-native/icons/lock';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import KeptPhotos from '@/components/photo/KeptPhotos';
import ResumingForm from '@/components/ticket-form/ResumingForm';
import { useContractorChoices } from '@/hooks/ticket-form/useContractorChoices';
import { useTicketSource } from '@/hooks/ticket-form/useTicketSource';
import { useUnfinishedTicket } from '@/hooks/ticket-form/useUnfinishedTicket';

// From a link, the numbers come as text.
function pointIn(params) {
  const [lat, lng] = [params.lat, params.lng].map(parseFloat);
  return Number.isFinite(lat + lng) ? { lat, lng } : undefined;
}

function titleFor({ ticketId, outboxId, copyOf }) {
  if (copyOf) return 'Send to someone else';
  return ticketId || outboxId ? 'Edit Ticket' : 'New Ticket';
}

/** Writes a new ticket or a copy, and edits a draft, a sent ticket or one that the server refused. */
export default function NewTicket({ route: { params } }) {
  const source = useTicketSource(params);
  const unfinished = useUnfinishedTicket(params);
  const choices = useContractorChoices(params.projectId, source.replaces?.assigneeId);
  const title = titleFor(params);

  if (source.query || source.obstacle || !unfinished.ready || !choices.ready) {
    return (
      <Screen title={title}>
        {source.query && <QueryState query={source.query}>{() => null}</QueryState>}
        {source.obstacle && (
          <EmptyState icon={Lock} title={source.obstacle}>
            <KeptPhotos photos={unfinished.saved?.values.photos} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { projectId, copyOf, outboxId } = params;
  return (
    <ResumingForm
      key={[projectId, copyOf, outboxId].join()}
      droppedAt={pointIn(params)}
      {...{ title, source, unfinished, choices }}
    />
  );
}
