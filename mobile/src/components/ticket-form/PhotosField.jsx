import { useField } from 'formik';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits';
import Labelled from '@/components/controls/Labelled';
import Photo from '@/components/photo/Photo';
import PhotoPicker from '@/components/photo/PhotoPicker';

/** `attached` are the photos that the ticket already has. They count towards the limit. */
export default function PhotosField({ attached, onBusyChange }) {
  const [{ value }, , { setValue }] = useField('photos');
  return (
    <Labelled label={`Photos (up to ${LIMITS.issuePhotos})`}>
      {attached.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {attached.map((photo, index) => (
            <Photo
              key={photo.id}
              photo={photo}
              label={`Attached photo ${index + 1}`}
              className="h-20 w-20 rounded-xl"
            />
          ))}
        </View>
      )}
      <PhotoPicker
        photos={value}
        onChange={setValue}
        max={LIMITS.issuePhotos - attached.length}
        onBusyChange={onBusyChange}
      />
    </Labelled>
  );
}
