import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { PIN } from '../../server/testing/crew.js';
import { eventually } from '../../server/testing/person.js';
import { PHOTO, photoRequest } from '../../server/testing/uploads.js';

/**
 * Phones that each send ticket after ticket with a photo, through one of `servers`. As the outbox does, a phone repeats
 * an unanswered write with the same key; it turns to the next server to do so.
 */
export function workSteadily(crew, servers, phones = 4) {
  const acknowledged = [];
  let stopping = false;

  async function work(serverIndex) {
    const write = (...request) => {
      const headers = { 'idempotency-key': randomUUID() };
      return eventually(() =>
        crew.field
          .on(servers[serverIndex % servers.length])
          .call(...request, headers)
          .catch((error) => {
            serverIndex++;
            throw error;
          }),
      );
    };
    while (!stopping) {
      const ticket = await write('POST', `${crew.path}/tickets`, {
        ...PIN,
        assigneeId: crew.contractor.id,
        send: true,
      });
      acknowledged.push({ ticket, photo: await write(...photoRequest(ticket)) });
    }
  }

  const working = Promise.all(Array.from({ length: phones }, (_, index) => work(index)));
  return {
    /** Resolves once this many more have been acknowledged. */
    more(count) {
      const goal = acknowledged.length + count;
      return eventually(() => expect(acknowledged.length).toBeGreaterThanOrEqual(goal));
    },
    async stop() {
      stopping = true;
      await working;
      return acknowledged;
    },
  };
}

/** Each acknowledged ticket is there once, with its one photo whole and its one alert, and no number is skipped. */
export async function expectNothingLost(crew, server, acknowledged) {
  const contractor = crew.contractor.on(server);
  const numbers = (await contractor.list(`${crew.path}/tickets`)).map(({ number }) => number);
  expect(numbers.sort((a, b) => a - b)).toEqual(acknowledged.map((_, index) => index + 1));
  expect(await contractor.list('/alerts')).toHaveLength(acknowledged.length);
  for (const { ticket, photo } of acknowledged) {
    expect(await contractor.read(ticket)).toMatchObject({ number: ticket.number, photos: [photo] });
    expect(await contractor.call('GET', photo.url)).toEqual(PHOTO);
  }
}
