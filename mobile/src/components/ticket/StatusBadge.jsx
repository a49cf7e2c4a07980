import { STATUS_LABELS } from '@domain/statuses';
import Badge from '@/components/controls/Badge';
import { statusColors } from '@/styles/colors';
import { statusIcons } from '@/styles/status';

export default function StatusBadge({ status }) {
  const { strong, pale } = statusColors[status];
  return <Badge icon={statusIcons[status]} label={STATUS_LABELS[status]} color={strong} ground={pale} />;
}
