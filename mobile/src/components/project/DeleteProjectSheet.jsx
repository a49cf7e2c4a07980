import { useState } from 'react';
import { confirmsDeletion } from '@domain/inputs/project';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import TextBox from '@/components/controls/TextBox';
import { useProjectWrites } from '@/hooks/project/useProjectWrites';

export default function DeleteProjectSheet({ project, onDeleted, onClose }) {
  const { remove } = useProjectWrites(project.id);
  const [typedName, setTypedName] = useState('');
  return (
    <ConfirmSheet
      visible
      title="Delete this project?"
      text="Its tickets, photos, plans and emails are deleted for everyone. This cannot be undone."
      confirmLabel="Delete for good"
      disabled={!confirmsDeletion(project, typedName)}
      busy={remove.isPending}
      error={remove.error}
      // The server's event can unmount this sheet before its reply comes, so the promise leads on, not a callback.
      onConfirm={() => remove.mutateAsync(typedName).then(onDeleted, () => {})}
      onClose={onClose}
    >
      <TextBox
        label={`Type “${project.name}” to confirm`}
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
