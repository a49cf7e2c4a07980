import { createStore, update } from 'idb-keyval';
import { checkFormat, FORMAT } from './format';

const store = createStore('outbox', 'queues');

/** Each update reads and writes in one transaction, so two tabs cannot undo each other's. */
export async function openStore(userId) {
  const otherTabs = new BroadcastChannel(`outbox-${userId}`);
  return {
    async update(change) {
      let before, after;
      const apply = ({ format, items } = { format: FORMAT, items: [] }) => {
        checkFormat(format);
        [before, after] = [items, change(items)];
        return { format: FORMAT, items: after };
      };
      await update(userId, apply, store);
      if (after !== before) otherTabs.postMessage(null);
      return after;
    },
    watch(listener) {
      otherTabs.addEventListener('message', listener);
      return () => otherTabs.removeEventListener('message', listener);
    },
  };
}
