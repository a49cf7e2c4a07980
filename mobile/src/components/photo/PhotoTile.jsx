import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import Photo from './Photo';

const WAITING = { waiting: 'Waiting', blocked: 'Kept', refused: 'Not sent' };

function Upload({ ticketId, outboxId }) {
  const item = useOutbox(ticketId).items.find(({ id }) => id === outboxId);
  if (!item) return null;
  const percent = Math.round((item.progress ?? 0) * 100);
  return (
    <View className={`absolute inset-x-0 bottom-0 ${item.state === 'refused' ? 'bg-danger' : 'bg-ink'}`}>
      {item.state === 'sending' && (
        <View className="absolute inset-y-0 left-0 bg-link" style={{ width: `${percent}%` }} />
      )}
      <Text numberOfLines={1} className="py-0.5 text-center text-xs font-semibold text-white">
        {WAITING[item.state] ?? `Sending ${percent}%`}
      </Text>
    </View>
  );
}

/** A ticket's photo that opens full screen, and shows how its upload is going. */
export default function PhotoTile({ ticket, photo, label, sharp, className }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`overflow-hidden rounded-xl border border-line active:opacity-70 ${className}`}
      onPress={() => navigation.navigate('ComparePhotos', { ticketId: ticket.id, photoId: photo.id })}
    >
      <Photo photo={photo} sharp={sharp} className="absolute inset-0" />
      {photo.pending && <Upload ticketId={ticket.id} outboxId={photo.outboxId} />}
    </Pressable>
  );
}
