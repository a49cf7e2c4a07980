import { api } from '@/services/api';
import { queryKeys } from '@/services/queryKeys';
import { useServerWrite } from './useServerWrite';

const OPTIONS = { invalidates: [queryKeys.projects], purpose: 'manage projects' };

/** Without a `projectId`, `save` creates the project. */
export function useProjectWrites(projectId) {
  const path = `/projects/${projectId}`;
  const send = (fields) => (projectId ? api.patch(path, fields) : api.post('/projects', fields));
  return {
    save: useServerWrite(async (fields) => (await send(fields)).data, OPTIONS),
    remove: useServerWrite((name) => api.delete(path, { data: { name } }), OPTIONS),
  };
}
