import { STATUS_LABELS } from '@domain/statuses';
import { ticketLabel } from '@domain/ticket-label';
import Notice from '@/components/controls/Notice';
import { useNameOf } from '@/hooks/project/usePeople';

/** What sending a copy does to its original. `replaces` is the original, while a contractor still holds it. */
export default function CopyNotice({ original, replaces }) {
  const holder = useNameOf(original.projectId)(original.assigneeId);
  const label = ticketLabel(original);
  if (replaces) return <Notice text={`Sending this cancels ${label} and tells ${holder}. Until then they keep it.`} />;
  const status = STATUS_LABELS[original.status].toLowerCase();
  return <Notice text={`${label} is now ${status}. Sending this adds a new ticket.`} />;
}
