import { shareAsync } from 'expo-sharing';

export const EXPORT_LABEL = 'Save or share';

/** Opens the phone's share sheet for a kept JPEG. */
export const exportPhoto = (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
