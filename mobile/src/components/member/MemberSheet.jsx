import { useState } from 'react';
import { roleInput } from '@domain/inputs/project';
import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useMemberWrites } from '@/hooks/project/useMembers';
import RoleChoice from './RoleChoice';

const LEAVING = {
  title: 'Leave this project?',
  text: 'You lose it at once. Another manager can invite you back.',
  confirmLabel: 'Leave',
  keepLabel: 'Stay',
};

const removing = (name) => ({
  title: `Remove ${name}?`,
  text: 'They lose this project at once. Any open tickets of theirs read “Assignee removed” until you reassign them.',
  confirmLabel: 'Remove',
  keepLabel: 'Keep them',
});

/** Changes one member's role, or removes them. */
export default function MemberSheet({ membership, onClose }) {
  const { id, projectId, role, displayName } = membership;
  const { changeRole, remove } = useMemberWrites(projectId);
  const isMe = useSession().user.id === membership.userId;
  const [isRemoving, setRemoving] = useState(false);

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
      <Button
        variant="danger"
        label={isMe ? 'Leave project' : 'Remove from project'}
        onPress={() => setRemoving(true)}
      />
      <ConfirmSheet
        visible={isRemoving}
        {...(isMe ? LEAVING : removing(displayName))}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(id, { onSuccess: onClose })}
        onClose={() => setRemoving(false)}
      />
    </Sheet>
  );
}
