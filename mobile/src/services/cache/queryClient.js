import { QueryClient } from '@tanstack/react-query';
import { isPassing } from '../errors';
import { queryKeys } from './queryKeys';

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // What was fetched once must open offline, however long ago that was.
        gcTime: Infinity,
        staleTime: 30_000,
        retry: (failures, error) => failures < 2 && isPassing(error),
        // sync/sync.js decides what to fetch at these moments.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Merging keeps unchanged rows as they are, without comparing a whole project.
  queryClient.setQueryDefaults(queryKeys.allTickets, { structuralSharing: false });
  return queryClient;
}
