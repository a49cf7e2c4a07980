/** Says what happens when the network, the socket or the person comes and goes. */
export function createLiveLink({ connection, sync, outbox, alerts, pushChannel, profile, online, foreground }) {
  const { socket } = connection;
  let subscriptions = [];
  let [catchUps, isAnotherWanted, isRegistered] = [0, false, false];

  async function refreshProfile() {
    await profile.refresh();
    if (isRegistered) return;
    const pushToken = await pushChannel.register();
    if (profile.get().pushToken !== pushToken) await profile.update({ pushToken });
    isRegistered = true;
  }

  /** The socket delivers at most once, so whatever it may have missed is fetched. A failure waits for the next time. */
  async function catchUp() {
    catchUps += 1;
    await Promise.allSettled([sync.catchUp(), alerts.refresh(), refreshProfile()]);
    catchUps -= 1;
    if (isAnotherWanted) catchUpIfCutOff();
  }

  /** One that is under way may have been answered before the link broke, so another follows it. */
  function catchUpIfCutOff() {
    const isCutOff = online.get() && !socket.connected;
    isAnotherWanted = isCutOff && catchUps > 0;
    if (isCutOff && catchUps === 0) catchUp();
  }

  function followNetwork() {
    if (online.get()) {
      outbox.wake();
      connection.reconnect();
    } else {
      outbox.pause();
      connection.close();
    }
  }

  function followPerson() {
    if (!foreground.get()) return;
    alerts.showHeld();
    if (!online.get()) return;
    followNetwork();
    // A socket that slept with the phone can look connected and be dead.
    catchUp();
  }

  function start() {
    socket
      .on('connect', () => {
        outbox.wake();
        catchUp();
      })
      .once('connect_error', catchUpIfCutOff)
      .on('disconnect', catchUpIfCutOff)
      .on('ticket:updated', ({ ticket }) => sync.ticketUpdated(ticket))
      .on('project:updated', ({ projectId }) => sync.projectUpdated(projectId))
      .on('project:removed', ({ projectId }) => sync.projectRemoved(projectId))
      .on('alerts:seen', alerts.refresh);
    subscriptions = [
      pushChannel.onReceive(alerts.receive),
      online.subscribe(followNetwork),
      foreground.subscribe(followPerson),
    ];
    followNetwork();
  }

  function stop() {
    isAnotherWanted = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.off();
    connection.close();
  }

  // Also when the device says that it is offline: the person may know better.
  function retryNow() {
    outbox.wake();
    connection.reconnect();
  }

  return { start, stop, catchUpIfCutOff, retryNow };
}
