import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Pressable, Text, View } from 'react-native';
import { ticketLabel } from '@domain/ticket-label';
import IconButton from '@/components/controls/IconButton';
import StatusBadge from '@/components/ticket/StatusBadge';
import SyncBadge from '@/components/ticket/SyncBadge';
import { useNameOf } from '@/hooks/project/usePeople';

function progressOf({ status, receipt }, name) {
  if (status !== 'sent') return null;
  if (receipt?.seenAt) return `Seen by ${name}`;
  if (receipt?.deliveredAt) return `Delivered to ${name}`;
  return receipt?.emailedAt ? `Emailed to ${name}` : `to ${name}`;
}

/** The ticket that was just sent or saved, with how far it has got. */
export default function SavedTicket({ ticket, onClose }) {
  const navigation = useNavigation();
  const nameOf = useNameOf(ticket.projectId);
  return (
    <View role="status" className="w-full max-w-md flex-row items-center rounded-2xl border border-edge bg-white">
      <Pressable
        role="button"
        className="flex-1 gap-1 py-2.5 pl-4 active:opacity-70"
        onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
      >
        <Text numberOfLines={1} className="text-base font-semibold text-ink">
          {ticketLabel(ticket)} · {ticket.title}
        </Text>
        <View className="flex-row items-center gap-2">
          {ticket.sync && !ticket.number ? <SyncBadge sync={ticket.sync} /> : <StatusBadge status={ticket.status} />}
          <Text numberOfLines={1} className="shrink text-sm text-body">
            {progressOf(ticket, nameOf(ticket.assigneeId))}
          </Text>
        </View>
      </Pressable>
      <IconButton icon={X} label="Dismiss" onPress={onClose} />
    </View>
  );
}
