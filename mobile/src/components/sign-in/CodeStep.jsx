import { useState } from 'react';
import { Text, View } from 'react-native';
import { CODE_LENGTH } from '@domain/inputs/account';
import Button from '@/components/controls/Button';
import TextButton from '@/components/controls/TextButton';
import { useSession } from '@/contexts/SessionContext';
import { describeError } from '@/services/errors';
import { showSuccess } from '@/utils/toast';
import CodeBoxes from './CodeBoxes';

const Strong = ({ children }) => <Text className="font-semibold text-ink">{children}</Text>;

function WhereToFindIt({ email, delivery: { sentTo, code } }) {
  if (sentTo === 'nowhere') {
    return (
      <>
        This trial server sends no e-mail. Type <Strong>{code}</Strong> to sign in as <Strong>{email}</Strong>.
      </>
    );
  }
  if (sentTo === 'console') {
    return (
      <>
        This server has no e-mail set up, so the code for <Strong>{email}</Strong> is printed on its console. Ask
        whoever runs it.
      </>
    );
  }
  return (
    <>
      Look for a {CODE_LENGTH}-digit code in the inbox of <Strong>{email}</Strong>.
    </>
  );
}

/** `delivery` is the server's reply to the request for a code. */
export default function CodeStep({ email, delivery, onBack, onDone }) {
  const { requestCode, verifyCode } = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  async function attempt(request) {
    setBusy(true);
    setError(null);
    try {
      await request();
    } catch (cause) {
      const { message, offline } = describeError(cause);
      setError(message);
      // A code that never reached the server is still good.
      if (!offline) setCode('');
    }
    setBusy(false);
  }

  const verify = (digits) => attempt(() => verifyCode(email, digits).then(onDone));

  function type(digits) {
    if (busy || digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) verify(digits);
  }

  const resend = () =>
    attempt(async () => {
      await requestCode(email);
      setCode('');
      showSuccess('Use the newest code');
    });

  return (
    <>
      <Text className="text-base text-body">
        <WhereToFindIt email={email} delivery={delivery} />
      </Text>
      <CodeBoxes code={code} error={error} onChange={type} />
      <Button label="Sign in" busy={busy} disabled={code.length < CODE_LENGTH} onPress={() => verify(code)} />
      <View className="-my-2 flex-row flex-wrap justify-evenly">
        <TextButton label="Change address" onPress={onBack} />
        {!delivery.code && <TextButton label="Get a new code" disabled={busy} onPress={resend} />}
      </View>
    </>
  );
}
