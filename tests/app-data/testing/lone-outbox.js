// The outbox alone: the test answers each request by hand, and time is Vitest's.
import { vi } from 'vitest';
import { describeItems } from '@/services/outbox/describeItems';
import { openOutbox } from '@/services/outbox/outbox';
import { createWrites } from '@/services/outbox/writes';

export const TICKET = {
  id: 'ticket',
  projectId: 'project',
  number: 7,
  title: 'Ponding',
  status: 'sent',
  version: 3,
  round: 1,
};

export const photo = (id) => ({ id, file: `${id}.jpg` });

const httpError = (response) => Object.assign(new Error('Request failed'), { isAxiosError: true, response });

export const noSignal = () => httpError(undefined);

export const webPage = (status) => httpError({ status, data: '<html>Guest Wi-Fi</html>' });

export const refusal = (status, more) => httpError({ status, data: { code: 'refused', message: 'Not so.', ...more } });

export const settle = () => vi.advanceTimersByTimeAsync(0);

/** `disk` is what outlives a kill: pass an earlier outbox's to restart it. */
export async function openTestOutbox({ disk = { items: [], isFull: false }, saved = async () => {} } = {}) {
  const [requests, absorbed, merged, removedFiles, faults] = [[], [], [], [], []];
  const outbox = await openOutbox({
    store: {
      async update(change) {
        if (disk.isFull) throw new Error('The disk is full.');
        return (disk.items = JSON.parse(JSON.stringify(change(disk.items))));
      },
      watch: () => () => {},
    },
    transport: (item, { onProgress }) =>
      new Promise((resolve, reject) => requests.push({ item, resolve, reject, onProgress })),
    files: { remove: async (file) => removedFiles.push(file) },
    cache: { prepare() {}, absorb: (item) => absorbed.push(item), merge: (ticket) => merged.push(ticket), saved },
    clock: globalThis,
    onFault: (error) => faults.push(error),
  });
  outbox.wake();

  const nameOf = ({ op, payload }) => payload.action ?? (op === 'photo' ? payload.id : op);
  const items = () => describeItems(outbox.unsent.get(), outbox.sending.get());
  const take = (name) => requests.splice(requests.findIndex(({ item }) => nameOf(item) === name) >>> 0, 1)[0];

  return {
    ...{ outbox, disk, requests, absorbed, merged, removedFiles, faults, items },
    ...createWrites({ outbox, newId: () => crypto.randomUUID(), now: () => '2020-01-01T00:00:00.000Z' }),
    underWay: () => requests.map(({ item }) => nameOf(item)).sort(),
    states: () => Object.fromEntries(items().map((item) => [nameOf(item), item.state])),
    idOf: (name) => items().find((item) => nameOf(item) === name).id,
    /** Gives the version that the request carried. */
    async answer(name, reply) {
      const { item, resolve } = take(name);
      resolve({ id: item.ticketId, version: item.version + 1, ...reply });
      await settle();
      return item.version;
    },
    async fail(name, error) {
      const { item, reject } = take(name);
      reject(error);
      await settle();
      return item.version;
    },
  };
}
