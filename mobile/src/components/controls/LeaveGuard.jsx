import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

const askFirst = (event) => event.preventDefault();

/** Asks before the changes in the Form around it are left behind. `text` says what would be lost. */
export default function LeaveGuard({ text }) {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [leaving, setLeaving] = useState(null);
  const isUnsaved = dirty && !isSubmitting;
  usePreventRemove(isUnsaved, ({ data }) => setLeaving(data.action));

  // A browser asks in its own words before it reloads or closes the page.
  useEffect(() => {
    if (!isUnsaved) return;
    globalThis.addEventListener?.('beforeunload', askFirst);
    return () => globalThis.removeEventListener?.('beforeunload', askFirst);
  }, [isUnsaved]);

  return (
    <ConfirmSheet
      visible={Boolean(leaving)}
      title="Leave without saving?"
      text={text}
      confirmLabel="Leave"
      keepLabel="Stay"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
