import { useContractors } from '@/hooks/project/usePeople';
import { useKeptForm } from '@/hooks/useKeptForm';

/** A project's contractors but `exceptId`, this person's latest coming first. `remember` moves one to the front. */
export function useContractorChoices(projectId, exceptId) {
  const query = useContractors(projectId);
  const { ready, saved, save } = useKeptForm(`recent-contractors/${projectId}`);
  const recent = saved?.ids ?? [];
  const rank = ({ id }) => (recent.includes(id) ? recent.indexOf(id) : recent.length);
  return {
    ready,
    query,
    contractors: (query.data ?? []).filter(({ id }) => id !== exceptId).sort((a, b) => rank(a) - rank(b)),
    remember: (id) => save({ ids: [id, ...recent.filter((other) => other !== id)] }),
  };
}
