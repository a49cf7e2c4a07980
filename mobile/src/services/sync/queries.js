import { canCatchUp } from '@domain/feed';
import { queryKeys } from '../cache/queryKeys';
import { EMPTY_LIST } from '../cache/ticketList';
import { notTheServer } from '../errors';

const TICKETS_A_REQUEST = 500;

/** React Query options for all that is kept in step with the server; hooks and sync share them. */
export function createQueries({ client: { api, fetchAll, fetchPages }, tickets, access }) {
  async function fetchProjects() {
    const projects = await fetchAll('/projects');
    access.reconcile(projects);
    return projects;
  }

  async function fetchTickets(projectId) {
    const role = tickets.projectOf(projectId)?.role ?? null;
    const known = tickets.listOf(projectId) ?? EMPTY_LIST;
    // Under another role other tickets are in view, old ones too.
    const since = known.role === role ? known.cursor : null;
    const pages = await fetchPages(`/projects/${projectId}/tickets`, { params: { since, limit: TICKETS_A_REQUEST } });
    const rows = pages.flatMap((page) => page.items);
    const { cursor } = pages.at(-1);
    // After a backup is restored the server sends the whole list, which replaces ours.
    const wasRestored = known.cursor !== null && !canCatchUp(known.cursor, cursor);
    if (wasRestored) access.dropDetails(projectId);
    return { ...tickets.merged(projectId, rows, wasRestored ? EMPTY_LIST : undefined), cursor, role };
  }

  async function fetchTicket(ticketId) {
    const wasListed = Boolean(tickets.rowOf(ticketId));
    const { data: ticket } = await api.get(`/tickets/${ticketId}`);
    if (!ticket?.events) throw notTheServer();
    // Access to it was lost meanwhile, so this reply must not put it back.
    if (wasListed && !tickets.rowOf(ticketId)) return fetchTicket(ticketId);
    tickets.merge({ ...ticket, events: undefined });
    return ticket;
  }

  return {
    projects: () => ({ queryKey: queryKeys.projects, queryFn: fetchProjects }),
    people: (id) => ({ queryKey: queryKeys.people(id), queryFn: () => fetchAll(`/projects/${id}/people`) }),
    plans: (id) => ({ queryKey: queryKeys.plans(id), queryFn: () => fetchAll(`/projects/${id}/plans`) }),
    tickets: (projectId) => ({
      queryKey: queryKeys.tickets(projectId),
      queryFn: () => fetchTickets(projectId),
      staleTime: ({ state }) => (state.data?.cursor == null ? 0 : Infinity),
    }),
    ticket: (ticketId) => ({
      queryKey: queryKeys.ticket(ticketId),
      queryFn: () => fetchTicket(ticketId),
      staleTime: () => (tickets.isBehind(ticketId) ? 0 : Infinity),
    }),
  };
}
