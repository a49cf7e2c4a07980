import { io } from 'socket.io-client';

const RETRY_REFUSED_MS = 30_000;

/** The live link, closed until `reconnect()`. `onRefused` hears when the server, not the network, has ended it. */
export function createSocket({ serverUrl, token, onRefused }) {
  const socket = io(serverUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    // Long-polling needs sticky sessions, so it is only for networks that block WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: 10_000,
  });
  let timer;

  function close() {
    clearTimeout(timer);
    socket.disconnect();
  }

  /** Connects now, without waiting out the backoff. */
  function reconnect() {
    if (socket.connected) return;
    close();
    socket.connect();
  }

  // Socket.IO retries by itself only after a fault of the network.
  function handleEnd(reason) {
    if (socket.active || reason === 'io client disconnect') return;
    timer = setTimeout(reconnect, RETRY_REFUSED_MS);
    onRefused();
  }
  socket.on('connect_error', handleEnd).on('disconnect', handleEnd);

  return { socket, reconnect, close };
}
