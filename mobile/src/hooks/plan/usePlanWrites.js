import { useState } from 'react';
import { useCreateOnce } from '@/hooks/useCreateOnce';
import { useServerWrite } from '@/hooks/useServerWrite';
import { api, upload } from '@/services/api';
import { queryKeys } from '@/services/cache/queryKeys';

const amend = (id, fields) => api.patch(`/plans/${id}`, fields);

/** A manager's changes to a project's plans, as mutations. `add` uploads `sheet`, with `progress` from 0 to 1. */
export function usePlanWrites(projectId, sheet) {
  const [progress, setProgress] = useState(0);
  const refresh = { invalidates: [queryKeys.plans(projectId), queryKeys.projects], purpose: 'change the site plans' };

  function create(fields, idempotencyKey) {
    setProgress(0);
    return upload(`/projects/${projectId}/plans`, fields, sheet, { idempotencyKey, onProgress: setProgress });
  }

  return {
    progress,
    add: useServerWrite(useCreateOnce({ create, amend }), refresh),
    change: useServerWrite(({ id, fields }) => amend(id, fields), refresh),
    activate: useServerWrite(({ id }) => api.patch(`/projects/${projectId}`, { activePlanId: id }), refresh),
    remove: useServerWrite(({ id }) => api.delete(`/plans/${id}`), refresh),
  };
}
