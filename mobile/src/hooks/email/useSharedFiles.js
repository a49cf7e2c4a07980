import { isRunningInExpoGo } from 'expo';
import { useIncomingShare } from 'expo-sharing';

/** Files that another app has shared with this one. `clear` deletes them, so it comes after they are read. */
function useIncomingFiles() {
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

const useNoFiles = () => ({ files: [] });

// Nothing can be shared with Expo Go, and on an iPhone asking for it throws.
export const useSharedFiles = isRunningInExpoGo() ? useNoFiles : useIncomingFiles;
