import { useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Group from '@/components/controls/Group';
import Row from '@/components/controls/Row';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useTicketWrites } from '@/hooks/useTicketWrites';
import MoveControl from './MoveControl';

function SendElsewhere({ ticket, nameOf }) {
  const navigation = useNavigation();
  const { move } = useTicketWrites();
  const [isAsking, setIsAsking] = useState(false);
  const [cancelAndCopy, isBusy] = useOneAtATime(async () => {
    await move(ticket, 'cancel', { note: 'This work is going to someone else.' });
    navigation.replace('NewTicket', { projectId: ticket.projectId, copyOf: ticket.id });
  });
  return (
    <>
      <Row icon={Forward} title="Send to someone else" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title="Send to someone else?"
        text={`This ticket is cancelled, and ${nameOf(ticket.assigneeId)} is told. A filled-in copy opens for you to send.`}
        confirmLabel="Cancel it and open a copy"
        busy={isBusy}
        onConfirm={cancelAndCopy}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** What this person may do now besides MainActions. */
export default function OtherActions({ ticket, steps, nameOf }) {
  const navigation = useNavigation();
  const { next, canSendElsewhere } = steps;
  const moves = steps.moves.filter((action) => action !== next && action !== 'reopen');
  const canEdit = steps.canEdit && next !== 'send';
  if (moves.length === 0 && !canEdit) return null;

  const edit = () => navigation.navigate('NewTicket', { projectId: ticket.projectId, ticketId: ticket.id });
  return (
    <Group>
      {canEdit && <Row icon={Pencil} title="Edit" onPress={edit} />}
      {canSendElsewhere && <SendElsewhere ticket={ticket} nameOf={nameOf} />}
      {moves.map((action) => (
        <MoveControl key={action} asRow ticket={ticket} action={action} />
      ))}
    </Group>
  );
}
