import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Flame from 'lucide-react-native/icons/flame';
import { PRIORITY_LABELS } from '@domain/priorities';
import Badge from '@/components/controls/Badge';
import { colors } from '@/styles/colors';

// Normal has no badge, so that the others stand out.
const LOOKS = {
  urgent: { icon: Flame, color: colors.white, ground: colors.danger },
  low: { icon: ArrowDown, color: colors.body, ground: colors.page },
};

export default function PriorityBadge({ priority }) {
  return LOOKS[priority] ? <Badge label={PRIORITY_LABELS[priority]} {...LOOKS[priority]} /> : null;
}
