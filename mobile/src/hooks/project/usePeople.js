import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { canTakeTickets } from '@domain/roles';
import { usePersonalData } from '@/contexts/PersonalDataContext';

/** Removed members too, since their names stay on tickets. */
function usePeople(projectId, select) {
  return useQuery({ ...usePersonalData().queries.people(projectId), enabled: Boolean(projectId), select });
}

const contractorsOf = (people) => people.filter((person) => canTakeTickets(person) && person.status !== 'removed');

export const useContractors = (projectId) => usePeople(projectId, contractorsOf);

export function useNameOf(projectId) {
  const { data: people } = usePeople(projectId);
  return useMemo(() => {
    const names = new Map(people?.map(({ id, displayName }) => [id, displayName]));
    return (userId) => names.get(userId) ?? 'Someone';
  }, [people]);
}
