import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useCatchUpOnFocus } from '@/hooks/useCatchUpOnFocus';
import { describeError } from '@/services/errors';

export function useProjects() {
  useCatchUpOnFocus();
  return useQuery(usePersonalData().queries.projects());
}

/** `data` is null for a project that is not, or no longer, one of this person's. */
export function useProject(projectId) {
  const select = useCallback((projects) => projects.find(({ id }) => id === projectId) ?? null, [projectId]);
  return useQuery({ ...usePersonalData().queries.projects(), select });
}

/** One field of a project, so that a change to its count of open tickets redraws nothing else. */
export function useProjectField(projectId, field) {
  const select = useCallback((projects) => projects.find(({ id }) => id === projectId)?.[field], [projectId, field]);
  return useQuery({ ...usePersonalData().queries.projects(), select }).data;
}

const nothing = () => null;

/** True from a refresh that the server did not answer until one that it does. */
export function useIsServerSilent() {
  const { error } = useQuery({ ...usePersonalData().queries.projects(), select: nothing, enabled: false });
  return Boolean(error) && describeError(error).offline;
}

export function useMember(projectId) {
  const { userId } = usePersonalData();
  const role = useProjectField(projectId, 'role');
  return useMemo(() => (role ? { userId, role } : null), [userId, role]);
}
