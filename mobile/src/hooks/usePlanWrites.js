import { useRef, useState } from 'react';
import { api, upload } from '@/services/api';
import { newId } from '@/services/newId';
import { queryKeys } from '@/services/queryKeys';
import { useServerWrite } from './useServerWrite';

/** A manager's changes to a project's plans, as mutations. `progress` is that of `add`, from 0 to 1. */
export function usePlanWrites(projectId) {
  const [progress, setProgress] = useState(0);
  const keys = useRef({});
  const refresh = { invalidates: [queryKeys.plans(projectId), queryKeys.projects], purpose: 'change the site plans' };

  function add({ sheet, fields }) {
    // Saving the same again, after a reply was lost, must not add the sheet twice.
    const idempotencyKey = (keys.current[JSON.stringify([sheet.uri, fields])] ??= newId());
    setProgress(0);
    return upload(`/projects/${projectId}/plans`, fields, sheet, { idempotencyKey, onProgress: setProgress });
  }

  return {
    progress,
    add: useServerWrite(add, refresh),
    change: useServerWrite(({ id, fields }) => api.patch(`/plans/${id}`, fields), refresh),
    activate: useServerWrite(({ id }) => api.patch(`/projects/${projectId}`, { activePlanId: id }), refresh),
    remove: useServerWrite(({ id }) => api.delete(`/plans/${id}`), refresh),
  };
}
