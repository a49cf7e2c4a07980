import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { createCrew } from '../../server/testing/crew.js';
import { serverForTest } from '../../server/testing/server.js';
import { PHOTO, photoRequest, storedFiles } from '../../server/testing/uploads.js';

const disk = vi.hoisted(() => ({ filesLeft: Infinity }));

// Past `filesLeft`, a write stops half way, as on a full disk.
vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  async function open(path, flags, mode) {
    const file = await fs.open(path, flags, mode);
    if (flags !== 'w' || disk.filesLeft-- > 0) return file;
    const noRoom = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    return Object.assign(file, {
      writeFile: (bytes) => file.write(bytes.subarray(0, 99)).then(() => Promise.reject(noRoom)),
    });
  }
  return { ...fs, open };
});

const FULL = { status: 507, body: { message: expect.stringContaining('disk is full') } };

async function setUp() {
  const server = await serverForTest();
  server.app.log.level = 'silent';
  const crew = await createCrew(server);
  const ticket = await crew.ticket();
  const upload = () => crew.field.send(...photoRequest(ticket), { 'idempotency-key': 'the-photo' });

  async function expectStoredOnce() {
    const { body: photo } = await upload();
    expect((await crew.field.read(ticket)).photos).toEqual([photo]);
    expect(await crew.field.call('GET', photo.url)).toEqual(PHOTO);
    expect(await storedFiles(server.settings.dataDir)).toHaveLength(2);
  }
  return { server, upload, expectStoredOnce };
}

it('keeps no part of a photo that the disk has no room for, and takes the retry', async () => {
  const { server, upload, expectStoredOnce } = await setUp();
  disk.filesLeft = 1;
  expect(await upload()).toMatchObject(FULL);
  expect(await storedFiles(server.settings.dataDir)).toEqual([]);
  disk.filesLeft = Infinity;
  await expectStoredOnce();
});

it('keeps no file of a photo whose record has no room, and takes the retry', async () => {
  const { server, upload, expectStoredOnce } = await setUp();
  const run = (statement) => sql.raw(statement).execute(server.app.db);
  await run('create table ballast (bytes blob)');
  await run('create trigger grow after insert on photos begin insert into ballast values (zeroblob(1000000)); end');
  await run('pragma max_page_count = 1');
  expect(await upload()).toMatchObject(FULL);
  expect(await storedFiles(server.settings.dataDir)).toEqual([]);
  await run('pragma max_page_count = 1000000');
  await expectStoredOnce();
});
