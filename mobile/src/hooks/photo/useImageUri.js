import { useEffect, useState } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useOnline } from '@/hooks/useOnline';
import { isPassing } from '@/services/errors';

const RETRY_MS = 10_000;

/** A local address for the server's image at `url`, or for a kept `file`; null until it is on this device. */
export function useImageUri({ url, file } = {}) {
  const { images, files } = usePersonalData();
  const online = useOnline();
  const source = file ?? url;
  const [found, setFound] = useState({});

  useEffect(() => {
    if (!source) return undefined;
    let [isWanted, timer] = [true];
    const find = () =>
      (file ? files.uriOf(file) : images.uriOf(url)).then(
        (uri) => isWanted && setFound({ source, uri }),
        (error) => {
          if (isWanted && online && isPassing(error)) timer = setTimeout(find, RETRY_MS);
        },
      );
    find();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [source, url, file, images, files, online]);

  return source && found.source === source ? found.uri : images.knownUriOf(url);
}
