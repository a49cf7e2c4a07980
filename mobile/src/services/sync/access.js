import { thumbnailPath } from '@domain/links';
import { canSeeTicket } from '@domain/roles';
import { queryKeys } from '../cache/queryKeys';
import { EMPTY_LIST, mergeRows, rowsOf } from '../cache/ticketList';

const FOR_EVERY_MEMBER = ['people', 'plans'];

/** Takes off the device what a person may no longer see. */
export function createAccess({ queryClient, tickets, images, userId, onFault }) {
  /** A query on screen is emptied and asked again, so that the screen gives the server's reason. */
  function drop(filters) {
    queryClient.resetQueries(filters);
    queryClient.removeQueries({ ...filters, type: 'inactive' });
  }

  const dropDetails = (projectId, isHidden = () => true) =>
    tickets
      .allDetails()
      .filter((ticket) => ticket.projectId === projectId && isHidden(ticket))
      .forEach(({ id }) => drop({ queryKey: queryKeys.ticket(id) }));

  /** Removes the images that nothing in the cache points to. */
  function sweepImages() {
    const plans = queryClient.getQueriesData({ predicate: ({ queryKey }) => queryKey[2] === 'plans' });
    const urls = [
      ...plans.flatMap(([, list]) => list ?? []).flatMap((plan) => [plan.imageUrl, plan.overlayUrl, plan.thumbnailUrl]),
      ...tickets.allDetails().flatMap(({ photos }) => photos.flatMap((photo) => [photo.url, photo.thumbnailUrl])),
      ...tickets.allRows().flatMap(({ coverPhotoId }) => (coverPhotoId ? thumbnailPath(coverPhotoId) : [])),
    ];
    return images.keepOnly(urls).catch(onFault);
  }

  function leave(projectId) {
    const without = (field) => (list) => list?.filter((entry) => entry[field] !== projectId);
    queryClient.setQueryData(queryKeys.projects, without('id'));
    queryClient.setQueryData(queryKeys.alerts, without('projectId'));
    drop({ queryKey: queryKeys.project(projectId) });
    drop({ queryKey: queryKeys.tickets(projectId) });
    dropDetails(projectId);
    sweepImages();
  }

  function changeRole({ id: projectId, role }) {
    const isVisible = (ticket) => canSeeTicket(ticket, { userId, role });
    drop({
      queryKey: queryKeys.project(projectId),
      predicate: ({ queryKey }) => !FOR_EVERY_MEMBER.includes(queryKey[2]),
    });
    queryClient.setQueryData(
      queryKeys.tickets(projectId),
      (list) => list && mergeRows(EMPTY_LIST, rowsOf(list).filter(isVisible)),
    );
    dropDetails(projectId, ({ id }) => !tickets.rowOf(id));
    sweepImages();
  }

  /** Call with the server's list of projects, before it replaces the cached one. */
  function reconcile(projects) {
    const roles = new Map(projects.map(({ id, role }) => [id, role]));
    const lists = queryClient.getQueriesData({ queryKey: queryKeys.allTickets }).filter(([, list]) => list);
    const known = queryClient.getQueryData(queryKeys.projects) ?? [];
    const knownIds = new Set([...known.map(({ id }) => id), ...lists.map(([[, id]]) => id)]);
    for (const id of knownIds) if (!roles.has(id)) leave(id);
    for (const { id, role } of known)
      if (roles.has(id) && roles.get(id) !== role) changeRole({ id, role: roles.get(id) });
  }

  return { leave, reconcile, dropDetails, sweepImages };
}
