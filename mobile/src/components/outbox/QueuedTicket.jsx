import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, Text, View } from 'react-native';
import { ticketLabel } from '@domain/ticket-label';
import { useTicketAccess } from '@/hooks/ticket/useTicketAccess';
import { isStillAllowed } from '@/services/outbox/refusedItems';
import { colors } from '@/styles/colors';
import QueuedItem from './QueuedItem';

/** One ticket's unsent items. The other props are each item's. */
export default function QueuedTicket({ items, onOpen, ...itemProps }) {
  const [first] = items;
  const { access } = useTicketAccess(first.ticketId);
  const { number, title } = access?.ticket ?? (first.op === 'create' ? first.payload : first.ticket);
  return (
    <View className="rounded-2xl bg-white px-4">
      <Pressable
        role="button"
        onPress={() => onOpen(first)}
        className="min-h-14 flex-row items-center gap-2 py-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text numberOfLines={2} className="text-lg font-semibold text-ink">
            {ticketLabel({ number })} · {title}
          </Text>
        </View>
        <ChevronRight size={20} color={colors.muted} />
      </Pressable>
      {items.map((item) => (
        <QueuedItem key={item.id} item={item} canRetry={!access || isStillAllowed(item, access)} {...itemProps} />
      ))}
    </View>
  );
}
