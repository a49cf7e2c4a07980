import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { Text, View } from 'react-native';
import IconButton from '@/components/controls/IconButton';
import ZoomablePhoto from './ZoomablePhoto';

/** One side of the comparison: `photo`, which is one of `photos`, and the way to the others. */
export default function PhotoPane({ name, photos, photo, onShow, isAlone, onToggleAlone }) {
  const index = photos.indexOf(photo);
  const step = (by) => onShow(photos.at((index + by) % photos.length));
  const noun = `${name.toLowerCase()} photo`;
  return (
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
  );
}
