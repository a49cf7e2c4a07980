import { Text, View } from 'react-native';
import { issuePhotosOf, proofOf } from '@domain/photo-rules';
import PhotoFacts from './PhotoFacts';
import PhotoTile from './PhotoTile';

function Cell({ ticket, name, photo, number }) {
  return (
    <View className="w-[48.5%] gap-1">
      <Text className="text-base font-semibold text-ink">{number > 1 ? `${name} ${number}` : name}</Text>
      {photo ? (
        <>
          <PhotoTile ticket={ticket} photo={photo} label={`${name} photo ${number}`} className="aspect-square" />
          <PhotoFacts photo={photo} ticket={ticket} />
        </>
      ) : (
        <View className="aspect-square items-center justify-center rounded-xl bg-page p-3">
          <Text className="text-center text-sm text-muted">
            {ticket.photoCount > ticket.photos.length ? 'Not loaded yet' : 'No photo'}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The problem beside this round's proof. The other photos follow, so that no doubtful one hides behind the first. */
export default function BeforeAndAfter({ ticket }) {
  const cellsOf = (name, [first, ...rest]) =>
    [first, ...rest].map((photo, index) => (
      <Cell key={`${name}${index}`} ticket={ticket} name={name} photo={photo} number={index + 1} />
    ));
  const [before, ...moreBefore] = cellsOf('Before', issuePhotosOf(ticket));
  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {[before, ...cellsOf('After', proofOf(ticket)), ...moreBefore]}
    </View>
  );
}
