import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS } from '@domain/statuses';
import { ticketLabel } from '@domain/ticket-label';
import Heading from '@/components/controls/Heading';
import Row from '@/components/controls/Row';
import { colors, statusColors } from '@/styles/colors';
import { statusIcons } from '@/styles/status';

const SHOWN_AT_FIRST = { ticket: 3, email: 2 };
const NEUTRAL = { strong: colors.ink, pale: colors.tint };

function Mark({ icon: Icon, tone: { strong, pale } = NEUTRAL }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full" style={{ backgroundColor: pale }}>
      <Icon size={20} color={strong} />
    </View>
  );
}

/** A ticket shows its status now, which an older answer may not know. */
function describe({ type, label }, ticket) {
  if (type === 'email') return { title: label, detail: 'Email', leading: <Mark icon={Mail} /> };
  if (!ticket) return { title: label, detail: 'Ticket', leading: <Mark icon={MapPin} /> };
  return {
    title: `${ticketLabel(ticket)} ${ticket.title}`,
    detail: STATUS_LABELS[ticket.status],
    leading: <Mark icon={statusIcons[ticket.status]} tone={statusColors[ticket.status]} />,
  };
}

/** A row that only stood for one more source would save nothing. */
function firstOfEachType(citations) {
  const first = Object.entries(SHOWN_AT_FIRST).flatMap(([kind, count]) =>
    citations.filter(({ type }) => type === kind).slice(0, count),
  );
  return citations.length - first.length > 1 ? first : citations;
}

export default function Sources({ answer: { citations, sourceTicketIds }, tickets, onOpen, onShowOnMap }) {
  const [showsAll, setShowsAll] = useState(false);
  if (citations.length === 0) return null;
  const shown = showsAll ? citations : firstOfEachType(citations);
  return (
    <View className="border-t border-line">
      <Heading className="px-4 pt-3">Sources</Heading>
      {shown.map((citation) => (
        <Row key={citation.id} {...describe(citation, tickets.get(citation.id))} onPress={() => onOpen(citation)} />
      ))}
      {shown.length < citations.length && (
        <Row
          title={`${citations.length - shown.length} more sources`}
          leading={<Mark icon={ChevronDown} />}
          trailing={false}
          onPress={() => setShowsAll(true)}
        />
      )}
      {sourceTicketIds.length > 0 && (
        <View className="border-t border-line">
          <Row title="Show on map" leading={<Mark icon={MapIcon} />} onPress={() => onShowOnMap(sourceTicketIds)} />
        </View>
      )}
    </View>
  );
}
