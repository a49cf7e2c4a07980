// FAULT_WRITES=10000 makes this the long run; FAULT_SEED picks other deeds and faults.
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MOVES } from '../../domain/moves.js';
import { createSite } from '../../e2e/support/site.js';
import { eventually } from '../../server/testing/person.js';
import { FAULTS, openBadLink } from './testing/bad-link.js';
import { createCrewAtWork } from './testing/crew-at-work.js';
import { openDevice } from './testing/device.js';
import { useServerProcess } from './testing/real-server.js';

vi.mock('expo-sqlite', () => import('../../mobile/testing/expo-sqlite.js'));

const WRITES = Number(process.env.FAULT_WRITES ?? 250);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const WRITES_PER_SERVER_KILL = 100;
const LONGEST_QUEUE = 25;

const server = useServerProcess();

/** Gives `roll(n)`, a whole number below n. */
function dice(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (sides) => numbers.next().value % sides;
}

const idsOf = (records) => records.map(({ id }) => id).sort();

async function expectStoredAsAccepted(site, id, entry) {
  const ticket = await site.manager.call('GET', `/tickets/${id}`);
  expect(ticket.events.map(({ action }) => action)).toEqual(entry.actions);
  expect(ticket.comments.map(({ text }) => text).sort()).toEqual([...entry.comments].sort());
  expect(idsOf(ticket.photos)).toEqual(idsOf(entry.photos));
  for (const photo of entry.photos) {
    const reply = await fetch(`${server.url}/photos/${photo.id}`, {
      headers: { authorization: `Bearer ${site.manager.token}` },
    });
    expect(Buffer.from(await reply.arrayBuffer()).equals(photo.bytes)).toBe(true);
  }
}

async function expectAlertedOnce(person, device, ledger, role) {
  const due = [...ledger].flatMap(([id, { actions }]) =>
    actions.flatMap((action) => (MOVES[action]?.alert?.to === role ? `${id} ${MOVES[action].alert.kind}` : [])),
  );
  const told = (alerts) => alerts.map(({ ticketId, kind }) => `${ticketId} ${kind}`).sort();
  expect(told(await person.list('/alerts'))).toEqual(due.sort());
  await eventually(() => expect(told(device.banners)).toEqual(due));
  return due.length;
}

test(
  `${WRITES} writes through a bad link, app kills and server kills are each stored once`,
  { timeout: 240_000 + WRITES * 200 },
  async () => {
    const [roll, linkRoll] = [dice(SEED), dice(SEED + 1)];
    const site = await createSite(server.url, { plan: false });
    const link = await openBadLink(server.url, () => FAULTS[linkRoll(FAULTS.length * 4)]);
    onTestFinished(link.close);
    const field = await openDevice(site.field, { serverUrl: server.url, apiUrl: link.url });
    const contractor = await openDevice(site.contractor, { serverUrl: server.url, apiUrl: link.url });
    const devices = [field, contractor];
    const crew = createCrewAtWork({ site, field, contractor, roll });
    const kills = { app: 0, server: 0 };
    let serverIsBack;

    const waiting = () => devices.flatMap((device) => device.queue());
    async function drainTo(length) {
      const isShort = () => waiting().length <= length;
      await eventually(
        () => expect(isShort() || waiting().some(({ state }) => state === 'refused')).toBe(true),
        90_000,
      );
      expect(waiting().filter(({ state }) => state === 'refused')).toEqual([]);
    }

    while (crew.writes < WRITES) {
      await crew.act();
      await pause(roll(8));
      const device = devices[roll(2)];
      if (roll(15) === 0) {
        await device.restart();
        kills.app += 1;
      } else if (roll(40) === 0) {
        device.online.set(false);
        setTimeout(() => device.online.set(true), roll(300));
      }
      if (crew.writes > (kills.server + 0.5) * WRITES_PER_SERVER_KILL) {
        await serverIsBack;
        serverIsBack = server.restart();
        kills.server += 1;
      }
      // At no moment is a ticket missing from its sender's screen, or there twice.
      const listed = field.list().map(({ id }) => id);
      expect([listed.length, listed.every((id) => crew.ledger.has(id))]).toEqual([crew.ledger.size, true]);
      await drainTo(LONGEST_QUEUE);
    }
    await serverIsBack;
    await drainTo(0);

    const tickets = await site.manager.list(`${site.path}/tickets`);
    expect(idsOf(tickets)).toEqual([...crew.ledger.keys()].sort());
    expect(tickets.map(({ number }) => number)).toEqual(tickets.map((_, index) => index + 1));
    for (const [id, entry] of crew.ledger) await expectStoredAsAccepted(site, id, entry);
    const alerts =
      (await expectAlertedOnce(site.contractor, contractor, crew.ledger, 'assignee')) +
      (await expectAlertedOnce(site.field, field, crew.ledger, 'creator'));
    await eventually(() => expect(devices.map(({ kept }) => kept.size)).toEqual([0, 0]));

    expect(Object.keys(link.counts).sort()).toEqual([...FAULTS].sort());
    expect(Math.min(kills.app, kills.server, crew.photos)).toBeGreaterThan(0);
    if (process.env.FAULT_WRITES)
      console.log({
        writes: crew.writes,
        tickets: tickets.length,
        photos: crew.photos,
        alerts,
        kills,
        ...link.counts,
      });
  },
);
