import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Keyboard, Text, TextInput, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import IconButton from '@/components/controls/IconButton';
import { useOnline } from '@/hooks/useOnline';
import { colors } from '@/styles/colors';
import { hasMouse } from '@/utils/hasMouse';

const COUNTED_FROM = LIMITS.question - 100;

function Note({ length, online }) {
  if (length > LIMITS.question) {
    return (
      <Text role="alert" className="text-sm text-danger">
        A question can have at most {LIMITS.question} characters. This has {length}.
      </Text>
    );
  }
  if (!online) return <Text className="text-sm text-muted">Connect to ask a question.</Text>;
  return (
    length >= COUNTED_FROM && <Text className="text-sm text-muted">{`${length} of ${LIMITS.question} characters`}</Text>
  );
}

/** `draft` is what useKeptForm gives. A long paste is kept whole, so that the user chooses what to cut. */
export default function Composer({ draft, canAsk, onAsk }) {
  const online = useOnline();
  const [typed, setTyped] = useState();
  const text = typed ?? draft.saved?.text ?? '';
  const question = text.trim();
  const canSend = canAsk && question.length > 0 && question.length <= LIMITS.question;

  function change(value) {
    setTyped(value);
    draft.save({ text: value });
  }

  function send() {
    if (!canSend) return;
    onAsk(question);
    change('');
    if (!hasMouse()) Keyboard.dismiss();
  }

  // At a desk the field keeps the focus, ready for a follow-up.
  function sendOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Your question"
          placeholder="Ask about this project"
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={change}
          multiline
          rows={Math.min(Math.ceil(text.length / 30) || 1, 4)}
          blurOnSubmit
          enterKeyHint="send"
          onSubmitEditing={send}
          {...(hasMouse() && { autoFocus: true, onKeyPress: sendOnEnter })}
          className="max-h-32 min-h-12 flex-1 rounded-3xl border border-edge bg-white px-4 py-[11px] text-[16px] leading-6 text-ink web:placeholder-shown:text-ink"
        />
        <IconButton onDark icon={ArrowUp} label="Ask" disabled={!canSend} className="bg-ink" onPress={send} />
      </View>
      <Note length={question.length} online={online} />
    </>
  );
}
