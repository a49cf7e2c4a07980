const NOTHING_SHARED = { files: [], error: null };

export const useSharedFiles = () => NOTHING_SHARED;
