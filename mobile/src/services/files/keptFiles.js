// Photos that only this device has, from the moment they are taken until the server confirms them.
import { newId } from '../newId';
import { session } from '../session/session';
import { openFolder } from './folder';

export const keptFilesOf = (userId) => openFolder(`kept-${userId}`);

const mine = () => keptFilesOf(session.get().user.id);

/** Copies a JPEG to lasting storage and gives its key. */
export async function keepFile(uri) {
  const file = `${newId()}.jpg`;
  await mine().copyIn(file, uri);
  return file;
}

export const dropFile = (file) => mine().remove(file);
