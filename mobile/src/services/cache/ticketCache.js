import { canSeeTicket } from '@domain/roles';
import { eventOf } from '../outbox/preview';
import { queryKeys } from './queryKeys';
import { EMPTY_LIST, mergeRows, rowAt, rowsOf } from './ticketList';

const withNew = (records, record) =>
  !record || records.some(({ id }) => id === record.id) ? records : [...records, record];

/** Reads and writes tickets in the query cache, wherever they come from: a list, the socket or the outbox. */
export function createTicketCache(queryClient, userId) {
  const places = new Map();
  const place = ({ id, projectId, number }) => places.set(id, { projectId, number });
  const listOf = (projectId) => queryClient.getQueryData(queryKeys.tickets(projectId));
  const detailsOf = (ticketId) => queryClient.getQueryData(queryKeys.ticket(ticketId));
  const projectOf = (projectId) => queryClient.getQueryData(queryKeys.projects)?.find(({ id }) => id === projectId);

  function rowOf(ticketId) {
    const { projectId, number } = places.get(ticketId) ?? {};
    const row = projectId && rowAt(listOf(projectId), number);
    return row?.id === ticketId ? row : undefined;
  }

  /** `list` with those of `tickets` that this person may see. */
  function merged(projectId, tickets, list = listOf(projectId) ?? EMPTY_LIST) {
    const project = projectOf(projectId);
    const visible = project
      ? tickets.filter((ticket) => canSeeTicket(ticket, { userId, role: project.role }))
      : tickets;
    visible.forEach(place);
    return mergeRows(list, visible);
  }

  function countOpen(projectId, openTickets) {
    if ((projectOf(projectId)?.openTickets ?? openTickets) === openTickets) return;
    queryClient.setQueryData(queryKeys.projects, (projects) =>
      projects.map((project) => (project.id === projectId ? { ...project, openTickets } : project)),
    );
  }

  function merge(ticket) {
    const list = merged(ticket.projectId, [ticket]);
    if (list !== listOf(ticket.projectId)) queryClient.setQueryData(queryKeys.tickets(ticket.projectId), list);
    if (list.cursor !== null) countOpen(ticket.projectId, list.openCount);
    if (ticket.events && ticket.seq >= (detailsOf(ticket.id)?.seq ?? 0)) {
      queryClient.setQueryData(queryKeys.ticket(ticket.id), ticket);
    }
  }

  /** Shows a confirmed outbox item at once. The details keep their `seq`, so they are still fetched again. */
  function absorb(item) {
    const { op, reply, ticketId, projectId } = item;
    const blank = { id: ticketId, projectId, seq: 0, version: 0, photos: [], events: [], comments: [] };
    const details = { ...(detailsOf(ticketId) ?? blank) };
    if (op === 'photo') details.photos = withNew(details.photos, reply);
    else if (op === 'comment') details.comments = withNew(details.comments, reply);
    else if (details.version <= item.version) details.events = withNew(details.events, eventOf(item, userId));
    // A fetch that began before the write would take it off the screen again.
    queryClient.cancelQueries({ queryKey: queryKeys.ticket(ticketId), exact: true });
    queryClient.setQueryData(queryKeys.ticket(ticketId), details);
    if (op !== 'photo' && op !== 'comment') merge(reply);
  }

  const dataUnder = (queryKey) => queryClient.getQueriesData({ queryKey }).flatMap(([, data]) => data ?? []);
  const allRows = () => dataUnder(queryKeys.allTickets).flatMap(rowsOf);
  const allDetails = () => dataUnder(queryKeys.allDetails);

  /** Call once the stored cache is back. It may have had room for a ticket's details and not for its page. */
  function index() {
    allRows().forEach(place);
    for (const details of allDetails()) if (details.number && !rowOf(details.id)) merge(details);
  }

  const isBehind = (ticketId) => (detailsOf(ticketId)?.seq ?? -1) < (rowOf(ticketId)?.seq ?? Infinity);

  return {
    listOf,
    rowOf,
    detailsOf,
    projectOf,
    allRows,
    allDetails,
    isBehind,
    merged,
    merge,
    countOpen,
    absorb,
    index,
  };
}
