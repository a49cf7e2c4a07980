import { expect, test } from 'vitest';
import { createCrew, PIN } from '../testing/crew.js';
import { Person, signIn } from '../testing/person.js';
import { useServer } from '../testing/server.js';

const server = useServer();

test('null stands for any optional field of a new ticket or comment', async () => {
  const { field, path } = await createCrew(server);
  const optional = ['id', 'description', 'priority', 'dueDate', 'planId', 'assigneeId', 'send'];
  const nulls = Object.fromEntries(optional.map((name) => [name, null]));
  const ticket = await field.call('POST', `${path}/tickets`, { ...PIN, title: 'Culvert', ...nulls });
  expect(ticket).toMatchObject({ id: expect.any(String), status: 'draft', priority: 'normal', description: '' });
  const comment = await field.call('POST', `/tickets/${ticket.id}/comments`, { id: null, text: 'Blocked' });
  expect(comment).toMatchObject({ id: expect.any(String), text: 'Blocked' });
});

test('a project can be sent back as it was read', async () => {
  const { manager, path } = await createCrew(server);
  const project = { ...(await manager.call('GET', path)), name: 'Phase 2' };
  expect(await manager.call('PATCH', path, project)).toEqual(project);
});

test.each(['r&d@firm.example', 'lot=4@firm.example', "o'hare@firm.example", 'pm@firm.xn--p1ai'])(
  '%s can sign in',
  async (email) => {
    expect(await (await signIn(server, email)).call('GET', '/me')).toMatchObject({ email });
  },
);

test.each(['pm@firm', 'pm..a@firm.example', 'pm@firm..example', 'a,pm@firm.example', 'pm@10.0.0.1'])(
  '%s is no address',
  async (email) => {
    expect((await new Person(server).send('POST', '/auth/request', { email })).status).toBe(400);
  },
);
