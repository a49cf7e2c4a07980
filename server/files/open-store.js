import { join } from 'node:path';
import { IN_MEMORY } from '../settings.js';
import { openFolderStore } from './folder-store.js';

function openMemoryStore() {
  const files = new Map();
  return {
    put: async (key, bytes) => files.set(key, bytes),
    get: async (key) => files.get(key),
    remove: async (key) => files.delete(key),
  };
}

export const filesFolder = (dataDir) => join(dataDir, 'files');

/**
 * Gives { put(key, bytes), get(key), remove(key) }. `put` resolves once the bytes would survive a power cut.
 * `get` gives undefined for a key that is not there.
 */
export async function openStore({ s3, dataDir }) {
  if (s3) return (await import('./s3-store.js')).openS3Store(s3);
  return dataDir === IN_MEMORY ? openMemoryStore() : openFolderStore(filesFolder(dataDir));
}
