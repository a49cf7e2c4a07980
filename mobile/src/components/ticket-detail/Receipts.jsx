import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';
import { formatMoment } from '@/utils/dates';
import { lastAlertingMoveOf } from '@/utils/ticketHistory';
import Section from './Section';

// In any other status, the contractor has handed the ticket back.
const AWAITING_CONTRACTOR = ['sent', 'reopened', 'in_progress', 'cancelled'];

function stepsOf({ receipt, sentAt }, alerting) {
  if (alerting?.pending) return [{ label: 'Pending sync', icon: CloudUpload, at: alerting.at }];
  return [
    { label: 'Sent', icon: Check, at: alerting?.at ?? sentAt },
    { label: 'Emailed', icon: Mail, at: receipt?.emailedAt },
    { label: 'Delivered', icon: CheckCheck, at: receipt?.deliveredAt },
    { label: 'Seen', icon: Eye, at: receipt?.seenAt },
  ].filter(({ at }) => at);
}

const WHAT_IS_NEXT = {
  'Pending sync': 'It is saved on this phone, and goes as soon as there is signal.',
  Sent: 'It has not reached their phone yet.',
  Emailed: 'They have not opened it yet.',
  Delivered: 'It is on their phone, but not opened yet.',
};

/** How far the latest alert to the contractor got. */
export default function Receipts({ ticket, nameOf }) {
  if (!ticket.sentAt || !AWAITING_CONTRACTOR.includes(ticket.status)) return null;
  const steps = stepsOf(ticket, lastAlertingMoveOf(ticket));
  const hint = WHAT_IS_NEXT[steps.at(-1).label];
  return (
    <Section title={`Alert to ${nameOf(ticket.assigneeId)}`}>
      {steps.map(({ label, icon: Icon, at }) => (
        <View key={label} className="flex-row items-center gap-3">
          <Icon size={20} color={label === 'Pending sync' ? colors.warning : colors.success} />
          <Text className="flex-1 text-base font-semibold text-ink">{label}</Text>
          <Text className="text-sm text-muted">{formatMoment(at)}</Text>
        </View>
      ))}
      {hint && <Text className="text-sm text-muted">{hint}</Text>}
    </Section>
  );
}
