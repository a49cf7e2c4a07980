import UserX from 'lucide-react-native/icons/user-x';
import { Text, View } from 'react-native';
import Badge from '@/components/controls/Badge';
import BeforeAndAfter from '@/components/photo/BeforeAndAfter';
import PhotoStrip from '@/components/photo/PhotoStrip';
import { colors } from '@/styles/colors';
import { issuePhotosOf } from '@/utils/ticketHistory';
import PriorityBadge from './PriorityBadge';
import Quote from './Quote';
import Section from './Section';
import StatusBadge from './StatusBadge';
import SyncBadge from './SyncBadge';

/** What the work is, and once it has come back, how it looks. */
export default function Summary({ ticket, nameOf }) {
  const hasComeBack = Boolean(ticket.completedAt);
  const completion = hasComeBack && ticket.events.findLast(({ action }) => action === 'complete');
  return (
    <Section>
      <View testID="ticket-state" className="flex-row flex-wrap gap-2">
        {Boolean(ticket.number || ticket.sync !== 'refused') && <StatusBadge status={ticket.status} />}
        <PriorityBadge priority={ticket.priority} />
        <SyncBadge sync={ticket.sync} />
        {ticket.assigneeRemoved && (
          <Badge icon={UserX} label="Assignee removed" color={colors.danger} ground={colors['danger-pale']} />
        )}
      </View>
      <Text selectable role="heading" aria-level={2} className="text-xl font-bold text-ink">
        {ticket.title}
      </Text>
      {hasComeBack && <BeforeAndAfter ticket={ticket} />}
      {Boolean(completion?.note) && <Quote author={nameOf(completion.actorId)} text={completion.note} />}
      {Boolean(ticket.description) && (
        <Text selectable className="text-base text-body">
          {ticket.description}
        </Text>
      )}
      {!hasComeBack && <PhotoStrip lead ticket={ticket} photos={issuePhotosOf(ticket)} name="Before photo" />}
    </Section>
  );
}
