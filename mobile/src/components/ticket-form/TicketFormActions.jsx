import { useFormikContext } from 'formik';
import Send from 'lucide-react-native/icons/send';
import { Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import Notice from '@/components/controls/Notice';

export default function TicketFormActions({ canSend, canDraft, isWaiting }) {
  const { values, errors, status, submitCount, isSubmitting, setFieldValue, submitForm } = useFormikContext();
  // The field at fault may be scrolled out of sight.
  const fault = submitCount > 0 && (errors.title ?? Object.values(errors)[0]);
  const submits = (send) => ({
    disabled: isWaiting,
    busy: isSubmitting && Boolean(values.send) === send,
    onPress: () => setFieldValue('send', send).then(submitForm),
  });

  return (
    <>
      {Boolean(status) && <Notice tone="danger" text={status} />}
      {Boolean(fault) && <Text className="text-center text-sm text-danger">{fault}</Text>}
      {canSend ? (
        <View className="flex-row gap-2">
          {canDraft && <Button className="grow" variant="secondary" label="Save draft" {...submits(false)} />}
          <Button className="grow-[2]" icon={Send} label="Send" {...submits(true)} />
        </View>
      ) : (
        <Button label="Save changes" {...submits(false)} />
      )}
    </>
  );
}
