import { usePersonalData } from '@/contexts/PersonalDataContext';
import { keepFile } from '@/services/files/keptFiles';
import { newId } from '@/services/newId';

/** Gives a function from a ticket's photos to kept copies of them, without those that cannot be fetched now. */
export function usePhotoCopying() {
  const { images, files } = usePersonalData();

  async function copy({ file, url, takenAt, lat, lng }) {
    const uri = await (file ? files.uriOf(file) : images.uriOf(url));
    return { id: newId(), file: await keepFile(uri), takenAt, lat, lng };
  }

  return async (photos) => (await Promise.allSettled(photos.map(copy))).flatMap(({ value }) => value ?? []);
}
