import Notice from '@/components/controls/Notice';
import { statusIcons } from '@/styles/status';

/** A reopened ticket's reason stays in view until the work comes back. */
export default function ReopenReason({ ticket, nameOf }) {
  const reopening = ticket.events.findLast(({ action }) => action === 'reopen' || action === 'reassign');
  if (reopening?.action !== 'reopen' || !['reopened', 'in_progress'].includes(ticket.status)) return null;
  return (
    <Notice
      tone="warning"
      icon={statusIcons.reopened}
      title={`Reopened by ${nameOf(reopening.actorId)}`}
      text={reopening.note}
    />
  );
}
