import { queryKeys } from '../cache/queryKeys';
import { createSignal } from '../signal';

const LISTED = 200;
const REMEMBERED = 1000;

const newestFirst = (a, b) => (a.at < b.at) - (a.at > b.at);

const withAlerts = (alerts, more) => [...alerts, ...more.filter(({ id }) => !alerts.some((alert) => alert.id === id))];

/**
 * The list of alerts, and which of them this device has yet to show.
 * `memory` is a stored value; `confirm(id)` tells the server of a delivery; `refetch(options)` runs a query afresh.
 */
export async function openAlertInbox({ queryClient, client, memory, confirm, refetch, isInFront, isOnline, onFault }) {
  const stored = await memory.read();
  const shown = new Set(stored?.shown);
  const arrivals = createSignal([]);
  /** When each alert was read here, by id, for as long as the server does not know. */
  const readHere = createSignal(stored?.readHere ?? {});
  let [held, isClosed] = [[], false];

  const listed = () => queryClient.getQueryData(queryKeys.alerts) ?? [];
  const remember = () =>
    memory.write({ shown: [...shown].slice(-REMEMBERED), readHere: readHere.get() }).catch(onFault);
  const isUnread = (alert) => !alert.seenAt && !readHere.get()[alert.id];

  function keepArrivals(isKept) {
    if (!arrivals.get().every(isKept)) arrivals.set(arrivals.get().filter(isKept));
  }

  /** Nobody sees a banner in an app that is out of sight, and the server mails only what is not confirmed. */
  function present(alerts) {
    held = withAlerts(held, alerts);
    if (isClosed || !isInFront()) return;
    const due = held.splice(0);
    const fresh = due.filter((alert) => isUnread(alert) && !shown.has(alert.id));
    if (fresh.length > 0) {
      fresh.forEach(({ id }) => shown.add(id));
      arrivals.set([...arrivals.get(), ...fresh].sort(newestFirst));
      remember();
    }
    due.filter((alert) => !alert.deliveredAt).forEach(({ id }) => confirm(id));
  }

  async function fetchAlerts() {
    const before = new Set(listed().map(({ id }) => id));
    const fetched = (await client.fetchAll('/alerts', { limit: LISTED })).slice(0, LISTED);
    return withAlerts(
      fetched,
      listed().filter(({ id }) => !before.has(id)),
    ).sort(newestFirst);
  }

  const query = { queryKey: queryKeys.alerts, queryFn: fetchAlerts };

  // The server marks a whole ticket, so one with an alert that came after the reading stays as it is.
  async function reportReadings() {
    const unseen = listed().filter((alert) => !alert.seenAt);
    const ticketIds = new Set(unseen.map(({ ticketId }) => ticketId));
    unseen.filter(isUnread).forEach(({ ticketId }) => ticketIds.delete(ticketId));
    for (const ticketId of ticketIds) await client.api.post('/alerts/seen', { ticketId }).catch(() => {});
  }

  async function refresh() {
    await refetch(query);
    const unseenIds = new Set(listed().flatMap((alert) => (alert.seenAt ? [] : alert.id)));
    readHere.set(Object.fromEntries(Object.entries(readHere.get()).filter(([id]) => unseenIds.has(id))));
    keepArrivals(({ id }) => unseenIds.has(id));
    present(listed());
    await reportReadings();
  }

  /** `scope` is { ticketId }, or {} for all. */
  async function markSeen(scope) {
    const isMeant = ({ ticketId }) => (scope.ticketId ?? ticketId) === ticketId;
    const read = listed().filter((alert) => isMeant(alert) && isUnread(alert));
    if (read.length === 0) return;
    const now = new Date().toISOString();
    readHere.set({ ...readHere.get(), ...Object.fromEntries(read.map(({ id }) => [id, now])) });
    keepArrivals((alert) => !isMeant(alert));
    remember();
    // What does not get through is reported by the next refresh.
    if (isOnline()) await client.api.post('/alerts/seen', scope).catch(() => {});
  }

  return {
    query,
    arrivals,
    readHere,
    refresh,
    receive(alert) {
      queryClient.setQueryData(queryKeys.alerts, withAlerts(listed(), [alert]).sort(newestFirst).slice(0, LISTED));
      // Missed alerts arrive in a burst, and React gives up after 50 redraws in one turn.
      held = withAlerts(held, [alert]);
      setTimeout(present, 0, []);
    },
    showHeld: () => present([]),
    dismissArrivals: () => keepArrivals(() => false),
    markTicketSeen: (ticketId) => markSeen({ ticketId }),
    markAllSeen: () => markSeen({}),
    close() {
      isClosed = true;
    },
  };
}
