import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { roleInput } from '@domain/inputs/project';
import { canManage, ROLE_LABELS } from '@domain/roles';
import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Form from '@/components/controls/Form';
import Notice from '@/components/controls/Notice';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useMemberWrites } from '@/hooks/project/useMembers';
import { openProjects, openSiteMap } from '@/utils/navigation';
import { showSuccess } from '@/utils/toast';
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
  const navigation = useNavigation();
  const { changeRole, remove } = useMemberWrites(projectId);
  const isMe = useSession().user.id === membership.userId;
  const [isRemoving, setRemoving] = useState(false);

  async function save(fields) {
    await changeRole.mutateAsync({ id, ...fields });
    onClose();
    if (fields.role === role) return;
    showSuccess(`${isMe ? 'You are' : `${displayName} is`} now a ${ROLE_LABELS[fields.role].toLowerCase()}`);
    if (isMe) openSiteMap(navigation, { projectId });
  }

  function leave() {
    showSuccess(isMe ? 'You left the project' : `Removed ${displayName}`);
    onClose();
    if (isMe) openProjects(navigation);
  }

  return (
    <Sheet visible title={displayName} onClose={onClose}>
      <Form schema={roleInput} initialValues={{ role }} onSubmit={save}>
        {({ values }) => (
          <>
            <RoleChoice />
            {isMe && !canManage(values) && (
              <Notice tone="warning" text="Only another manager can make you a manager again." />
            )}
            <SubmitButton label="Save" />
          </>
        )}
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
        // The server's event can unmount this sheet before its reply comes, so the promise leads on, not a callback.
        onConfirm={() => remove.mutateAsync(id).then(leave, () => {})}
        onClose={() => setRemoving(false)}
      />
    </Sheet>
  );
}
