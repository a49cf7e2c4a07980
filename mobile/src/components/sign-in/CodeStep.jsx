import { useState } from 'react';
import { Text, View } from 'react-native';
import { CODE_LENGTH } from '@domain/inputs/account';
import Button from '@/components/controls/Button';
import { useSession } from '@/contexts/SessionContext';
import { describeError } from '@/services/errors';
import { showSuccess } from '@/utils/toast';
import CodeBoxes from './CodeBoxes';

export default function CodeStep({ email, onBack }) {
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

  const verify = (digits) => attempt(() => verifyCode(email, digits));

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
      showSuccess('A new code is on its way');
    });

  return (
    <>
      <Text className="text-base text-body">
        Type the {CODE_LENGTH}-digit code for <Text className="font-semibold text-ink">{email}</Text>
      </Text>
      <CodeBoxes code={code} error={error} onChange={type} />
      <Button label="Sign in" busy={busy} disabled={code.length < CODE_LENGTH} onPress={() => verify(code)} />
      <View className="flex-row gap-3">
        <Button variant="secondary" className="flex-1" label="Other address" onPress={onBack} />
        <Button variant="secondary" className="flex-1" label="New code" disabled={busy} onPress={resend} />
      </View>
    </>
  );
}
