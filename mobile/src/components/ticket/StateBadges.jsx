import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';
import Badge from '@/components/controls/Badge';
import { colors } from '@/styles/colors';
import PriorityBadge from './PriorityBadge';
import StatusBadge from './StatusBadge';
import SyncBadge from './SyncBadge';

/** A ticket's row of badges, with any children at its end. */
export default function StateBadges({ ticket, children, ...row }) {
  // A ticket that has never left this phone must not read "Sent".
  const hasLeft = Boolean(ticket.number);
  return (
    <View className="flex-row flex-wrap gap-2" {...row}>
      {(hasLeft || ticket.status !== 'sent') && <StatusBadge status={ticket.status} />}
      <SyncBadge sync={ticket.sync} />
      <PriorityBadge priority={ticket.priority} />
      {ticket.assigneeRemoved && (
        <Badge icon={UserX} label="Assignee removed" color={colors.danger} ground={colors['danger-pale']} />
      )}
      {children}
    </View>
  );
}
