import { useQuery } from '@tanstack/react-query';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useProjectField } from '@/hooks/project/useProjects';

export function usePlans(projectId) {
  return useQuery({ ...usePersonalData().queries.plans(projectId), enabled: Boolean(projectId) });
}

export function useActivePlan(projectId) {
  const activePlanId = useProjectField(projectId, 'activePlanId');
  return usePlans(projectId).data?.find(({ id }) => id === activePlanId) ?? null;
}
