import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requireConnection } from '@/services/connectivity';

const REFETCH_WAIT_MS = 3000;

/**
 * A mutation for a write that is not queued. Offline it fails at once with "Connect to `purpose`".
 * It succeeds once the queries on screen among `invalidates` show the change.
 */
export function useServerWrite(write, { invalidates = [], purpose = 'make this change' } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input) {
      requireConnection(purpose);
      return write(input);
    },
    onSuccess() {
      const refetched = Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      // The write is done: a link that drops now must not make it look unfinished.
      return Promise.race([refetched, new Promise((resolve) => setTimeout(resolve, REFETCH_WAIT_MS))]);
    },
  });
}
