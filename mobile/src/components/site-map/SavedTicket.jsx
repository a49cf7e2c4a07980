import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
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

/** The ticket that was just sent or saved, with how far it has got. It stays until the user leaves the map. */
export default function SavedTicket({ ticket }) {
  const navigation = useNavigation();
  const nameOf = useNameOf(ticket.projectId);
  const dismiss = useCallback(() => navigation.setParams({ savedId: undefined }), [navigation]);
  useEffect(() => navigation.addListener('blur', dismiss), [navigation, dismiss]);
  return (
    <View role="status" className="flex-row items-center border-b border-line bg-white pr-1">
      <Pressable
        role="button"
        className="flex-1 gap-0.5 py-1.5 pl-4 active:opacity-70"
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
      <IconButton icon={X} label="Dismiss" onPress={dismiss} />
    </View>
  );
}
