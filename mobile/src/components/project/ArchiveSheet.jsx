import ConfirmSheet from '@/components/controls/ConfirmSheet';
import { useProjectWrites } from '@/hooks/project/useProjectWrites';
import { counted } from '@/utils/counted';

export default function ArchiveSheet({ project: { id, openTickets }, onClose }) {
  const { change } = useProjectWrites(id);
  const unfinished = openTickets > 0 ? `It still has ${counted(openTickets, 'open ticket')}. ` : '';
  return (
    <ConfirmSheet
      visible
      title="Archive this project?"
      text={`${unfinished}Everyone can still read it, but nobody can send, complete or change anything until you unarchive it.`}
      confirmLabel="Archive"
      keepLabel="Not now"
      busy={change.isPending}
      error={change.error}
      onConfirm={() => change.mutate({ archived: true }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
