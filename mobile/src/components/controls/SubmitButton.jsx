import { useFormikContext } from 'formik';
import Button from './Button';
import Notice from './Notice';

/** Submits the Form around it, under the reason why the last try failed. */
export default function SubmitButton(props) {
  const { status, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {Boolean(status) && <Notice tone="danger" text={status} />}
      <Button busy={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}
