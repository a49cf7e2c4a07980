import { useProjectTickets } from '@/hooks/ticket/useTickets';
import { useContractors } from './usePeople';
import { useProject } from './useProjects';

/** What a project still lacks on the way to its first ticket: 'plan', 'contractor', 'ticket', or null. */
export function useSetUpStep(projectId) {
  const { data: project } = useProject(projectId);
  const { data: contractors } = useContractors(projectId);
  const { data: tickets } = useProjectTickets(projectId);
  if (!project || project.archived || !contractors || tickets?.length !== 0) return null;
  if (!project.activePlanId) return 'plan';
  return contractors.length > 0 ? 'ticket' : 'contractor';
}
