import { TextInput } from 'react-native';
import { colors } from '@/styles/colors';
import Labelled from './Labelled';

/** An outlined text input. Without a `label`, give it an `aria-label`. */
export default function TextBox({ label, error, hint, multiline, ...props }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.muted}
        className={`rounded-2xl border px-4 py-3 text-[16px] text-ink web:placeholder-shown:text-ink ${props.readOnly ? 'bg-page' : 'bg-white'} ${multiline ? 'min-h-28' : 'min-h-14'} ${error ? 'border-danger' : 'border-edge'}`}
        {...props}
      />
    </Labelled>
  );
}
