import { notifyManager, useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useQueued } from '@/hooks/outbox/useQueued';
import { useProjects } from '@/hooks/project/useProjects';
import { useCatchUpOnFocus } from '@/hooks/useCatchUpOnFocus';
import { rowsOf } from '@/services/cache/ticketList';
import { previewList, previewTicket } from '@/services/outbox/preview';

const resultWith = (data, { error, refetch, fetchStatus }) => ({
  ...{ data, error, refetch, fetchStatus },
  isPending: data === undefined && !error,
});

/** Before the first fetch there is still something to show if tickets were made offline. */
function preview(rows, items, userId) {
  const tickets = previewList(rows ?? [], items, userId);
  return rows || tickets.length > 0 ? tickets : undefined;
}

export function useProjectTickets(projectId) {
  const { queries, userId } = usePersonalData();
  const query = useQuery({ ...queries.tickets(projectId), enabled: Boolean(projectId) });
  const rows = query.data && rowsOf(query.data);
  const items = useQueued('projectId', projectId);
  useCatchUpOnFocus();
  return resultWith(
    useMemo(() => preview(rows, items, userId), [rows, items, userId]),
    query,
  );
}

/** The same array for as long as it holds the same things. */
function useSameParts(parts) {
  const [kept, keep] = useState(parts);
  if (kept.length === parts.length && kept.every((part, index) => part === parts[index])) return kept;
  keep(parts);
  return parts;
}

export function useAllTickets() {
  const { queries, userId } = usePersonalData();
  const projects = useProjects();
  const lists = useQueries({ queries: (projects.data ?? []).map(({ id }) => queries.tickets(id)) });
  const items = useQueued();

  const loaded = lists.filter((list) => list.data).map((list) => rowsOf(list.data));
  const isLoaded = Boolean(projects.data) && (loaded.length > 0 || lists.length === 0);
  const parts = useSameParts(loaded);
  const data = useMemo(
    () => preview(isLoaded ? [].concat(...parts) : undefined, items, userId),
    [isLoaded, parts, items, userId],
  );
  const all = [projects, ...lists];
  return resultWith(data, {
    error: all.find((query) => query.error)?.error ?? null,
    fetchStatus: all.find((query) => query.fetchStatus !== 'idle')?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(all.map((query) => query.refetch())),
  });
}

/** The server's latest word on a ticket, from the cache alone. Changes to other tickets redraw nothing. */
export function useTicketRow(ticketId) {
  const { tickets, queryClient } = usePersonalData();
  const subscribe = useCallback(
    (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => tickets.rowOf(ticketId));
}

/** At once from the list's row. `hasDetails` says whether the photos, events and comments have been fetched. */
export function useTicket(ticketId) {
  const { queries, userId } = usePersonalData();
  const row = useTicketRow(ticketId);
  const items = useQueued('ticketId', ticketId);
  const isOnlyHere = !row && items.some(({ op }) => op === 'create');
  const query = useQuery({ ...queries.ticket(ticketId), enabled: Boolean(ticketId) && !isOnlyHere });
  const details = query.data;
  useCatchUpOnFocus();

  const data = useMemo(() => previewTicket(row, details, items, userId), [row, details, items, userId]);
  return { ...resultWith(data, query), hasDetails: isOnlyHere || Boolean(details?.seq) };
}
