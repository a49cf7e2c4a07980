import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { LIMITS } from '@domain/limits';
import { issuePhotosOf } from '@domain/photo-rules';
import Notice from '@/components/controls/Notice';
import { usePhotoCopying } from '@/hooks/photo/usePhotoCopying';
import { useTicket } from '@/hooks/ticket/useTickets';
import { counted } from '@/utils/counted';

/** Brings the original's photos of the problem into its copy, since the next contractor needs them as much. */
export default function CopyPhotos({ originalId, onBusyChange }) {
  const { values, setFieldValue } = useFormikContext();
  const { data: original, hasDetails } = useTicket(originalId);
  const copyPhotos = usePhotoCopying();
  const [missed, setMissed] = useState(0);

  const add = useEffectEvent((copies) =>
    setFieldValue('photos', [...values.photos, ...copies].slice(0, LIMITS.issuePhotos)),
  );
  const copy = useEffectEvent(async () => {
    const photos = issuePhotosOf(original);
    onBusyChange(true);
    const copies = await copyPhotos(photos);
    add(copies);
    setMissed(photos.length - copies.length);
    onBusyChange(false);
  });
  useEffect(() => void (hasDetails && copy()), [hasDetails]);

  const lacks = hasDetails ? missed : original.photoCount;
  return lacks > 0 && <Notice tone="warning" text={`The original's ${counted(lacks, 'photo')} could not be loaded.`} />;
}
