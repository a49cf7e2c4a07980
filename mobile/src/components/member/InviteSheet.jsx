import { invitationInput } from '@domain/inputs/project';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useMemberWrites } from '@/hooks/project/useMembers';
import { hasMouse } from '@/utils/hasMouse';
import { showSuccess } from '@/utils/toast';
import RoleChoice from './RoleChoice';

export default function InviteSheet({ projectId, visible, onClose }) {
  const { invite } = useMemberWrites(projectId);

  async function send(invitation) {
    const { data: member } = await invite.mutateAsync(invitation);
    showSuccess(`Invited ${member.invitedEmail}`);
    onClose();
  }

  return (
    <Sheet visible={visible} title="Invite someone" onClose={onClose}>
      <Form schema={invitationInput} initialValues={{ email: '', role: 'contractor' }} onSubmit={send}>
        <>
          <Field
            name="email"
            label="E-mail address"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            submits={hasMouse()}
          />
          <RoleChoice />
          <SubmitButton label="Send invitation" />
        </>
      </Form>
    </Sheet>
  );
}
