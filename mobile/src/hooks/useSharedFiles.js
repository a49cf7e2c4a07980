import { useIncomingShare } from 'expo-sharing';

/** Files that another app has shared with this one. `clear` deletes them, so it comes after they are read. */
export function useSharedFiles() {
  const { resolvedSharedPayloads, clearSharedPayloads, error } = useIncomingShare();
  const files = resolvedSharedPayloads
    .filter(({ contentUri }) => contentUri)
    .map(({ contentUri, originalName, contentSize }) => ({
      uri: contentUri,
      name: originalName ?? 'email.eml',
      size: contentSize,
    }));
  return { files, error, clear: clearSharedPayloads };
}
