import { profileInput } from '@domain/inputs/account';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/useServerWrite';

export default function NameSheet({ visible, onClose }) {
  const { user, updateProfile } = useSession();
  const rename = useServerWrite(updateProfile);
  return (
    <Sheet visible={visible} title="Your name" onClose={onClose}>
      <Form
        schema={profileInput}
        initialValues={{ displayName: user.displayName }}
        onSubmit={(fields) => rename.mutateAsync(fields).then(onClose)}
      >
        <>
          <Field
            name="displayName"
            label="Name"
            hint="Others see this on tickets and alerts."
            autoFocus
            autoComplete="name"
          />
          <SubmitButton label="Save" />
        </>
      </Form>
    </Sheet>
  );
}
