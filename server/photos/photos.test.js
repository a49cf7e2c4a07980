import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { eventually, Person, signIn } from '../testing/person.js';
import { serverForTest, useServer } from '../testing/server.js';
import { PHOTO, photoRequest, storedFiles } from '../testing/uploads.js';

const server = useServer();
const PROOF = { kind: 'completion' };

const statusOf = async (person, ...args) => (await person.send(...args)).status;

describe('adding a photo', () => {
  it('records its time and place, tells the others, and leaves the version alone', async () => {
    const crew = await createCrew(server);
    const socket = await crew.manager.connect();
    const ticket = await crew.ticket();
    await socket.next('ticket:updated');
    const taken = { takenAt: '2027-01-05T09:30-06:00', lat: 35.25, lng: -80.5 };
    const photo = await crew.field.call(...photoRequest(ticket, taken));
    expect(photo).toMatchObject({ ...taken, takenAt: '2027-01-05T15:30:00.000Z', uploadedBy: crew.field.id, round: 1 });
    expect((await socket.next('ticket:updated')).ticket).toMatchObject({
      version: 1,
      photoCount: 1,
      coverPhotoId: photo.id,
    });
    expect((await crew.contractor.read(ticket)).photos).toEqual([photo]);
  });

  it('invents no time or place, and names a wrong one', async () => {
    const crew = await createCrew(server);
    const ticket = await crew.ticket();
    const photo = await crew.field.call(...photoRequest(ticket, { takenAt: '', lat: '', lng: '' }));
    expect(photo).toMatchObject({ takenAt: null, lat: null, lng: null });
    for (const wrong of [{ takenAt: 'Tuesday' }, { lat: 91, lng: 0 }, { lat: 5 }, { kind: 'selfie' }, { id: '7' }]) {
      const { body } = await crew.field.send(...photoRequest(ticket, wrong));
      expect(Object.keys(body.fields)).toEqual(Object.keys(wrong).slice(0, 1));
    }
  });

  it('takes five of the problem, from the assignor only, even when they come at once', async () => {
    const crew = await createCrew(server);
    const ticket = await crew.contractor.move(await crew.ticket(), 'start');
    expect(await statusOf(crew.contractor, ...photoRequest(ticket))).toBe(403);
    expect(await statusOf(await crew.join('field'), ...photoRequest(ticket))).toBe(403);
    const statuses = await Promise.all(Array.from({ length: 7 }, () => statusOf(crew.field, ...photoRequest(ticket))));
    expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 400, 400]);
  });

  it('takes, on a closed ticket, only one that was shot before it closed', async () => {
    const crew = await createCrew(server);
    const ticket = await crew.field.move(await crew.ticket(), 'cancel');
    expect(await statusOf(crew.field, ...photoRequest(ticket, { takenAt: '2020-01-01T00:00:00Z' }))).toBe(200);
    expect(await statusOf(crew.field, ...photoRequest(ticket))).toBe(400);
  });

  it('takes proof from the assignee even ahead of Start, and anew for each round', async () => {
    const { field, contractor, manager, ticket: send } = await createCrew(server);
    let ticket = await send();
    expect(await statusOf(manager, ...photoRequest(ticket, PROOF))).toBe(403);
    await contractor.call(...photoRequest(ticket, PROOF));
    ticket = await contractor.move(await contractor.move(ticket, 'start'), 'complete');
    expect(await statusOf(contractor, ...photoRequest(ticket, PROOF))).toBe(400);

    ticket = await contractor.move(await field.move(ticket, 'reopen', { note: 'Still leaning' }), 'start');
    expect((await contractor.tryMove(ticket, 'complete')).status).toBe(400);
    expect(await contractor.call(...photoRequest(ticket, PROOF))).toMatchObject({ round: 2 });
    expect(await contractor.move(ticket, 'complete')).toMatchObject({ status: 'completed' });
  });

  it('stores it once, however it is repeated, and nothing of a refused one', async () => {
    const own = await serverForTest();
    const crew = await createCrew(own);
    const [ticket, other, id] = [await crew.ticket(), await crew.ticket(), randomUUID()];
    const repeat = (fields, headers) =>
      Promise.all([1, 2, 3].map(() => crew.field.call(...photoRequest(ticket, fields), headers)));
    const byKey = await repeat({}, { 'idempotency-key': 'first' });
    const byId = await repeat({ id });
    await own.restart();
    byKey.push(...(await repeat({}, { 'idempotency-key': 'first' })));
    expect(await statusOf(crew.field, ...photoRequest(other, { id }))).toBe(400);
    expect(await statusOf(crew.contractor, ...photoRequest(ticket))).toBe(403);

    const { photos } = await crew.field.read(ticket);
    expect([...byKey, ...byId]).toEqual([...Array(6).fill(photos[0]), ...Array(3).fill(photos[1])]);
    expect(await storedFiles(own.settings.dataDir)).toHaveLength(4);
  });
});

describe('a photo', () => {
  it('is served only to those who may see its ticket', async () => {
    const crew = await createCrew(server);
    const draft = await crew.ticket({ send: false });
    const photo = await crew.field.call(...photoRequest(draft));
    const viewers = [crew.field, crew.manager, crew.contractor, await signIn(server), new Person(server)];
    const statuses = (url, headers) =>
      Promise.all(viewers.map((person) => statusOf(person, 'GET', url, undefined, headers)));
    expect(await statuses(photo.thumbnailUrl)).toEqual([200, 200, 404, 404, 401]);
    await crew.field.move(draft, 'send');
    expect(await statuses(photo.url)).toEqual([200, 200, 200, 404, 401]);

    const { headers } = await crew.contractor.send('GET', photo.url);
    await crew.manager.call('DELETE', crew.contractor.membershipPath);
    expect(await statuses(photo.url, { 'if-none-match': headers.get('etag') })).toEqual([304, 304, 404, 404, 401]);
  });

  it('is kept in memory under DATA_DIR=:memory:', async () => {
    const crew = await createCrew(await serverForTest({ env: { DATA_DIR: ':memory:' } }));
    const photo = await crew.field.call(...photoRequest(await crew.ticket()));
    expect(await crew.contractor.call('GET', photo.url)).toEqual(PHOTO);
  });
});

it('takes 16 uploads at once from one person, and more as those end', async () => {
  const crew = await createCrew(server);
  const ticket = await crew.ticket();
  const [method, path] = photoRequest(ticket);
  const headers = { authorization: `Bearer ${crew.field.token}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const stalled = Array.from({ length: 17 }, () =>
    request(server.url + path, { method, headers }).on('error', () => {}),
  );
  for (const upload of stalled)
    upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc');

  const answered = [];
  for (const upload of stalled) upload.on('response', ({ statusCode }) => answered.push(statusCode));
  await eventually(() => expect(answered).not.toEqual([]));

  const withoutFile = () => statusOf(crew.field, ...photoRequest(ticket, { bytes: null }));
  expect(await withoutFile()).toBe(429);
  expect(await statusOf(crew.manager, ...photoRequest(ticket))).toBe(200);
  expect(answered).toEqual([429]);
  for (const upload of stalled) upload.destroy();
  await eventually(async () => expect(await withoutFile()).toBe(400));
  expect((await crew.field.read(ticket)).photos).toHaveLength(1);
});
