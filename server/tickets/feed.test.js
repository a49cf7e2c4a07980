import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { useServer } from '../testing/server.js';
import { addProof } from '../testing/uploads.js';

const server = useServer();

const comment = (crew, ticket) => crew.manager.call('POST', `/tickets/${ticket.id}/comments`, { text: 'Any news?' });

/** Reads every page, as a phone does, into `cache`. Gives the cursor for next time. */
async function catchUp(crew, cache, since) {
  let page = {};
  do {
    const query = new URLSearchParams({ limit: 3, ...(since && { since }), ...(page.next && { after: page.next }) });
    page = await crew.contractor.call('GET', `${crew.path}/tickets?${query}`);
    for (const ticket of page.items) cache.set(ticket.id, ticket);
  } while (page.next);
  return page.cursor;
}

test('a cursor gives only what changed since: moves, comments, photos and receipts', async () => {
  const crew = await createCrew(server);
  const tickets = [];
  for (let count = 0; count < 5; count += 1) tickets.push(await crew.ticket({ title: 'Zaun über dem Bach 🚧' }));
  const { cursor, items } = await crew.field.call('GET', `${crew.path}/tickets`);
  expect(items).toEqual(tickets);
  expect(await crew.field.call('GET', `${crew.path}/tickets?since=${cursor}`)).toEqual({
    items: [],
    next: null,
    cursor,
  });

  await crew.contractor.move(tickets[3], 'start');
  await comment(crew, tickets[0]);
  await addProof(crew.contractor, tickets[1]);
  await crew.contractor.call('POST', '/alerts/seen', { ticketId: tickets[4].id });

  expect(await crew.field.list(`${crew.path}/tickets?since=${cursor}`)).toMatchObject([
    { number: 4, version: 2 },
    { number: 1, version: 1, commentCount: 1 },
    { number: 2, version: 1, photoCount: 1 },
    { number: 5, version: 1, receipt: { seenAt: expect.any(String) } },
  ]);
});

test('a cursor from before a restore gives everything again', async () => {
  const crew = await createCrew(server);
  const ticket = await crew.ticket();
  expect(await crew.field.list(`${crew.path}/tickets?since=999999`)).toEqual([ticket]);
});

test('a reader that pages while others write ends with exactly what the server has', async () => {
  const writers = fc.array(fc.array(fc.nat(30), { minLength: 5, maxLength: 15 }), { minLength: 4, maxLength: 6 });
  const property = fc.asyncProperty(writers, async (plans) => {
    const crew = await createCrew(server);
    const tickets = await Promise.all(Array.from({ length: 10 }, () => crew.ticket()));
    const write = async (plan) => {
      for (const pick of plan)
        await (tickets[pick] ? comment(crew, tickets[pick]) : crew.ticket().then((made) => tickets.push(made)));
    };
    let isWriting = true;
    const writing = Promise.all(plans.map(write)).finally(() => (isWriting = false));
    const cache = new Map();
    let cursor;
    while (isWriting) cursor = await catchUp(crew, cache, cursor);
    await writing;
    await catchUp(crew, cache, cursor);

    const stored = await Promise.all(tickets.map((ticket) => crew.contractor.read(ticket)));
    expect(cache.size).toBe(stored.length);
    for (const ticket of stored) expect(ticket).toMatchObject(cache.get(ticket.id));
  });
  await fc.assert(property, { seed: 11, numRuns: 6 });
});

test('a full list gives each ticket once, even as they change between its pages', async () => {
  const crew = await createCrew(server);
  const tickets = await Promise.all(Array.from({ length: 7 }, () => crew.ticket()));
  const first = await crew.field.call('GET', `${crew.path}/tickets?limit=4`);
  await Promise.all(tickets.map((ticket) => comment(crew, ticket)));
  const second = await crew.field.call('GET', `${crew.path}/tickets?limit=4&after=${first.next}`);

  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(await crew.field.list(`${crew.path}/tickets?since=${second.cursor}`)).toHaveLength(7);
});
