import { expect, test } from 'vitest';
import { DAY, timeIn } from '../database/times.js';
import { newAddress, Person, signIn } from '../testing/person.js';
import { serverForTest, useServer } from '../testing/server.js';

const server = useServer();

const sessionsOf = (person) => server.app.db.updateTable('sessions').where('userId', '=', person.id);

test('an address in any letter case or with stray spaces is the same person', async () => {
  const person = await signIn(server, 'site.lead@builder.example');
  expect((await signIn(server, '  Site.Lead@BUILDER.example ')).id).toBe(person.id);
  expect(await person.call('GET', '/me')).toMatchObject({
    email: 'site.lead@builder.example',
    displayName: 'Site Lead',
  });
});

test('the stand-in takes only its own code, and only a well-formed address', async () => {
  const verify = (email, code) => new Person(server).send('POST', '/auth/verify', { email, code });
  expect((await verify(newAddress(), '123456')).body.fields).toHaveProperty('code');
  expect((await verify('site.lead', '000000')).body.fields).toHaveProperty('email');
});

test('a profile changes only in what is sent', async () => {
  const person = await signIn(server);
  await person.call('PATCH', '/me', { displayName: 'Grading', pushToken: 'abc', notifications: { sound: false } });
  const profile = await person.call('PATCH', '/me', { notifications: { email: false }, email: 'other@site.example' });
  expect(profile).toMatchObject({ email: person.email, displayName: 'Grading', pushToken: 'abc' });
  expect(profile.notifications).toEqual({ sound: false, vibrate: true, email: false });
  expect(await person.call('GET', '/me')).toEqual(profile);
});

test("signing out ends that session and its sockets, and leaves the person's other device alone", async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
  const dropped = new Promise((resolve) => phoneSocket.on('disconnect', resolve));
  await phone.call('POST', '/auth/sign-out');

  expect(await dropped).toBe('io server disconnect');
  expect((await phone.send('GET', '/me')).status).toBe(401);
  await expect(phone.connect()).rejects.toMatchObject({ data: { status: 401, code: 'no_session' } });
  const project = await tablet.call('POST', '/projects', { name: 'Ridge' });
  expect(await tabletSocket.next('project:updated')).toEqual({ projectId: project.id });
});

test('a session in use is extended, and one left unused expires', async () => {
  const person = await signIn(server);
  await sessionsOf(person)
    .set({ expiresAt: timeIn(DAY) })
    .execute();
  await person.call('GET', '/me');
  const extended = sessionsOf(person).where('expiresAt', '>', timeIn(89 * DAY));
  expect((await extended.set({ expiresAt: timeIn(-1) }).executeTakeFirst()).numUpdatedRows).toBe(1n);
  expect((await person.send('GET', '/me')).status).toBe(401);
});

test('a session from the stand-in has no power under `jobsite serve`', async () => {
  const own = await serverForTest();
  const person = await signIn(own);
  await own.restart({ mode: 'serve' });
  expect((await person.send('GET', '/me')).status).toBe(401);
  await expect(person.connect()).rejects.toMatchObject({ data: { status: 401 } });
  await expect(signIn(own)).rejects.toThrow('400');
});
