import { beforeAll, describe, expect, test } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { expectSoon } from '../testing/person.js';
import { useServer } from '../testing/server.js';
import { ticketIn } from '../testing/statuses.js';
import { addProof } from '../testing/uploads.js';

// Written out from the product's rules, and not from domain/moves.js.
// status → action → [next status, who is alerted, the alert's kind]. Whatever is missing is not allowed.
const ALLOWED = {
  draft: { send: ['sent', 'assignee', 'sent'], cancel: ['cancelled'] },
  sent: {
    start: ['in_progress'],
    decline: ['declined', 'creator', 'declined'],
    cancel: ['cancelled', 'assignee', 'cancelled'],
  },
  in_progress: {
    complete: ['completed', 'creator', 'completed'],
    decline: ['declined', 'creator', 'declined'],
    cancel: ['cancelled', 'assignee', 'cancelled'],
  },
  completed: {
    accept: ['accepted'],
    reopen: ['reopened', 'assignee', 'reopened'],
    cancel: ['cancelled', 'assignee', 'cancelled'],
  },
  accepted: {},
  reopened: { start: ['in_progress'], cancel: ['cancelled', 'assignee', 'cancelled'] },
  declined: { reassign: ['sent', 'otherContractor', 'reassigned'], cancel: ['cancelled', 'assignee', 'cancelled'] },
  cancelled: {},
};

const ASSIGNORS = ['creator', 'manager'];

const ACTORS = {
  send: ASSIGNORS,
  start: ['assignee'],
  decline: ['assignee'],
  complete: ['assignee'],
  accept: ASSIGNORS,
  reopen: ASSIGNORS,
  reassign: ASSIGNORS,
  cancel: ASSIGNORS,
};

const server = useServer();
let crew;
let people;

beforeAll(async () => {
  crew = await createCrew(server);
  people = {
    creator: crew.field,
    manager: crew.manager,
    assignee: crew.contractor,
    otherField: await crew.join('field'),
    otherContractor: await crew.join('contractor'),
    outsider: (await createCrew(server)).manager,
  };
});

function expectedRefusal(status, action, who) {
  if (who === 'outsider' || (status === 'draft' && !ASSIGNORS.includes(who))) return 404;
  if (!ACTORS[action].includes(who)) return 403;
  return ALLOWED[status][action] ? undefined : 400;
}

async function alertsAbout(ticket) {
  const found = [];
  for (const [who, person] of Object.entries(people)) {
    const { items } = await person.call('GET', '/alerts?limit=10');
    found.push(...items.filter(({ ticketId }) => ticketId === ticket.id).map(({ id, kind }) => ({ id, who, kind })));
  }
  return found;
}

async function expectMove(status, action, who, input) {
  const [next, recipient, kind] = ALLOWED[status][action];
  const ticket = await ticketIn(crew, status);
  if (action === 'complete') await addProof(crew.contractor, ticket);
  const earlier = (await alertsAbout(ticket)).map(({ id }) => id);
  const socket = recipient && (await people[recipient].connect());

  expect(await people[who].move(ticket, action, input)).toMatchObject({ status: next, version: ticket.version + 1 });

  const { events } = await crew.manager.read(ticket);
  expect(events.at(-1)).toMatchObject({
    action,
    actorId: people[who].id,
    fromStatus: status,
    toStatus: next,
    note: 'Why',
  });
  const raised = (await alertsAbout(ticket)).filter(({ id }) => !earlier.includes(id));
  expect(raised).toMatchObject(recipient ? [{ who: recipient, kind }] : []);
  if (socket)
    await expectSoon(() => socket.heard(`ticket:${kind}`).map(({ alert }) => alert.id)).toContain(raised[0].id);
}

describe.each(Object.keys(ALLOWED))('a ticket that is %s', (status) => {
  test.each(Object.keys(ACTORS))('%s, by each person', async (action) => {
    const input = { note: 'Why', ...(action === 'reassign' && { assigneeId: people.otherContractor.id }) };
    const ticket = await ticketIn(crew, status);
    const before = await crew.manager.read(ticket);

    for (const [who, person] of Object.entries(people)) {
      const refusal = expectedRefusal(status, action, who);
      if (refusal) expect([who, (await person.tryMove(ticket, action, input)).status]).toEqual([who, refusal]);
      else await expectMove(status, action, who, input);
    }
    expect(await crew.manager.read(ticket)).toEqual(before);
  });
});
