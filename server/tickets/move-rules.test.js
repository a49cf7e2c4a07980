import { beforeEach, expect, test } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { signIn } from '../testing/person.js';
import { useServer } from '../testing/server.js';
import { ticketIn } from '../testing/statuses.js';
import { addProof } from '../testing/uploads.js';

const server = useServer();
let crew;

beforeEach(async () => {
  crew = await createCrew(server);
});

const lacks = (field) => ({ status: 400, body: { fields: { [field]: expect.any(String) } } });

test('a move is refused without its reason, contractor or photo', async () => {
  const { field, contractor } = crew;
  expect(await contractor.tryMove(await ticketIn(crew, 'sent'), 'decline', { note: '  ' })).toMatchObject(
    lacks('note'),
  );
  expect(await field.tryMove(await ticketIn(crew, 'completed'), 'reopen')).toMatchObject(lacks('note'));
  expect(await field.tryMove(await ticketIn(crew, 'declined'), 'reassign')).toMatchObject(lacks('assigneeId'));
  expect(await field.tryMove(await crew.ticket({ send: false, assigneeId: null }), 'send')).toMatchObject(
    lacks('assigneeId'),
  );
  expect(await contractor.tryMove(await ticketIn(crew, 'in_progress'), 'complete')).toMatchObject(lacks('photos'));
});

test('a reopened ticket needs a new photo, and keeps the old one', async () => {
  const ticket = await crew.contractor.move(await ticketIn(crew, 'reopened'), 'start');
  expect(ticket).toMatchObject({ round: 2, completedAt: null });
  expect(await crew.contractor.tryMove(ticket, 'complete')).toMatchObject(lacks('photos'));

  await addProof(crew.contractor, ticket);
  await crew.contractor.move(ticket, 'complete');
  expect((await crew.field.read(ticket)).photos).toMatchObject([{ round: 1 }, { round: 2 }]);
});

test('refusals come in the order 404, 409, 403, 400', async () => {
  const ticket = await crew.ticket();
  const stale = { ...ticket, version: ticket.version - 1 };
  expect((await (await signIn(server)).tryMove(stale, 'accept')).status).toBe(404);
  expect((await crew.contractor.tryMove(stale, 'accept')).status).toBe(409);
  expect((await crew.contractor.tryMove(ticket, 'accept')).status).toBe(403);
  expect((await crew.field.tryMove(ticket, 'accept')).status).toBe(400);
});

test('of two people acting at once, one wins and the other is shown the ticket as it now is', async () => {
  for (let round = 0; round < 10; round += 1) {
    const ticket = await ticketIn(crew, 'completed');
    const replies = await Promise.all([
      crew.field.tryMove(ticket, 'accept'),
      crew.manager.tryMove(ticket, 'reopen', { note: 'No' }),
    ]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    const now = await crew.field.read(ticket);

    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.body).toEqual({ code: 'stale_version', message: 'This ticket changed; review and retry', ticket: now });
    expect(now).toMatchObject({ status: won.body.status, version: ticket.version + 1 });
    expect(now.events).toHaveLength(4);
  }
});

test("a project's count of open tickets leaves out drafts, accepted and cancelled ones", async () => {
  for (const status of ['draft', 'sent', 'in_progress', 'completed', 'accepted', 'reopened', 'declined', 'cancelled']) {
    await ticketIn(crew, status);
  }
  expect(await crew.contractor.list('/projects')).toMatchObject([{ role: 'contractor', openTickets: 5 }]);
});

const edit = (person, ticket, fields) =>
  person.send('PATCH', `/tickets/${ticket.id}`, { version: ticket.version, ...fields });

test('an edit shows in the timeline with what it changed, and one that changes nothing does not', async () => {
  const ticket = await crew.ticket({ dueDate: '2027-03-01' });
  const { body: edited } = await edit(crew.manager, ticket, { title: ticket.title, priority: 'urgent', dueDate: null });
  expect(edited).toMatchObject({ version: 2, status: 'sent', priority: 'urgent', dueDate: null });
  expect((await edit(crew.field, edited, { priority: 'urgent', description: null })).body).toEqual(edited);
  expect((await crew.field.read(ticket)).events).toMatchObject([
    { action: 'send' },
    { action: 'edit', changedFields: ['priority', 'dueDate'] },
  ]);
});

test('an edit needs the present version, an assignor and unfinished work, and cannot move a ticket', async () => {
  const ticket = await crew.ticket();
  const other = await crew.join('contractor');
  expect((await edit(crew.field, { ...ticket, version: 7 }, { title: 'Other' })).status).toBe(409);
  expect((await edit(crew.contractor, ticket, { title: 'Other' })).status).toBe(403);
  expect((await edit(crew.field, await ticketIn(crew, 'completed'), { title: 'Other' })).status).toBe(400);
  expect(await edit(crew.field, ticket, { assigneeId: other.id })).toMatchObject(lacks('assigneeId'));
  expect((await edit(crew.field, ticket, { status: 'accepted', number: 9 })).body).toEqual(ticket);
  expect((await edit(crew.field, await ticketIn(crew, 'draft'), { assigneeId: other.id })).body.assigneeId).toBe(
    other.id,
  );
});
