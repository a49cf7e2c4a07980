import { Text, View } from 'react-native';
import { issuePhotosOf, proofOf } from '@/utils/ticketHistory';
import PhotoFacts from './PhotoFacts';
import PhotoTile from './PhotoTile';

function Side({ ticket, name, photos }) {
  return (
    <View className="flex-1 gap-2">
      <Text className="text-base font-semibold text-ink">{name}</Text>
      {photos.map((photo, index) => (
        <View key={photo.id} className="gap-1">
          <PhotoTile
            ticket={ticket}
            photo={photo}
            label={`${name} photo ${index + 1}`}
            className={index === 0 ? 'aspect-square' : 'aspect-[3/2]'}
          />
          <PhotoFacts photo={photo} ticket={ticket} />
        </View>
      ))}
      {photos.length === 0 && (
        <View className="aspect-square items-center justify-center rounded-xl bg-page p-3">
          <Text className="text-center text-sm text-muted">
            {ticket.photoCount > ticket.photos.length ? 'Not loaded yet' : 'No photo'}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The problem beside this round's proof. Every photo is there, so that no doubtful one hides behind another. */
export default function BeforeAndAfter({ ticket }) {
  return (
    <View className="flex-row gap-3">
      <Side ticket={ticket} name="Before" photos={issuePhotosOf(ticket)} />
      <Side ticket={ticket} name="After" photos={proofOf(ticket)} />
    </View>
  );
}
