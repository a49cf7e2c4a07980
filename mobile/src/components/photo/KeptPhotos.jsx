import { Text, View } from 'react-native';
import KeptPhoto from './KeptPhoto';

/** Photos that did not reach the server, with the way to keep them. */
export default function KeptPhotos({ photos = [] }) {
  if (photos.length === 0) return null;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <KeptPhoto key={photo.id} photo={photo} label={`Kept photo ${index + 1}`} className="h-20 w-20 rounded-xl" />
        ))}
      </View>
      <Text className="text-sm text-muted">Tap a photo to save a copy.</Text>
    </View>
  );
}
