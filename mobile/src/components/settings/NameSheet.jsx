import { profileInput } from '@domain/inputs/account';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useSession } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/useServerWrite';

export default function NameSheet({ visible, onClose, onSaved = onClose }) {
  const { user, updateProfile } = useSession();
  const rename = useServerWrite(updateProfile);
  return (
    <Sheet visible={visible} title="Your name" onClose={onClose}>
      <Form
        schema={profileInput}
        initialValues={{ displayName: user.displayName }}
        onSubmit={(fields) => rename.mutateAsync(fields).then(onSaved)}
      >
        <>
          <Field
            name="displayName"
            label="Name"
            hint="Yours or your firm’s. It shows on tickets and alerts."
            submits
            autoFocus
            selectTextOnFocus
            autoComplete="name"
          />
          <SubmitButton label="Save" />
        </>
      </Form>
    </Sheet>
  );
}
