import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('files', 'files');

// One address a file, so that an image on screen is not loaded again.
const addresses = new Map();

export function openFolder(folderName) {
  const keyOf = (name) => `${folderName}/${name}`;
  // Bytes, as Safari's private mode cannot store a Blob.
  const write = (name, { bytes, type }) => set(keyOf(name), { bytes, type }, store);

  return {
    write,
    async copyIn(name, uri) {
      const blob = await (await fetch(uri)).blob();
      await write(name, { bytes: await blob.arrayBuffer(), type: blob.type });
    },
    async uriOf(name) {
      const key = keyOf(name);
      const file = addresses.has(key) ? null : await get(key, store);
      if (file && !addresses.has(key)) {
        addresses.set(key, URL.createObjectURL(new Blob([file.bytes], { type: file.type })));
      }
      return addresses.get(key) ?? null;
    },
    names: async () =>
      (await keys(store)).filter((key) => key.startsWith(keyOf(''))).map((key) => key.slice(keyOf('').length)),
    async remove(name) {
      await del(keyOf(name), store);
      URL.revokeObjectURL(addresses.get(keyOf(name)));
      addresses.delete(keyOf(name));
    },
  };
}
