import { useState } from 'react';
import { roleInput } from '@domain/inputs/project';
import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useMemberWrites } from '@/hooks/useMembers';
import { describeError } from '@/services/errors';
import RoleChoice from './RoleChoice';

/** Changes one member's role, or removes them. */
export default function MemberSheet({ membership, onClose }) {
  const { id, projectId, role, displayName } = membership;
  const { changeRole, remove } = useMemberWrites(projectId);
  const [isRemoving, setRemoving] = useState(false);

  if (isRemoving) {
    return (
      <ConfirmSheet
        visible
        title={`Remove ${displayName}?`}
        text="They lose this project at once. Their open tickets read “Assignee removed” until you reassign them."
        confirmLabel="Remove"
        keepLabel="Keep them"
        busy={remove.isPending}
        error={remove.error && describeError(remove.error).message}
        onConfirm={() => remove.mutate(id, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet visible title={displayName} onClose={onClose}>
      <Form
        schema={roleInput}
        initialValues={{ role }}
        onSubmit={(fields) => changeRole.mutateAsync({ id, ...fields }).then(onClose)}
      >
        <>
          <RoleChoice />
          <SubmitButton label="Save" />
        </>
      </Form>
      <Button variant="danger" label="Remove from project" onPress={() => setRemoving(true)} />
    </Sheet>
  );
}
