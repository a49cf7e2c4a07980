import MailX from 'lucide-react-native/icons/mail-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import EmptyState from '@/components/controls/EmptyState';
import IconButton from '@/components/controls/IconButton';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import EmailText from '@/components/email/EmailText';
import { useEmail, useEmailWrites } from '@/hooks/email/useEmails';
import { useProject } from '@/hooks/project/useProjects';
import { showSuccess } from '@/utils/toast';

const GONE = <EmptyState icon={MailX} title="This email was deleted" text="Ask Status no longer uses it." />;

export default function EmailDetail({ navigation, route }) {
  const { projectId, emailId, quote } = route.params;
  const { data: project } = useProject(projectId);
  const query = useEmail(projectId, emailId);
  const { remove } = useEmailWrites(projectId);
  const [isConfirming, setIsConfirming] = useState(false);

  function leave() {
    showSuccess('Email deleted');
    navigation.goBack();
  }

  function confirm() {
    remove.reset();
    setIsConfirming(true);
  }

  const canDelete = Boolean(query.data) && !project?.archived;
  return (
    <Screen
      white
      title="Email"
      subtitle={project?.name}
      actions={canDelete && <IconButton onDark icon={Trash} label="Delete email" onPress={confirm} />}
    >
      <QueryState query={query}>{(email) => (email ? <EmailText email={email} quote={quote} /> : GONE)}</QueryState>
      <ConfirmSheet
        visible={isConfirming && !remove.isSuccess}
        title="Delete this email?"
        text="It is deleted for every manager. Earlier answers that used it are removed too."
        confirmLabel="Delete"
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(emailId, { onSuccess: leave })}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
