import { View } from 'react-native';
import PhotoTile from './PhotoTile';

/** `name` starts each photo's accessible name: "Before photo". With `lead`, the first one is as wide as the card. */
export default function PhotoStrip({ ticket, photos, name, lead }) {
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          ticket={ticket}
          photo={photo}
          label={`${name} ${index + 1}`}
          sharp={lead && index === 0}
          className={lead && index === 0 ? 'aspect-[3/2] w-full' : 'h-20 w-20'}
        />
      ))}
    </View>
  );
}
