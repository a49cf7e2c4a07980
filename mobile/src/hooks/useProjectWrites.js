import { api } from '@/services/api';
import { keyed } from '@/services/http/client';
import { queryKeys } from '@/services/queryKeys';
import { useCreateOnce } from './useCreateOnce';
import { useServerWrite } from './useServerWrite';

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
