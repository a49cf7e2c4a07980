// A phone without its screens: the app's real data layer, with memory and SQLite in place of the native parts.
// A test that uses it mocks 'expo-sqlite' with mobile/testing/expo-sqlite.js.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createClient } from '@/services/http/client';
import { describeItems } from '@/services/outbox/describeItems';
import { previewList, previewTicket } from '@/services/outbox/preview';
import { openStore } from '@/services/outbox/store';
import { openPersonalData } from '@/services/personalData';
import { createSignal } from '@/services/signal';
import { databases } from '../../../mobile/testing/expo-sqlite.js';
import { memoryStorage, memoryValue } from './memory.js';

const NEVER = new Promise(() => {});

// The backoff, a thousand times faster.
const clock = { setTimeout: (run, ms) => setTimeout(run, ms / 1000), clearTimeout };

/** `serverUrl` takes the socket, and `apiUrl` the requests, so that a faulty link can be put in between. */
export async function openDevice(person, { serverUrl, apiUrl = serverUrl }) {
  const folder = mkdtempSync(join(tmpdir(), 'jobsite-device-'));
  const [alertMemory, deviceId] = [memoryValue(), memoryValue()];
  const device = {
    ...{ kept: new Map(), images: new Map(), storage: memoryStorage(), requests: [], faults: [], banners: [] },
    ...{ online: createSignal(true), foreground: createSignal(true) },
  };

  async function launch() {
    let isAlive = true;
    // A killed app finishes nothing that it had begun.
    const mortal = (part) =>
      Object.fromEntries(
        Object.entries(part).map(([name, call]) => [name, (...args) => (isAlive ? call(...args) : NEVER)]),
      );

    const client = createClient({ onExpired: () => (device.isExpired = true) });
    client.pointAt(apiUrl, person.token);
    client.api.interceptors.request.use((request) => (isAlive && device.requests.push(request) ? request : NEVER));
    const upload = (path, fields, { uri, name, type }, options) =>
      client.postFile(path, fields, new File([device.kept.get(uri)], name, { type }), options);

    let user = {};
    databases.pathOf = (name) => join(folder, name);
    const opening = openStore(person.id);
    const db = databases.opened.get(`outbox-${person.id}.db`);
    const data = await openPersonalData({
      ...{ userId: person.id, token: person.token, serverUrl, clock, newId: randomUUID },
      ...{ online: device.online, foreground: device.foreground, client: { ...client, upload } },
      ...{ storage: mortal(device.storage), alertMemory: mortal(alertMemory), deviceId },
      store: await opening,
      onFault: (error) => isAlive && device.faults.push(error),
      profile: {
        get: () => user,
        refresh: async () => (user = (await client.api.get('/me')).data),
        update: (fields) => client.api.patch('/me', fields),
      },
      files: mortal({
        uriOf: async (file) => (device.kept.has(file) ? file : null),
        remove: async (file) => device.kept.delete(file),
      }),
      images: mortal({
        uriOf: async (url) => device.images.has(url) || device.images.set(url, (await client.download(url)).bytes),
        adopt: async (url, file) => device.images.set(url, device.kept.get(file)),
        keepOnly: async (urls) =>
          [...device.images.keys()].forEach((url) => urls.includes(url) || device.images.delete(url)),
        close() {},
      }),
    });

    data.alerts.arrivals.subscribe(() => {
      device.banners.push(...data.alerts.arrivals.get());
      data.alerts.dismissArrivals();
    });
    device.kill = () => {
      isAlive = false;
      data.close();
      db.close();
    };
    Object.assign(device, { data, ...data.writes });
    data.start();
  }

  await launch();
  onTestFinished(() => {
    device.kill();
    rmSync(folder, { recursive: true });
    expect(device.faults).toEqual([]);
  });

  const unsent = () => device.data.outbox.unsent.get();
  return Object.assign(device, {
    restart() {
      device.kill();
      return launch();
    },
    keepPhoto(bytes) {
      const id = randomUUID();
      device.kept.set(`${id}.jpg`, bytes);
      return { id, file: `${id}.jpg`, takenAt: '2020-01-01T00:00:00.000Z', lat: null, lng: null };
    },
    // What the screens would show.
    queue: () => describeItems(unsent(), device.data.outbox.sending.get()),
    list: () => previewList(device.data.tickets.allRows(), unsent(), person.id),
    ticket(id) {
      const { rowOf, detailsOf } = device.data.tickets;
      const items = unsent().filter(({ ticketId }) => ticketId === id);
      return previewTicket(rowOf(id), detailsOf(id), items, person.id);
    },
    cached: (queryKey) => device.data.queryClient.getQueryData(queryKey),
  });
}
