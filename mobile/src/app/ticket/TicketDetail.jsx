import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef } from 'react';
import { isAssignor } from '@domain/roles';
import { ticketLabel } from '@domain/ticket-label';
import Button from '@/components/controls/Button';
import Screen from '@/components/controls/Screen';
import Comments from '@/components/ticket/Comments';
import MainActions from '@/components/ticket/MainActions';
import OtherActions from '@/components/ticket/OtherActions';
import Particulars from '@/components/ticket/Particulars';
import Receipts from '@/components/ticket/Receipts';
import RefusalNotice from '@/components/ticket/RefusalNotice';
import Situation from '@/components/ticket/Situation';
import Summary from '@/components/ticket/Summary';
import Timeline from '@/components/ticket/Timeline';
import UnsubmittedProof from '@/components/ticket/UnsubmittedProof';
import WithTicket from '@/components/ticket/WithTicket';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useNameOf } from '@/hooks/usePeople';
import { useRefusal } from '@/hooks/useRefusal';

function Detail(access) {
  const { ticket, project, member, steps } = access;
  const nameOf = useNameOf(project.id);
  const refusal = useRefusal(access);
  const [retry, isRetrying] = useOneAtATime(() => refusal.retry());
  useMarkSeen(ticket.id);

  // A new status and its reason are at the top, and the button that caused it may be far down.
  const page = useRef(null);
  const isRefused = Boolean(refusal);
  useEffect(() => void page.current?.scrollTo({ y: 0 }), [ticket.status, isRefused]);

  const about = { ticket, nameOf };
  const footer = refusal?.canRetry ? (
    <Button icon={RefreshCw} label="Retry" busy={isRetrying} onPress={retry} />
  ) : (
    steps.next && <MainActions ticket={ticket} next={steps.next} />
  );

  return (
    <Screen
      scroll
      scrollRef={page}
      title={ticket.number ? `Ticket ${ticketLabel(ticket)}` : ticketLabel(ticket)}
      subtitle={project.name}
      footer={footer}
    >
      {refusal && <RefusalNotice {...about} refusal={refusal} />}
      <Situation {...access} nameOf={nameOf} />
      <UnsubmittedProof ticket={ticket} />
      <Summary {...about} />
      <Particulars {...about} />
      {isAssignor(ticket, member) && <Receipts {...about} />}
      <OtherActions {...about} steps={steps} />
      <Timeline {...about} />
      <Comments {...about} readOnly={project.archived} />
    </Screen>
  );
}

export default function TicketDetail({ route }) {
  return <WithTicket ticketId={route.params.ticketId} title="Ticket" view={Detail} />;
}
