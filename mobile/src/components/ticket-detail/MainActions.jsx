import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import Button from '@/components/controls/Button';
import MoveControl from '@/components/ticket/MoveControl';

const BESIDE = { variant: 'secondary', className: 'flex-1' };

/** The next move as the black pill, beside the one thing that a person might do before it or in its place. */
export default function MainActions({ ticket, next }) {
  const navigation = useNavigation();
  const open = (screen, params) => () => navigation.navigate(screen, { ticketId: ticket.id, ...params });
  return (
    <View className="flex-row gap-2">
      {(next === 'start' || next === 'complete') && (
        <Button {...BESIDE} icon={Navigation} label="Navigate" onPress={open('Navigate')} />
      )}
      {next === 'send' && (
        <Button {...BESIDE} icon={Pencil} label="Edit" onPress={open('NewTicket', { projectId: ticket.projectId })} />
      )}
      {next === 'accept' && <MoveControl {...BESIDE} ticket={ticket} action="reopen" />}
      <MoveControl ticket={ticket} action={next} className="flex-1" />
    </View>
  );
}
