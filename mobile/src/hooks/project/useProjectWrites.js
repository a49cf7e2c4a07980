import { useCreateOnce } from '@/hooks/useCreateOnce';
import { useServerWrite } from '@/hooks/useServerWrite';
import { api } from '@/services/api';
import { queryKeys } from '@/services/cache/queryKeys';
import { keyed } from '@/services/http/client';

const OPTIONS = { invalidates: [queryKeys.projects], purpose: 'manage projects' };

const amend = (id, fields) => api.patch(`/projects/${id}`, fields);

const create = async (fields, key) => (await api.post('/projects', fields, { headers: keyed(key) })).data;

/** `add` gives the new project's id. */
export function useProjectWrites(projectId) {
  return {
    add: useServerWrite(useCreateOnce({ create, amend }), OPTIONS),
    change: useServerWrite((fields) => amend(projectId, fields), OPTIONS),
    remove: useServerWrite((name) => api.delete(`/projects/${projectId}`, { data: { name } }), OPTIONS),
  };
}
