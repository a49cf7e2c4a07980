import { useKeptForm } from '@/hooks/useKeptForm';

/** A completion that is not submitted yet, as useKeptForm keeps it, with `values`: { photos, note }. */
export function useKeptCompletion(ticket) {
  const kept = useKeptForm(`complete:${ticket.id}:${ticket.round}`);
  const { photos = [], note = '' } = kept.saved ?? {};
  // The app may have been killed between queuing the photos and clearing the form.
  const isNew = (photo) => !ticket.photos.some(({ id }) => id === photo.id);
  return { ...kept, values: { photos: photos.filter(isNew), note } };
}
