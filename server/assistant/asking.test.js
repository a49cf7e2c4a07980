import { beforeEach, expect, it } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { useServer } from '../testing/server.js';
import { PROJECTS_KEPT } from './limits.js';

const server = useServer();
const DELIVERY = { subject: 'Transformer', sender: 'Brightwire', body: 'The transformer delivery slipped to June 9.' };

let crew, path;
beforeEach(async () => {
  crew = await createCrew(server);
  path = `${crew.path}/assistant`;
});

const ask = (question, headers) => crew.manager.call('POST', path, { question }, headers);
const addEmail = (fields) => crew.manager.call('POST', `${crew.path}/emails`, fields);

it('knows of each ticket, comment, name and email from the moment it is saved', async () => {
  expect(await ask('How is the culvert?')).toMatchObject({
    sourceTicketIds: [],
    sourceEmailIds: [],
    answeredBy: 'built-in',
  });
  const ticket = await crew.ticket({ title: 'Clear the culvert' });
  expect(await ask('How is the culvert?')).toMatchObject({ sourceTicketIds: [ticket.id] });

  await crew.contractor.call('POST', `/tickets/${ticket.id}/comments`, { text: 'The excavator broke down.' });
  await crew.contractor.call('PATCH', '/me', { displayName: 'Ridgeline Earthworks' });
  const email = await addEmail(DELIVERY);
  const answers = await Promise.all(
    ['Any word on the excavator?', 'What does Ridgeline have open?', 'Transformer?'].map((one) => ask(one)),
  );
  expect(answers).toMatchObject([
    { sourceTicketIds: [ticket.id] },
    { sourceTicketIds: [ticket.id] },
    { sourceEmailIds: [email.id] },
  ]);
});

it("takes the project's name for the whole job, from the moment it is renamed", async () => {
  const ticket = await crew.ticket({ title: 'Clear the culvert' });
  expect(await ask('Heron Ridge status')).toMatchObject({ sourceTicketIds: [] });
  await crew.manager.call('PATCH', crew.path, { name: 'Heron Ridge' });
  expect(await ask('Heron Ridge status')).toMatchObject({ sourceTicketIds: [ticket.id] });
});

it('reads a project that is larger than one batch', async () => {
  const emails = Array.from({ length: 60 }, (_, day) =>
    addEmail({ subject: `Log ${day}`, sender: 'Office', body: 'Dry.' }),
  );
  await Promise.all(emails);
  const email = await addEmail(DELIVERY);
  expect(await ask('When is the transformer delivery?')).toMatchObject({ sourceEmailIds: [email.id] });
});

it("keeps each manager's own history, and follows up on it after a restart", async () => {
  const late = await crew.ticket({ title: 'Clear the culvert', dueDate: '2020-01-01' });
  await crew.ticket({ title: 'Extend the culvert' });
  await crew.ticket({ title: 'Paint the curb', dueDate: '2020-01-01' });
  const first = await ask('Where are we on culverts?');
  await server.restart();
  const second = await ask('Which of those are late?');

  expect(second.sourceTicketIds).toEqual([late.id]);
  expect(await crew.manager.list(`${path}?limit=3`)).toMatchObject([
    second,
    { role: 'user', text: 'Which of those are late?' },
    first,
    { role: 'user', text: 'Where are we on culverts?' },
  ]);
  expect(await (await crew.join('manager')).list(path)).toEqual([]);
});

it("never quotes a deleted email again: not in an answer, anyone's history or a repeated request", async () => {
  const email = await addEmail(DELIVERY);
  await crew.ticket({ title: 'Clear the culvert' });
  const key = { 'idempotency-key': 'question-1' };
  const colleague = await crew.join('manager');
  await colleague.call('POST', path, { question: 'Transformer?' });
  expect((await ask('When is the transformer delivery?', key)).text).toContain('June 9');
  const unrelated = await ask('How is the culvert?');
  await crew.manager.call('DELETE', `/emails/${email.id}`);

  const repeat = await ask('When is the transformer delivery?', key);
  const fresh = await ask('When is the transformer delivery?');
  const histories = [await crew.manager.list(path), await colleague.list(path)];
  expect(repeat.withdrawn).toBe(true);
  expect(JSON.stringify([repeat, fresh, histories])).not.toMatch(new RegExp(`June 9|Brightwire|${email.id}`));
  expect(histories[0]).toContainEqual(unrelated);
});

it('answers managers only, and from their own project alone', async () => {
  await crew.ticket({ title: 'Clear the culvert' });
  await addEmail(DELIVERY);
  await ask('How is the culvert?');
  const other = await createCrew(server);
  for (const [person, status] of [
    [crew.field, 403],
    [crew.contractor, 403],
    [other.manager, 404],
  ]) {
    expect((await person.send('POST', path, { question: 'Status?' })).status).toBe(status);
    expect((await person.send('GET', path)).status).toBe(status);
  }
  for (const question of ['How is the culvert?', 'Transformer?']) {
    expect(await other.manager.call('POST', `${other.path}/assistant`, { question })).toMatchObject({ citations: [] });
  }
});

it('answers in an archived project', async () => {
  const ticket = await crew.ticket({ title: 'Clear the culvert' });
  await crew.manager.call('PATCH', crew.path, { archived: true });
  expect(await ask('How is the culvert?')).toMatchObject({ sourceTicketIds: [ticket.id] });
});

it.each([
  [{ question: ' ' }, 'The question is required.'],
  [{ question: 'a'.repeat(501) }, 'The question can have at most 500 characters.'],
  [{ question: 'Status?', timeZone: 'Mars/Olympus' }, 'The time zone must be a name such as America/Denver.'],
])('refuses bad input with the cause (%#)', async (body, message) => {
  expect(await crew.manager.send('POST', path, body)).toMatchObject({ status: 400, body: { message } });
});

it('answers in more projects at once than it keeps answerers for', async () => {
  const many = (make) => Promise.all(Array.from({ length: PROJECTS_KEPT + 5 }, (_, index) => make(index)));
  const projects = await many(() => crew.manager.call('POST', '/projects', { name: 'Phase' }));
  // A thread that is still starting lets every question arrive before the first is answered.
  await server.restart();
  const replies = await many((index) =>
    crew.manager.send('POST', `/projects/${projects[index].id}/assistant`, { question: 'What is open?' }),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});
