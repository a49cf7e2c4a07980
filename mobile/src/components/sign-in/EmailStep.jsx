import { Text } from 'react-native';
import { codeRequestInput } from '@domain/inputs/account';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Notice from '@/components/controls/Notice';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/useOnline';
import { hasMouse } from '@/utils/hasMouse';

export default function EmailStep({ email, onSent }) {
  const { requestCode, expiredEmail } = useSession();
  const online = useOnline();

  const send = async (values) => onSent({ email: values.email, delivery: await requestCode(values.email) });

  return (
    <Form schema={codeRequestInput} initialValues={{ email }} onSubmit={send}>
      {({ status }) => (
        <>
          {expiredEmail ? (
            <Notice text="Sign in again. Anything that was waiting to send is kept." />
          ) : (
            <Text className="text-base text-body">No password needed, just a one-time code.</Text>
          )}
          <Field
            name="email"
            label="E-mail address"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={hasMouse()}
            enterKeyHint="send"
            submits
          />
          {!online && !status && <Notice tone="warning" text="Connect to sign in" />}
          <SubmitButton label="Send code" />
        </>
      )}
    </Form>
  );
}
