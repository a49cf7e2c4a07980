import { useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable } from 'react-native';
import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Notice from '@/components/controls/Notice';
import Overlay from '@/components/controls/Overlay';
import Screen from '@/components/controls/Screen';
import { useImageUri } from '@/hooks/photo/useImageUri';
import { EXPORT_LABEL, exportPhoto } from '@/services/photos/exportPhoto';
import Photo from './Photo';
import ZoomablePhoto from './ZoomablePhoto';

function Viewer({ photo, label, onClose }) {
  const uri = useImageUri({ file: photo.file });
  const [hasFailed, setHasFailed] = useState(false);
  if (!useIsFocused()) return null;

  function save() {
    setHasFailed(false);
    exportPhoto(uri, photo.file).catch(() => setHasFailed(true));
  }

  const footer = (
    <>
      {hasFailed && <Notice tone="danger" text="No copy was made. The photo is still here, so try again." />}
      <Button icon={Download} label={EXPORT_LABEL} disabled={!uri} onPress={save} />
    </>
  );
  return (
    <Overlay label={label} onClose={onClose}>
      <Screen
        wide
        title={label}
        subtitle="Only on this phone"
        leading={<IconButton onDark icon={X} label="Close" onPress={onClose} />}
        footer={footer}
      >
        <ZoomablePhoto photo={photo} label={label} />
      </Screen>
    </Overlay>
  );
}

/** A photo that only this device has. It opens full screen, where a copy can be taken out of the app. */
export default function KeptPhoto({ photo, label, className }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        className={`overflow-hidden active:opacity-70 ${className}`}
        onPress={() => setOpen(true)}
      >
        <Photo photo={photo} label={label} className="absolute inset-0" />
      </Pressable>
      {isOpen && <Viewer photo={photo} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}
