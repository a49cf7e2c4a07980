import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { isOwnWork } from '../sync/ownWork';
import { createRowStorage } from './rowStorage';

const SAVE_EVERY_MS = 250;
const KEPT_DETAILS = 500;

// The number changes with the shape of the cached data.
const rowsOf = (storage, userId) => createRowStorage(storage, `cache:${userId}:1:`);

export const removeStoredCache = (storage, userId) => createRowStorage(storage, `cache:${userId}:`).clear();

/** What must open offline comes first, then the ticket lists, then whatever else was looked at, latest first. */
function mostWantedFirst(queries, userId) {
  function rank({ queryKey: [name, , part], state }) {
    if (['projects', 'alerts'].includes(name) || ['people', 'plans'].includes(part)) return 0;
    if (name === 'ticket' && isOwnWork(state.data, userId)) return 1;
    return name === 'tickets' ? 2 : 3;
  }
  let details = 0;
  return [...queries]
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [name] }) => name !== 'ticket' || (details += 1) <= KEPT_DETAILS);
}

/** Fills `queryClient` from one person's stored cache, and keeps that up to date until `close()`. */
export async function openStoredCache({ queryClient, storage, userId, onFault }) {
  const rows = rowsOf(storage, userId);
  const waiting = [];
  let isClosed = false;

  async function save({ queries, waiters }) {
    // All of it can be fetched again, so a full disk must not hold up the outbox.
    if (!isClosed) await rows.write(mostWantedFirst(queries, userId)).catch(onFault);
    waiters.forEach((resolve) => resolve());
  }

  const persister = createAsyncStoragePersister({
    throttleTime: SAVE_EVERY_MS,
    storage: { getItem: rows.read, setItem: (key, snapshot) => save(snapshot), removeItem: rows.clear },
    serialize: ({ clientState: { queries } }) => ({ queries, waiters: waiting.splice(0) }),
    deserialize: (queries) => ({ timestamp: Date.now(), buster: '', clientState: { queries } }),
  });
  const dehydrateOptions = {
    // Also after a failed refetch, which the default would drop.
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && state.status !== 'pending',
    shouldDehydrateMutation: () => false,
  };
  const options = { queryClient, persister, dehydrateOptions };

  await persistQueryClientRestore(options).catch(onFault);
  const stopSaving = persistQueryClientSubscribe(options);

  return {
    /** Resolves once the cache as it is now has been written. */
    saved: () =>
      new Promise((resolve) => {
        waiting.push(resolve);
        persistQueryClientSave(options);
      }),
    close() {
      isClosed = true;
      stopSaving();
    },
  };
}
