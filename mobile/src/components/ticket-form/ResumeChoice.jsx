import PencilLine from 'lucide-react-native/icons/pencil-line';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import { formatDistance } from '@/utils/distances';

/** A new pin has met a half-written ticket from another spot. Only its writer knows which is meant. */
export default function ResumeChoice({ title, distance, onResume, onMoveHere, onStartOver }) {
  return (
    <EmptyState
      icon={PencilLine}
      title="You have an unfinished ticket"
      text={`${title ? `“${title}”` : 'It'} is pinned ${formatDistance(distance)} from your new pin.`}
    >
      <Button label="Continue it" onPress={onResume} />
      <Button variant="secondary" label="Continue it at the new pin" onPress={onMoveHere} />
      <Button variant="danger" label="Discard it and start over" onPress={onStartOver} />
    </EmptyState>
  );
}
