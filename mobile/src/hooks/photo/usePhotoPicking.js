import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dropFile } from '@/services/files/keptFiles';
import { keepPhoto } from '@/services/photos/keepPhoto';
import { chooseFromLibrary } from '@/services/photos/photoSources';
import { counted } from '@/utils/counted';

const CAMERA_DENIED = {
  title: 'Camera is off',
  ...Platform.select({
    web: { text: 'Allow it in this browser’s site settings, or choose a photo from the library.' },
    default: {
      text: 'Allow it in Settings, or choose a photo from the library.',
      action: { label: 'Settings', onPress: () => openSettings() },
    },
  }),
};
const CAMERA_FAILED = { text: 'The camera did not start. Try again, or choose a photo from the library.' };
const LIBRARY_FAILED = { text: 'That could not be opened as a photo. Choose a JPEG or PNG photo.' };

/** What PhotoPicker does. `problem` is a Notice's props, and `viewfinder` is the Viewfinder's while the camera is open. */
export function usePhotoPicking({ photos, onChange, max, onBusyChange }) {
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  function setBusy(busy) {
    setIsBusy(busy);
    onBusyChange?.(busy);
  }

  // One at a time, since each is held at full size in memory. A bad file does not cost the good ones.
  async function keep(sources, replaced) {
    const room = replaced ? 1 : max - photos.length;
    const messages = [];
    let kept = photos;
    setBusy(true);
    for (const source of sources.slice(0, room)) {
      try {
        const photo = await keepPhoto(source);
        kept = replaced ? kept.map((old) => (old.id === replaced.id ? photo : old)) : [...kept, photo];
        onChange(kept);
        if (replaced) dropFile(replaced.file);
      } catch (error) {
        messages.push(error.message);
      }
    }
    if (sources.length > room) messages.push(`There was room for only ${counted(room, 'more photo')}.`);
    setProblem(messages.length > 0 ? { text: messages.join('\n') } : null);
    setBusy(false);
  }

  function closeCamera(withProblem = null) {
    setCamera(null);
    setProblem(withProblem);
  }

  return {
    isBusy,
    problem,
    viewfinder: camera && {
      onClose: () => closeCamera(),
      onFail: () => closeCamera(CAMERA_FAILED),
      onShot(source) {
        closeCamera();
        keep([source], camera.replaced);
      },
    },
    async openCamera(replaced) {
      const { granted } = await askForCamera();
      if (granted) setCamera({ replaced });
      else setProblem(CAMERA_DENIED);
    },
    openLibrary: () => chooseFromLibrary(max - photos.length).then(keep, () => setProblem(LIBRARY_FAILED)),
    remove(photo) {
      onChange(photos.filter(({ id }) => id !== photo.id));
      dropFile(photo.file);
    },
  };
}
