import { Text } from 'react-native';
import { serverAddressInput } from '@domain/inputs/server-address';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';

export default function ServerStep({ onSaved }) {
  const { serverUrl, setServerUrl } = useSession();

  async function save({ address }) {
    await setServerUrl(address);
    onSaved();
  }

  return (
    <Form schema={serverAddressInput} initialValues={{ address: serverUrl ?? '' }} onSubmit={save}>
      <>
        <Text className="text-base text-body">
          Type your company’s Jobsite address, or paste a link from a Jobsite e-mail.
        </Text>
        <Field
          name="address"
          label="Server address"
          placeholder="https://jobsite.company.example"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          submits
        />
        <SubmitButton label="Continue" />
      </>
    </Form>
  );
}
