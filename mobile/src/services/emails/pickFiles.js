import { getDocumentAsync } from 'expo-document-picker';

/** Any file can be picked: phones give .eml files all sorts of types, and the server says what is wrong with others. */
export async function pickEmailFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}
