import { useKeptForm } from './useKeptForm';
import { useContractors } from './usePeople';

/** A project's contractors, those that this person used last coming first. `remember` moves one to the front. */
export function useContractorChoices(projectId) {
  const query = useContractors(projectId);
  const { ready, saved, save } = useKeptForm(`recent-contractors/${projectId}`);
  const recent = saved?.ids ?? [];
  const rank = ({ id }) => (recent.includes(id) ? recent.indexOf(id) : recent.length);
  return {
    ready,
    query,
    contractors: [...(query.data ?? [])].sort((a, b) => rank(a) - rank(b)),
    remember: (id) => save({ ids: [id, ...recent.filter((other) => other !== id)] }),
  };
}
