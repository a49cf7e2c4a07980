import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { useImageUri } from '@/hooks/photo/useImageUri';
import { colors } from '@/styles/colors';

/**
 * A stored or a queued photo, in a box that `className` or `style` sizes. It is cropped to the box unless `whole`.
 * The thumbnail is shown, and with `sharp` the full-size photo takes its place on arriving.
 */
export default function Photo({ photo, label = '', whole, sharp = whole, className = '', style }) {
  const { file, url, thumbnailUrl } = photo;
  const small = useImageUri(file ? { file } : { url: thumbnailUrl });
  const large = useImageUri({ url: sharp && !file ? url : null });
  const uri = large ?? small;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${whole ? '' : 'bg-line'} ${className}`}
      style={style}
    >
      {uri ? (
        <Image
          accessible={Boolean(label)}
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={whole ? 'contain' : 'cover'}
          allowDownscaling={!whole}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <ImageIcon size={28} color={colors.muted} />
      )}
    </View>
  );
}
