import { useField } from 'formik';
import DateInput from '@/components/controls/DateInput';
import Labelled from '@/components/controls/Labelled';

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
