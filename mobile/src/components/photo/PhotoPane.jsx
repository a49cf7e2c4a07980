import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState } from 'react';
import { Text, View } from 'react-native';
import IconButton from '@/components/controls/IconButton';
import PhotoFacts from './PhotoFacts';
import ZoomablePhoto from './ZoomablePhoto';

/** One side of the comparison. It opens at `photoId` if that is among its photos. */
export default function PhotoPane({ ticket, name, photos, photoId, isHidden, isAlone, onToggleAlone }) {
  const [shownId, setShownId] = useState(photoId);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === shownId),
  );
  const photo = photos[index];
  const step = (by) => setShownId(photos.at((index + by) % photos.length).id);
  if (isHidden) return null;

  const noun = `${name.toLowerCase()} photo`;
  return (
    <View className="flex-1">
      <View className="flex-1">
        <ZoomablePhoto photo={photo} label={`${noun} ${index + 1}`} />
        <View className="pointer-events-none absolute left-2 top-2 rounded-full bg-white px-3 py-1">
          <Text className="text-sm font-bold text-ink">
            {name}
            {photos.length > 1 && ` ${index + 1}/${photos.length}`}
          </Text>
        </View>
        {onToggleAlone && (
          <IconButton
            onDark
            icon={isAlone ? Minimize : Maximize}
            label={isAlone ? 'Show both photos' : `Show only the ${noun}`}
            className="absolute right-2 top-2 bg-ink/80"
            onPress={onToggleAlone}
          />
        )}
        {photos.length > 1 && (
          <View className="absolute bottom-2 left-2 flex-row rounded-full bg-ink/80">
            <IconButton onDark icon={ChevronLeft} label={`Previous ${noun}`} onPress={() => step(-1)} />
            <IconButton onDark icon={ChevronRight} label={`Next ${noun}`} onPress={() => step(1)} />
          </View>
        )}
      </View>
      <View className="px-3 py-2">
        <PhotoFacts onDark photo={photo} ticket={ticket} />
      </View>
    </View>
  );
}
