import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import ConfirmSheet from '@/components/controls/ConfirmSheet';

/** Asks before an alignment that is not saved is left behind. */
export default function LeaveGuard() {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={Boolean(leaving)}
      title="Leave without saving?"
      text="The corners that you set will be lost."
      confirmLabel="Leave"
      keepLabel="Keep aligning"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
