import { useField } from 'formik';
import TextBox from './TextBox';

/**
 * A TextBox bound to the Formik form around it. Its error shows from the first submit on: one that appeared on blur
 * would move the control that the user is about to tap.
 */
export default function Field({ name, ...props }) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return <TextBox value={value ?? ''} onChangeText={setValue} error={touched ? error : undefined} {...props} />;
}
