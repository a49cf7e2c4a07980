import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Badge from '@/components/controls/Badge';
import { colors } from '@/styles/colors';

const LOOKS = {
  pending: { label: 'Pending sync', icon: CloudUpload, color: colors.ink, ground: colors.tint },
  refused: { label: 'Not sent', icon: CircleAlert, color: colors.danger, ground: colors['danger-pale'] },
};

export default function SyncBadge({ sync }) {
  return sync ? <Badge {...LOOKS[sync]} /> : null;
}
