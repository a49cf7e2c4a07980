import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { moveNoteInput } from '@domain/inputs/move-note';
import { MOVES } from '@domain/moves';
import Button from '@/components/controls/Button';
import Row from '@/components/controls/Row';
import { useContractors } from '@/hooks/project/usePeople';
import { useTicketWrites } from '@/hooks/ticket/useTicketWrites';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import ContractorSheet from './ContractorSheet';
import { MOVE_WORDING } from './moveWording';
import NoteSheet from './NoteSheet';

function Control({ ticket, action, asRow, onDone, ...button }) {
  const navigation = useNavigation();
  const { move } = useTicketWrites();
  const { data: contractors } = useContractors(ticket.projectId);
  const [isAsking, setIsAsking] = useState(false);
  const { icon, sheet, label = MOVES[action].label } = MOVE_WORDING[action];
  const close = () => setIsAsking(false);

  async function make(input) {
    await move(ticket, action, input);
    close();
    onDone?.();
  }
  const [makeOnce, isBusy] = useOneAtATime(make);

  // A draft's contractor may have left the project, or taken another role, since it was written.
  const hasContractor = contractors?.some(({ id }) => id === ticket.assigneeId) ?? Boolean(ticket.assigneeId);
  const lacksContractor = action === 'reassign' || (action === 'send' && !hasContractor);
  function press() {
    if (MOVES[action].needs === 'photo') navigation.navigate('CompleteTicket', { ticketId: ticket.id });
    else if (sheet || lacksContractor) setIsAsking(true);
    else makeOnce(action === 'send' ? { assigneeId: ticket.assigneeId } : {});
  }

  return (
    <>
      {asRow ? (
        <Row icon={icon} title={label} danger={action === 'cancel'} onPress={press} />
      ) : (
        <Button icon={icon} label={label} busy={isBusy} onPress={press} {...button} />
      )}
      {isAsking && sheet && (
        <NoteSheet
          {...sheet}
          keepAs={`${action}:${ticket.id}:${ticket.round}`}
          schema={moveNoteInput(action)}
          onSubmit={make}
          onClose={close}
        />
      )}
      {isAsking && lacksContractor && (
        <ContractorSheet
          ticket={ticket}
          busy={isBusy}
          onChoose={(assigneeId) => makeOnce({ assigneeId })}
          onClose={close}
        />
      )}
    </>
  );
}

/** The button, or with `asRow` the row, that makes one move, after asking for whatever the move needs. */
export default function MoveControl(props) {
  // When the ticket moves on, a sheet that is open must not become the next move's.
  return <Control key={props.action} {...props} />;
}
