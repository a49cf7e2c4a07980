import { BODY_CUT, emailInput } from '@domain/inputs/email';
import { LIMITS } from '@domain/limits';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import KeepTyping from '@/components/controls/KeepTyping';
import Screen from '@/components/controls/Screen';
import SubmitButton from '@/components/controls/SubmitButton';
import SentDateField from '@/components/email/SentDateField';
import { useEmailWrites } from '@/hooks/email/useEmails';
import { useProjectField } from '@/hooks/project/useProjects';
import { useKeptForm } from '@/hooks/useKeptForm';
import { showSuccess } from '@/utils/toast';

const EMPTY = { subject: '', sender: '', body: '', sentAt: null };

const WILL_BE_CUT = `This is over ${LIMITS.emailBody.toLocaleString('en-US')} characters. The end will be cut off.`;

function outcomeOf({ duplicate, truncated }) {
  if (duplicate) return 'This email was already in the project';
  return truncated ? `Email added. ${BODY_CUT}` : 'Email added';
}

export default function PasteEmail({ navigation, route }) {
  const { projectId } = route.params;
  const kept = useKeptForm(`paste-email:${projectId}`);
  const { paste } = useEmailWrites(projectId);
  const header = { title: 'Paste an email', subtitle: useProjectField(projectId, 'name') };
  if (!kept.ready) return <Screen white {...header} />;

  async function submit(fields) {
    const email = await paste.mutateAsync(fields);
    await kept.clear();
    showSuccess(outcomeOf(email));
    navigation.popTo('ProjectEmails', { projectId });
  }

  return (
    <Form schema={emailInput} initialValues={kept.saved ?? EMPTY} onSubmit={submit}>
      {({ values }) => (
        <Screen scroll white {...header} footer={<SubmitButton label="Add email" />}>
          <KeepTyping save={kept.save} />
          <Field name="subject" label="Subject" />
          <Field name="sender" label="Sender" placeholder="Name or e-mail address" autoCorrect={false} />
          <Field
            name="body"
            label="Message"
            multiline
            rows={7}
            hint={values.body.length > LIMITS.emailBody && WILL_BE_CUT}
          />
          <SentDateField />
        </Screen>
      )}
    </Form>
  );
}
