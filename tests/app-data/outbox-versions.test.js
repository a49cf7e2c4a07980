import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { previewList } from '@/services/outbox/preview';
import { noSignal, openTestOutbox, refusal, settle, TICKET } from './testing/lone-outbox.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const OWN_STEPS = ['edit', 'edit', 'deliver', 'deliver', 'loseReply', 'loseRequest', 'hear', 'restart'];

/**
 * One ticket, edited by this device and by someone else. A ticket's `foreign` counts the other person's edits, so an
 * edit may be applied only if its author had been shown that many.
 */
async function play(steps) {
  let server = { ...TICKET, foreign: 0, seq: 1 };
  let [row, box, conflicts] = [server, await openTestOutbox(), 0];
  const [replies, shownFor, applied] = [new Map(), new Map(), []];
  const change = (fields) => (server = { ...server, ...fields, version: server.version + 1, seq: server.seq + 1 });
  const hear = (ticket) => (row = ticket.seq > row.seq ? ticket : row);
  const refused = () => box.items().find(({ state }) => state === 'refused');

  function serve({ id, version, payload }) {
    if (replies.has(id)) return replies.get(id);
    if (version !== server.version) return null;
    applied.push({ title: payload.title, unseen: server.foreign - shownFor.get(payload.title) });
    replies.set(id, change(payload));
    return server;
  }

  async function request(outcome) {
    box.outbox.wake();
    if (box.requests.length > 0) await outcome(box.requests[0].item);
  }

  const STEPS = {
    edit() {
      const [title, [shown]] = [`Edit ${shownFor.size}`, previewList([row], box.outbox.unsent.get(), 'me')];
      shownFor.set(title, shown.foreign);
      return box.edit(shown, { title });
    },
    deliver: () =>
      request((item) => {
        const reply = serve(item);
        hear(reply ?? server);
        conflicts += reply ? 0 : 1;
        return reply ? box.answer('edit', reply) : box.fail('edit', refusal(409, { ticket: server }));
      }),
    loseReply: () => request((item) => (serve(item), box.fail('edit', noSignal()))),
    loseRequest: () => request(() => box.fail('edit', noSignal())),
    hear: () => hear(server),
    async restart() {
      box.outbox.close();
      box = await openTestOutbox({ disk: box.disk });
    },
    someoneElseEdits: () => change({ foreign: server.foreign + 1 }),
    retry() {
      if (!refused()) return undefined;
      // The review covers all that is queued for the ticket.
      const { foreign } = refused().conflict.after;
      box.items().forEach(({ payload: { title } }) => shownFor.set(title, Math.max(foreign, shownFor.get(title))));
      return box.outbox.retry(refused().id);
    },
    discard: () => refused() && box.outbox.discard(refused().id),
  };

  for (const step of steps) await Promise.resolve(STEPS[step]()).then(settle);
  for (let left = 2 * steps.length; left > 0 && box.items().length > 0; left -= 1) {
    await STEPS.retry();
    await STEPS.deliver();
  }
  return { applied, conflicts, made: [...shownFor.keys()], left: box.items() };
}

const runs = (steps) => fc.array(fc.constantFrom(...steps), { maxLength: 40, size: 'max' });

test("one's own changes never conflict, and are each applied once, in order", () =>
  fc.assert(
    fc.asyncProperty(runs(OWN_STEPS), async (steps) => {
      const { applied, conflicts, made } = await play(steps);
      expect([conflicts, applied.map(({ title }) => title)]).toEqual([0, made]);
    }),
    { seed: 1, numRuns: 150 },
  ));

test("someone else's change is never overridden unseen, and the queue always empties", () =>
  fc.assert(
    fc.asyncProperty(runs([...OWN_STEPS, 'someoneElseEdits', 'retry', 'discard']), async (steps) => {
      const { applied, left } = await play(steps);
      expect([applied.filter(({ unseen }) => unseen > 0), left]).toEqual([[], []]);
      expect(new Set(applied.map(({ title }) => title)).size).toBe(applied.length);
    }),
    { seed: 1, numRuns: 400 },
  ));
