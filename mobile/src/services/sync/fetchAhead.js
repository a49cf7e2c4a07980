import { queryKeys } from '../cache/queryKeys';
import { isOwnWork, needsWholePhotos, ownWorkOf } from './ownWork';

/** Keeps open tickets current, and brings a person's own work and the plans to the device before they lose signal. */
export function createFetchAhead({ queryClient, queries, tickets, images, userId, isRunning, onMiss }) {
  // One job at a time, so that a weak link is left to whatever the person is doing.
  const jobs = new Map();
  let isBusy = false;

  async function work() {
    if (isBusy) return;
    isBusy = true;
    for (const [name, job] of jobs) {
      jobs.delete(name);
      if (isRunning()) await job().catch(onMiss);
    }
    isBusy = false;
  }

  function later(name, job) {
    jobs.set(name, job);
    work();
  }

  const fetchImage = (url) => later(url, () => images.uriOf(url));

  async function fetchDetails(ticketId) {
    const fetchIfBehind = () => queryClient.fetchQuery(queries.ticket(ticketId));
    await fetchIfBehind();
    // The first call may have joined a request that began before the change.
    return fetchIfBehind();
  }

  async function fetchWithPhotos(ticketId) {
    const ticket = await fetchDetails(ticketId);
    for (const photo of ticket.photos) {
      fetchImage(photo.thumbnailUrl);
      if (needsWholePhotos(ticket, userId)) fetchImage(photo.url);
    }
  }

  const fetchOwn = ({ id }) => later(id, () => fetchWithPhotos(id));

  const refresh = (ticketId) => fetchDetails(ticketId).catch(onMiss);

  const isOnScreen = (ticketId) => {
    const { queryHash } = queryClient.defaultQueryOptions({ queryKey: queryKeys.ticket(ticketId) });
    return queryClient.getQueryCache().get(queryHash)?.isActive();
  };

  return {
    /** Holds later jobs back until `lists` are in: a ticket is of little use without its project's names and plans. */
    waitFor: (lists) => later(lists, () => lists),

    ticketChanged(ticketId) {
      const row = tickets.rowOf(ticketId);
      if (!row || !isRunning()) return;
      if (isOnScreen(ticketId)) refresh(ticketId);
      if (isOwnWork(row, userId)) fetchOwn(row);
    },

    plansChanged(projectId) {
      const plans = queryClient.getQueryData(queryKeys.plans(projectId)) ?? [];
      const activeId = tickets.projectOf(projectId)?.activePlanId;
      // A ticket may be pinned on a sheet that is not the active one.
      [...plans.filter(({ id }) => id === activeId), ...plans].forEach((plan) => fetchImage(plan.overlayUrl));
    },

    listsChanged() {
      const onScreen = queryClient.getQueryCache().findAll({ queryKey: queryKeys.allDetails, type: 'active' });
      onScreen.forEach(({ queryKey: [, ticketId] }) => refresh(ticketId));
      ownWorkOf(tickets.allRows(), userId).forEach(fetchOwn);
    },
  };
}
