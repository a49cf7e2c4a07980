import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { MOVES, STALE_TICKET_MESSAGE } from '@domain/moves';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Notice from '@/components/controls/Notice';
import TextButton from '@/components/controls/TextButton';
import KeptPhotos from '@/components/photo/KeptPhotos';
import PhotoStrip from '@/components/photo/PhotoStrip';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { describeChanges } from '@/utils/ticketChanges';
import Quote from './Quote';

const OP_NAMES = { create: 'this ticket', edit: 'your changes', comment: 'your comment', photo: 'your photos' };

const namesOf = (items) => [
  ...new Set(items.map(({ op, payload }) => OP_NAMES[op] ?? `“${MOVES[payload.action].label}”`)),
];

/** Why this person's work did not go through, with that work in view. `refusal` is useRefusal's. */
export default function RefusalNotice({ ticket, refusal, nameOf }) {
  const navigation = useNavigation();
  const { parked, photos, seen, mendable, canRetry } = refusal;
  const [isAsking, setIsAsking] = useState(false);
  const [discard, isBusy] = useOneAtATime(async () => {
    await refusal.discard();
    if (mendable?.op === 'create') navigation.goBack();
  });
  const unsent = namesOf(parked).join(', ');
  const changes = seen ? describeChanges(seen, ticket, nameOf).join(' ') || 'See the timeline below.' : null;

  return (
    <Notice
      tone="warning"
      title={seen ? STALE_TICKET_MESSAGE : 'This could not be sent'}
      text={changes ?? refusal.reason}
    >
      <View className="gap-2 rounded-xl bg-white px-3 pt-3">
        <View>
          <Text className="text-base font-semibold text-ink">Not sent: {unsent}</Text>
          <Text className="text-sm text-body">
            {canRetry
              ? 'Nothing is lost. You can send it again below.'
              : 'It can no longer be sent, and stays here until you discard it.'}
          </Text>
        </View>
        <PhotoStrip ticket={ticket} photos={photos.filter(({ file }) => !file)} name="Kept photo" />
        <KeptPhotos photos={photos.filter(({ file }) => file)} />
        {parked.map(({ id, payload: { note, text = note } }) => Boolean(text) && <Quote key={id} text={text} />)}
        <View className="-mr-2 -mt-2 flex-row justify-end">
          <TextButton danger label="Discard" onPress={() => setIsAsking(true)} />
        </View>
      </View>
      <ConfirmSheet
        visible={isAsking}
        title="Discard what was not sent?"
        text={`This deletes from your phone, for good: ${unsent}.`}
        confirmLabel="Discard it"
        busy={isBusy}
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </Notice>
  );
}
