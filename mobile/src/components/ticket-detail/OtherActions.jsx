import { useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Group from '@/components/controls/Group';
import Row from '@/components/controls/Row';
import MoveControl from '@/components/ticket/MoveControl';

/** What this person may do now besides MainActions. */
export default function OtherActions({ ticket, steps }) {
  const navigation = useNavigation();
  const { next, canSendElsewhere } = steps;
  const moves = steps.moves.filter((action) => action !== next && action !== 'reopen');
  const canEdit = steps.canEdit && next !== 'send';
  if (moves.length === 0 && !canEdit) return null;

  const openForm = (params) => () => navigation.navigate('NewTicket', { projectId: ticket.projectId, ...params });
  return (
    <Group>
      {canEdit && <Row icon={Pencil} title="Edit" onPress={openForm({ ticketId: ticket.id })} />}
      {canSendElsewhere && (
        <Row icon={Forward} title="Send to someone else" onPress={openForm({ copyOf: ticket.id })} />
      )}
      {moves.map((action) => (
        <MoveControl key={action} asRow ticket={ticket} action={action} />
      ))}
    </Group>
  );
}
