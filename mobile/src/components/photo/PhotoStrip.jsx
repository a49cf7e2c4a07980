import { View } from 'react-native';
import PhotoTile from './PhotoTile';

/** `name` starts each photo's accessible name: "Before photo". */
export default function PhotoStrip({ ticket, photos, name }) {
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          ticket={ticket}
          photo={photo}
          label={`${name} ${index + 1}`}
          className="h-[88px] w-[88px]"
        />
      ))}
    </View>
  );
}
