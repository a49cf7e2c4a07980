import { STALE_TICKET_MESSAGE } from '@domain/moves';
import { describeError, isPassing } from '../errors';
import { createSignal } from '../signal';
import { createLane } from './lane';
import { isUnsent, LANES } from './order';
import * as queue from './queue';

/**
 * Opens the queue, paused until `wake()`.
 *
 * store      { update(change) → items, watch(listener) → stop }; `change` is applied atomically
 * transport  (item, { onProgress }) → the server's reply
 * files      { remove(file) }
 * cache      { prepare(item), then absorb(item): shows its reply; saved(): resolves once that is on disk; merge(ticket) }
 * clock      { setTimeout, clearTimeout }
 * onFault    hears of failures of the device's own storage
 */
export async function openOutbox({ store, transport, files, cache, clock, onFault }) {
  const unsent = createSignal([]);
  // Apart from `unsent`, so that an upload's progress redraws no list or map.
  const sending = createSignal({});
  const absorbed = new Set();
  const lanes = LANES.map((name) => createLane(name, { getItems: unsent.get, attempt, clock }));
  let turn = Promise.resolve();
  let isClosed = false;

  /** Nothing is shown or sent before it is on disk, and an item leaves the screen only when its reply is there. */
  function change(edit) {
    const done = turn.then(async () => {
      const items = await store.update(edit);
      const confirmed = items.filter((item) => item.reply && !absorbed.has(item.id));
      for (const item of confirmed) if (!isClosed) await cache.prepare(item);
      if (isClosed) return;
      for (const item of confirmed) {
        cache.absorb(item);
        absorbed.add(item.id);
      }
      unsent.set(items.filter(isUnsent));
      if (confirmed.length > 0) retire(confirmed).catch(onFault);
      lanes.forEach((lane) => lane.run());
    });
    turn = done.catch(() => {});
    return done;
  }

  async function removeFiles(items) {
    const inUse = new Set(unsent.get().map((item) => item.payload.file));
    for (const { payload } of items) if (payload.file && !inUse.has(payload.file)) await files.remove(payload.file);
  }

  async function retire(items) {
    await cache.saved();
    if (isClosed) return;
    await removeFiles(items);
    const ids = items.map((item) => item.id);
    await change((stored) => queue.forget(stored, ids));
    ids.forEach((id) => absorbed.delete(id));
  }

  async function recordFailure({ id }, error) {
    const { message, status } = describeError(error);
    if (status === 401) {
      pause();
    } else if (isPassing(error)) {
      await change((items) => queue.postpone(items, id, message));
    } else {
      const current = status === 409 ? error.response.data.ticket : null;
      if (current) cache.merge(current);
      await change((items) => queue.refuse(items, id, current ? STALE_TICKET_MESSAGE : message, current));
      return true;
    }
    return false;
  }

  async function attempt(item) {
    const onProgress = (share) => item.id in sending.get() && sending.set({ ...sending.get(), [item.id]: share });
    sending.set({ ...sending.get(), [item.id]: 0 });
    try {
      return await transport(item, { onProgress }).then(
        (reply) => change((items) => queue.confirm(items, item.id, reply)).then(() => true),
        (error) => recordFailure(item, error),
      );
    } catch (fault) {
      onFault(fault);
      return false;
    } finally {
      sending.set(Object.fromEntries(Object.entries(sending.get()).filter(([id]) => id !== item.id)));
    }
  }

  const pause = () => lanes.forEach((lane) => lane.pause());
  const reload = () => change((items) => items);

  await reload();
  const stopWatching = store.watch(() => reload().catch(onFault));

  return {
    unsent,
    sending,
    pause,
    /** Sends now, whatever the backoff. */
    wake: () => isClosed || lanes.forEach((lane) => lane.wake()),
    /** Stores the items of one action together or not at all. */
    add: (newItems) => change((items) => queue.add(items, newItems)),
    retry: (id, mended) => change((items) => queue.retry(items, id, mended)),
    async discard(id) {
      let gone = [];
      await change((items) => {
        const left = queue.discard(items, id);
        gone = items.filter((item) => !left.some((other) => other.id === item.id));
        return left;
      });
      await removeFiles(gone);
    },
    close() {
      isClosed = true;
      pause();
      stopWatching();
    },
  };
}
