import { ALERT_KINDS, alertEventName } from '@domain/alerts';

/**
 * How alerts reach this device. A push vendor would be a second implementation.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string>} register  Gives this device's token, for User.pushToken.
 * @property {(handler: (alert) => void) => () => void} onReceive  An alert has arrived. Returns the unsubscribe.
 * @property {(handler: (alert) => void) => () => void} onOpen  The person has tapped one. Returns the unsubscribe.
 */

function createHandlers() {
  const handlers = new Set();
  return {
    call: (alert) => handlers.forEach((handler) => handler(alert)),
    add(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/**
 * The PushChannel that Socket.IO feeds. The app draws these alerts itself, so it reports a tap with `open(alert)`.
 * `deviceId` is a stored value; `onTicket` gets the ticket that comes with each alert, before the alert.
 */
export function createSocketPushChannel({ socket, deviceId, newId, onTicket }) {
  const [received, opened] = [createHandlers(), createHandlers()];

  for (const kind of ALERT_KINDS) {
    socket.on(alertEventName(kind), ({ alert, ticket }) => {
      if (ticket) onTicket(ticket);
      received.call(alert);
    });
  }

  return {
    async register() {
      const id = (await deviceId.read()) ?? newId();
      await deviceId.write(id);
      return `socket:${id}`;
    },
    onReceive: received.add,
    onOpen: opened.add,
    open: opened.call,
  };
}
