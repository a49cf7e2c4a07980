// A source is a photo as the camera or the library gave it: { uri, mimeType?, fileName?, isCutOff?, origin }.
import { launchImageLibraryAsync } from 'expo-image-picker';
import { isCutOffJpeg } from './cutOffJpeg';
import { originFromExif } from './photoOrigin';
import { readBytes, readExifTags } from './pickedFile';

/** Library photos keep their own time and place, or have none. The system's picker needs no permission. */
export async function chooseFromLibrary(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    exif: true,
  });
  const toSource = async (asset) => ({
    uri: asset.uri,
    mimeType: asset.mimeType,
    fileName: asset.fileName,
    isCutOff: isCutOffJpeg(await readBytes(asset)),
    origin: originFromExif(await readExifTags(asset)),
  });
  return Promise.all((assets ?? []).map(toSource));
}

/** `camera` is a CameraView, and `position` is where the phone is now, or null. */
export async function shoot(camera, position) {
  const origin = { takenAt: new Date().toISOString(), lat: position?.lat ?? null, lng: position?.lng ?? null };
  const { uri } = await camera.takePictureAsync({ imageType: 'jpg' });
  return { uri, origin };
}
