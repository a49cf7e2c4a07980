import { keepFile } from '@/services/files/keptFiles';
import { newId } from '@/services/newId';
import { shrinkPhoto } from './shrinkPhoto';

const explain = (message) => (cause) => {
  throw new Error(message, { cause });
};

/** Resizes a source into lasting storage. Resolves to a kept photo, or rejects with a message for the user. */
export async function keepPhoto(source) {
  const name = source.fileName ? `“${source.fileName}”` : 'That photo';
  if (source.isCutOff) throw new Error(`${name} is cut off: part of the picture is missing. Choose another copy.`);
  const uri = await shrinkPhoto(source).catch(
    explain(`${name} is damaged, or is a kind of file that this device can't open. Use a JPEG or PNG photo.`),
  );
  const file = await keepFile(uri).catch(explain(`${name} could not be saved. Free some storage and try again.`));
  return { id: newId(), file, ...source.origin };
}
