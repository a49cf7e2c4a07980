import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../newId';

/** A flat folder that the system never clears. Files go by name, since iOS moves the app's home at each update. */
export function openFolder(folderName) {
  const directory = new Directory(Paths.document, folderName);
  const fileOf = (name) => new File(directory, name);

  // Filled under another name first, so that a kill never leaves half a file that looks whole.
  async function add(name, fill) {
    directory.create({ idempotent: true });
    const partial = fileOf(`${newId()}.part`);
    await fill(partial);
    await partial.move(fileOf(name), { overwrite: true });
  }

  return {
    copyIn: (name, uri) => add(name, (target) => new File(uri).copy(target)),
    write: (name, { bytes }) => add(name, (target) => target.write(bytes)),
    uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
    names: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
  };
}
