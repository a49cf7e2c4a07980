export const EXPORT_LABEL = 'Save a copy';

// In a browser, expo-sharing would share the address and not the file.
export async function exportPhoto(uri, name) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
