import { useRef } from 'react';
import { isAssignor } from '@domain/roles';
import { ticketLabel } from '@domain/ticket-label';
import Screen from '@/components/controls/Screen';
import Comments from '@/components/ticket/Comments';
import MainActions from '@/components/ticket/MainActions';
import OtherActions from '@/components/ticket/OtherActions';
import Particulars from '@/components/ticket/Particulars';
import Receipts from '@/components/ticket/Receipts';
import RefusalNotice from '@/components/ticket/RefusalNotice';
import RetryActions from '@/components/ticket/RetryActions';
import Situation from '@/components/ticket/Situation';
import Summary from '@/components/ticket/Summary';
import Timeline from '@/components/ticket/Timeline';
import UnsubmittedProof from '@/components/ticket/UnsubmittedProof';
import WithTicket from '@/components/ticket/WithTicket';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useNameOf } from '@/hooks/usePeople';
import { useRefusal } from '@/hooks/useRefusal';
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
