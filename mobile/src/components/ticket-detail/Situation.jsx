import Archive from 'lucide-react-native/icons/archive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { canTakeTickets, isAssignee, isAssignor } from '@domain/roles';
import Notice from '@/components/controls/Notice';
import ReopenReason from '@/components/ticket/ReopenReason';
import { useOnline } from '@/hooks/useOnline';
import { statusIcons } from '@/styles/status';
import { lastMoveOf } from '@/utils/ticketHistory';

function noticeFor({ ticket, member, nameOf }) {
  const last = lastMoveOf(ticket);
  const icon = statusIcons[ticket.status];
  if (ticket.assigneeRemoved && isAssignor(ticket, member)) {
    return { tone: 'warning', text: `${nameOf(ticket.assigneeId)} is no longer on this project.` };
  }
  if (last?.action === 'decline')
    return { tone: 'danger', title: `Declined by ${nameOf(last.actorId)}`, text: last.note };
  if (last?.action === 'cancel') return { icon, title: `Cancelled by ${nameOf(last.actorId)}`, text: last.note };
  if (last?.action === 'accept') return { tone: 'success', title: `Accepted by ${nameOf(last.actorId)}` };
  if (!isAssignee(ticket, member)) {
    return canTakeTickets(member) && ticket.assigneeId && { text: `This ticket is for ${nameOf(ticket.assigneeId)}.` };
  }
  if (last?.action !== 'complete') return null;
  const reviewer = nameOf(ticket.creatorId);
  return last.pending
    ? { title: 'Saved on this phone', text: `It goes to ${reviewer} once its photos are sent.` }
    : { tone: 'success', title: `Returned to ${reviewer} for review` };
}

/** What a person must know before anything else on the ticket. */
export default function Situation({ project, hasDetails, ...props }) {
  const online = useOnline();
  const notice = noticeFor(props);
  return (
    <>
      {project.archived && <Notice icon={Archive} text="This project is archived, so its tickets are read-only." />}
      {!hasDetails && !online && (
        <Notice icon={WifiOff} text="This ticket's photos, timeline and comments will load when you have signal." />
      )}
      {notice && <Notice {...notice} />}
      <ReopenReason {...props} />
    </>
  );
}
