import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

async function withFile(path, flags, use) {
  const file = await open(path, flags, 0o600);
  try {
    await use(file);
  } finally {
    await file.close();
  }
}

/** A new file survives a power cut only once the folder that lists it is flushed. Windows has no such call. */
const flushFolder = (path) => process.platform !== 'win32' && withFile(path, 'r', (folder) => folder.sync());

export async function openFolderStore(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async put(key, bytes) {
      await withFile(join(folder, key), 'w', (file) => file.writeFile(bytes).then(() => file.sync()));
      await flushFolder(folder);
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error))),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
