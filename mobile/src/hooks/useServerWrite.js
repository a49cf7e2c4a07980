import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requireConnection } from '@/services/connectivity';

const REFETCH_WAIT_MS = 3000;

const waitAtMost = (ms, promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    promise.finally(() => clearTimeout(timer)).then(resolve);
  });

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
    // The write is done: a link that drops now must not make it look unfinished.
    onSuccess: () =>
      waitAtMost(
        REFETCH_WAIT_MS,
        Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
      ),
  });
}
