import { useRef } from 'react';
import { isAssignor } from '@domain/roles';
import { ticketLabel } from '@domain/ticket-label';
import Screen from '@/components/controls/Screen';
import Comments from '@/components/ticket-detail/Comments';
import MainActions from '@/components/ticket-detail/MainActions';
import OtherActions from '@/components/ticket-detail/OtherActions';
import Particulars from '@/components/ticket-detail/Particulars';
import Receipts from '@/components/ticket-detail/Receipts';
import RefusalNotice from '@/components/ticket-detail/RefusalNotice';
import RetryActions from '@/components/ticket-detail/RetryActions';
import Situation from '@/components/ticket-detail/Situation';
import Summary from '@/components/ticket-detail/Summary';
import Timeline from '@/components/ticket-detail/Timeline';
import UnsubmittedProof from '@/components/ticket-detail/UnsubmittedProof';
import WithTicket from '@/components/ticket/WithTicket';
import { useMarkSeen } from '@/hooks/alerts/useMarkSeen';
import { useRefusal } from '@/hooks/outbox/useRefusal';
import { useNameOf } from '@/hooks/project/usePeople';
import { useTopOnNews } from '@/hooks/useTopOnNews';

function Detail(access) {
  const { ticket, project, member, steps } = access;
  const nameOf = useNameOf(project.id);
  const refusal = useRefusal(access);
  useMarkSeen(ticket.id);

  // A new status and its reason are at the top, and the button that caused it may be far down.
  const page = useRef(null);
  useTopOnNews(`${ticket.status} ${Boolean(refusal)}`, () => page.current?.scrollTo({ y: 0, animated: false }));

  // Until a refused new ticket is mended, nothing else that is done to it can go.
  const isStuck = refusal?.mendable?.op === 'create';
  const about = { ticket, nameOf };
  const footer = refusal?.canRetry ? (
    <RetryActions ticket={ticket} refusal={refusal} />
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
      {isAssignor(ticket, member) && !isStuck && <Receipts {...about} />}
      {!isStuck && <OtherActions ticket={ticket} steps={steps} />}
      <Comments {...about} readOnly={project.archived} />
      <Timeline {...about} />
    </Screen>
  );
}

export default function TicketDetail({ route }) {
  return <WithTicket ticketId={route.params.ticketId} title="Ticket" view={Detail} />;
}
