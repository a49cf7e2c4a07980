import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system hands out, so that no listener on port 0 and no connection can land on one.
const FIRST = 20_000;
const COUNT = 5000;

/** Gives the listener, or null when the port is taken. */
function listenOn(port) {
  const listener = createServer().listen(port, '127.0.0.1').unref();
  return once(listener, 'listening').then(
    () => listener,
    () => null,
  );
}

/** A port with no listener, which no other test gets while this process lives: a second port is held as its lock. */
export async function reservePort() {
  for (let port = FIRST; port < FIRST + COUNT; port += 1) {
    const listener = (await listenOn(port + COUNT)) && (await listenOn(port));
    if (listener) return once(listener.close(), 'close').then(() => port);
  }
  throw new Error(`No port is free from ${FIRST} to ${FIRST + COUNT}.`);
}
