import { showError } from '@/utils/toast';

// A page cannot open its browser's settings.
export const openLocationSettings = () =>
  showError(
    window.isSecureContext
      ? 'Tap the icon beside this page’s address and allow Location.'
      : 'Browsers share your location only with https:// addresses. Ask whoever runs this server.',
  );
