import { api } from '../api';

/** React Query options for a list that is read a page at a time. */
export const pagedQuery = (queryKey, path, params) => ({
  queryKey,
  queryFn: async ({ pageParam }) => (await api.get(path, { params: { ...params, after: pageParam } })).data,
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});
