import { useState } from 'react';
import { Text } from 'react-native';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import KeepTyping from '@/components/controls/KeepTyping';
import Sheet from '@/components/controls/Sheet';
import SubmitButton from '@/components/controls/SubmitButton';
import { useKeptForm } from '@/hooks/useKeptForm';
import { newId } from '@/services/newId';

function NoteForm({ kept, sentIds = [], schema, field, submit, onSubmit }) {
  // The app may have been killed between queuing the text and clearing the form.
  const [{ id, ...typed }] = useState(() =>
    kept.saved && !sentIds.includes(kept.saved.id) ? kept.saved : { id: newId(), [field.name]: '' },
  );
  return (
    <Form
      schema={schema}
      initialValues={typed}
      onSubmit={async (values) => {
        await onSubmit(values, id);
        kept.clear();
      }}
    >
      <>
        <KeepTyping save={(values) => kept.save({ ...values, id })} />
        <Field multiline autoFocus {...field} />
        <SubmitButton {...submit} />
      </>
    </Form>
  );
}

/**
 * Asks for one piece of text. What is typed is kept under `keepAs` until it is submitted, even if the app is killed.
 * `onSubmit` gets it with an id of its own; text whose id is among `sentIds` is not offered again.
 */
export default function NoteSheet({ title, text, keepAs, onClose, ...form }) {
  const kept = useKeptForm(keepAs);
  return (
    <Sheet visible title={title} onClose={onClose}>
      {Boolean(text) && <Text className="text-base text-body">{text}</Text>}
      {kept.ready && <NoteForm kept={kept} {...form} />}
    </Sheet>
  );
}
