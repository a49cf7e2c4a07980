import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import Notice from '@/components/controls/Notice';
import TextButton from '@/components/controls/TextButton';
import { usePhotoPicking } from '@/hooks/photo/usePhotoPicking';
import { colors } from '@/styles/colors';
import { counted } from '@/utils/counted';
import KeptPhoto from './KeptPhoto';
import Viewfinder from './Viewfinder';

const TILE = 'w-[48%] overflow-hidden rounded-2xl border border-line bg-white';

/**
 * Adds, retakes and removes kept photos. `before` is a photo to frame shots by, `required` makes the camera the next
 * step, and `onBusyChange` says while a photo is being prepared, so that a form can wait for it.
 */
export default function PhotoPicker({ photos, onChange, max, before, required, onBusyChange }) {
  const picking = usePhotoPicking({ photos, onChange, max, onBusyChange });
  const { isBusy, problem } = picking;
  return (
    <View className="gap-3">
      {(photos.length > 0 || isBusy) && (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {photos.map((photo, index) => (
            <View key={photo.id} className={TILE}>
              <KeptPhoto photo={photo} label={`Photo ${index + 1}`} className="aspect-[4/3] w-full" />
              <View className="flex-row flex-wrap">
                <TextButton
                  className="grow"
                  label="Retake"
                  aria-label={`Retake photo ${index + 1}`}
                  disabled={isBusy}
                  onPress={() => picking.openCamera(photo)}
                />
                <TextButton
                  className="grow"
                  danger
                  label="Remove"
                  aria-label={`Remove photo ${index + 1}`}
                  disabled={isBusy}
                  onPress={() => picking.remove(photo)}
                />
              </View>
            </View>
          ))}
          {isBusy && (
            <View role="status" className={`${TILE} min-h-32 items-center justify-center gap-2`}>
              <ActivityIndicator aria-hidden color={colors.ink} />
              <Text className="text-sm text-muted">Saving…</Text>
            </View>
          )}
        </View>
      )}

      {problem && <Notice tone="warning" {...problem} />}

      {photos.length < max ? (
        <View className="flex-row gap-2">
          <Button
            className="grow"
            variant={required ? 'primary' : 'secondary'}
            icon={Camera}
            label="Take photo"
            disabled={isBusy}
            onPress={() => picking.openCamera()}
          />
          <Button
            className="grow"
            variant="secondary"
            icon={Images}
            label="Library"
            disabled={isBusy}
            onPress={picking.openLibrary}
          />
        </View>
      ) : (
        <Text className="text-sm text-muted">
          {max > 0 ? `That is the limit of ${counted(max, 'photo')}.` : 'There is no room for more photos.'}
        </Text>
      )}

      {picking.viewfinder && <Viewfinder before={before} {...picking.viewfinder} />}
    </View>
  );
}
