import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';

function usePeopleQuery(projectId, select) {
  return useQuery({ ...usePersonalData().queries.people(projectId), enabled: Boolean(projectId), select });
}

/** Removed members too, since their names stay on tickets. */
export const usePeople = (projectId) => usePeopleQuery(projectId);

const contractorsOf = (people) => people.filter(({ role, status }) => role === 'contractor' && status !== 'removed');

export const useContractors = (projectId) => usePeopleQuery(projectId, contractorsOf);

export function useNameOf(projectId) {
  const { data: people } = usePeople(projectId);
  return useMemo(() => {
    const names = new Map(people?.map(({ id, displayName }) => [id, displayName]));
    return (userId) => names.get(userId) ?? 'Someone';
  }, [people]);
}
