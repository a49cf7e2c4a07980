import { queryKeys } from '../cache/queryKeys';
import { isPassing } from '../errors';
import { createAccess } from './access';
import { createFetchAhead } from './fetchAhead';
import { createQueries } from './queries';

const CATCH_UP_AGAIN_MS = 30_000;

/** Keeps one person's cache in step with the server. */
export function createSync({ queryClient, tickets, client, images, userId, clock, onFault }) {
  let [isStopped, timer] = [false, null];
  const access = createAccess({ queryClient, tickets, images, userId, onFault });
  const queries = createQueries({ client, tickets, access });
  const ahead = createFetchAhead({
    queryClient,
    queries,
    tickets,
    images,
    userId,
    onMiss,
    isRunning: () => !isStopped,
  });

  /** On a weak link a request can fail while the socket holds, and then no reconnect would make up for it. */
  function onMiss(error) {
    if (isStopped || timer || !isPassing(error)) return;
    timer = clock.setTimeout(() => {
      timer = null;
      refreshProjects();
    }, CATCH_UP_AGAIN_MS);
  }

  /** Asks now: a request already under way may have been read before the change. */
  async function refetch(options) {
    const fetch = () => isStopped || queryClient.fetchQuery({ ...options, staleTime: 0 }).catch(onMiss);
    if (queryClient.isFetching({ queryKey: options.queryKey, exact: true })) await fetch();
    await fetch();
  }

  async function refreshProject(projectId) {
    if (!tickets.projectOf(projectId)) return;
    const [people, plans] = [queries.people(projectId), queries.plans(projectId)];
    const isOther = ({ queryKey }) => ![people, plans].some((options) => options.queryKey[2] === queryKey[2]);
    queryClient.invalidateQueries({ queryKey: queryKeys.project(projectId), predicate: isOther });
    await Promise.all([
      refetch(people),
      refetch(plans).then(() => ahead.plansChanged(projectId)),
      refetch(queries.tickets(projectId)),
    ]);
    const list = tickets.listOf(projectId);
    if (list?.cursor != null) tickets.countOpen(projectId, list.openCount);
  }

  async function refreshLists(projectIds) {
    await refetch(queries.projects());
    const all = () => queryClient.getQueryData(queryKeys.projects)?.map(({ id }) => id) ?? [];
    await Promise.all((projectIds ?? all()).map(refreshProject));
  }

  async function refreshProjects(projectIds) {
    const lists = refreshLists(projectIds);
    ahead.waitFor(lists);
    await lists;
    ahead.listsChanged();
  }

  return {
    queries,
    refetch,
    sweepImages: access.sweepImages,
    catchUp: () => refreshProjects(),
    projectUpdated: (projectId) => refreshProjects([projectId]),

    projectRemoved(projectId) {
      access.leave(projectId);
      // A list that is on its way may still hold the project.
      refetch(queries.projects());
    },

    ticketUpdated(ticket) {
      tickets.merge(ticket);
      ahead.ticketChanged(ticket.id);
    },

    itemConfirmed(item) {
      tickets.absorb(item);
      ahead.ticketChanged(item.ticketId);
    },

    stop() {
      isStopped = true;
      clock.clearTimeout(timer);
    },
  };
}
