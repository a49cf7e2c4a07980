import { Text } from 'react-native';
import { describeError } from '@/services/errors';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

/** Asks before something that cannot be undone. `error` is why the last try failed. Children go between the text and the buttons. */
export default function ConfirmSheet({
  text,
  confirmLabel,
  keepLabel = 'Keep it',
  onConfirm,
  busy,
  disabled,
  error,
  children,
  ...sheet
}) {
  return (
    <Sheet {...sheet}>
      <Text className="text-base text-body">{text}</Text>
      {children}
      {Boolean(error) && <Notice tone="danger" text={describeError(error).message} />}
      <Button variant="danger" label={confirmLabel} busy={busy} disabled={disabled} onPress={onConfirm} />
      <Button variant="secondary" label={keepLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
