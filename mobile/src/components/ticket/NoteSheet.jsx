import { Text } from 'react-native';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useKeptForm } from '@/hooks/useKeptForm';
import KeepTyping from './KeepTyping';

function NoteForm({ keepAs, schema, field, submit, onSubmit }) {
  const kept = useKeptForm(keepAs);
  if (!kept.ready) return null;
  return (
    <Form
      schema={schema}
      initialValues={kept.saved ?? { [field.name]: '' }}
      onSubmit={async (values) => {
        await onSubmit(values);
        kept.clear();
      }}
    >
      <>
        <KeepTyping save={kept.save} />
        <Field multiline autoFocus {...field} />
        <SubmitButton {...submit} />
      </>
    </Form>
  );
}

/** Asks for one piece of text. What is typed is kept under `keepAs` until it is submitted, even if the app is killed. */
export default function NoteSheet({ title, text, onClose, ...form }) {
  return (
    <Sheet visible title={title} onClose={onClose}>
      {Boolean(text) && <Text className="text-base text-body">{text}</Text>}
      <NoteForm {...form} />
    </Sheet>
  );
}
