import { useField, useFormikContext } from 'formik';
import TextBox from './TextBox';

/**
 * A TextBox bound to the Formik form around it. Its error shows from the first submit on: one that appeared on blur
 * would move the control that the user is about to tap. With `submits`, the Enter key submits the form.
 */
export default function Field({ name, submits, ...props }) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  const { submitForm } = useFormikContext();
  return (
    <TextBox
      value={value ?? ''}
      onChangeText={setValue}
      error={touched ? error : undefined}
      onSubmitEditing={submits ? submitForm : undefined}
      {...props}
    />
  );
}
