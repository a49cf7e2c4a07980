import { useQuery } from '@tanstack/react-query';
import { useServerWrite } from '@/hooks/useServerWrite';
import { api, fetchAll } from '@/services/api';
import { queryKeys } from '@/services/cache/queryKeys';

const membersPath = (projectId) => `/projects/${projectId}/members`;

export const useMembers = (projectId) =>
  useQuery({ queryKey: queryKeys.members(projectId), queryFn: () => fetchAll(membersPath(projectId)) });

export function useMemberWrites(projectId) {
  const path = membersPath(projectId);
  const options = { invalidates: [queryKeys.project(projectId), queryKeys.projects], purpose: 'manage members' };
  return {
    invite: useServerWrite((invitation) => api.post(path, invitation), options),
    changeRole: useServerWrite(({ id, role }) => api.patch(`${path}/${id}`, { role }), options),
    remove: useServerWrite((id) => api.delete(`${path}/${id}`), options),
  };
}
