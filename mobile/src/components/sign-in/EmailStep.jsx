import { Text } from 'react-native';
import { codeRequestInput } from '@domain/inputs/account';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Notice from '@/components/controls/Notice';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/useOnline';

export default function EmailStep({ email, onSent }) {
  const { requestCode, expiredEmail } = useSession();
  const online = useOnline();

  async function send(values) {
    await requestCode(values.email);
    onSent(values.email);
  }

  return (
    <Form schema={codeRequestInput} initialValues={{ email }} onSubmit={send}>
      {({ submitForm, status }) => (
        <>
          {expiredEmail ? (
            <Notice text="Sign in again. Anything that was waiting to send is kept." />
          ) : (
            <Text className="text-base text-body">We e-mail you a code. There is no password.</Text>
          )}
          <Field
            name="email"
            label="E-mail address"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          {!online && !status && <Notice tone="warning" text="Connect to sign in" />}
          <SubmitButton label="Send code" />
        </>
      )}
    </Form>
  );
}
