import { useField } from 'formik';
import Labelled from '@/components/controls/Labelled';
import DateInput from '@/components/ticket-form/DateInput';

export default function SentDateField() {
  const [{ value }, { touched, error }, { setValue }] = useField('sentAt');
  return (
    <Labelled
      label="Date sent (optional)"
      error={touched && error}
      hint="Today, if left empty. When emails disagree, the later one counts."
    >
      <DateInput label="Date sent" value={value} onChange={setValue} />
    </Labelled>
  );
}
