import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { openTicketsNear } from '@domain/nearby';
import { STATUS_LABELS } from '@domain/statuses';
import { ticketLabel } from '@domain/ticket-label';
import Notice from '@/components/controls/Notice';
import Row from '@/components/controls/Row';
import { useProjectTickets } from '@/hooks/ticket/useTickets';
import { counted } from '@/utils/counted';
import { formatDistance } from '@/utils/distances';

const MOST_LISTED = 8;

/** Points out open tickets at the same spot, so that one problem is not sent twice. */
export default function NearbyTickets({ projectId, lat, lng, exceptId }) {
  const navigation = useNavigation();
  const { data: tickets } = useProjectTickets(projectId);
  const [isListed, setListed] = useState(false);
  const nearby = useMemo(
    () => openTicketsNear({ lat, lng }, tickets ?? []).filter(({ ticket }) => ticket.id !== exceptId),
    [tickets, lat, lng, exceptId],
  );
  if (nearby.length === 0) return null;

  const more = nearby.length > 1 && { label: isListed ? 'Less' : 'More', onPress: () => setListed(!isListed) };
  return (
    <Notice tone="warning" title={`${counted(nearby.length, 'open ticket')} near this pin`} action={more}>
      <View className="-mx-2 -mb-2 -mt-1 overflow-hidden rounded-xl bg-white">
        {nearby.slice(0, isListed ? MOST_LISTED : 1).map(({ ticket, distance }) => (
          <Row
            key={ticket.id}
            title={`${ticketLabel(ticket)} ${ticket.title}`}
            detail={`${STATUS_LABELS[ticket.status]} · ${formatDistance(distance)} away`}
            onPress={() => navigation.push('TicketDetail', { ticketId: ticket.id })}
          />
        ))}
      </View>
    </Notice>
  );
}
