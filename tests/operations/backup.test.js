import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { writeArchive } from '../../server/backup/archive.js';
import { filesFolder } from '../../server/files/open-store.js';
import { createCrew } from '../../server/testing/crew.js';
import { folderForTest } from '../../server/testing/folder.js';
import { serverForTest } from '../../server/testing/server.js';
import { storedFiles } from '../../server/testing/uploads.js';
import { createBusyProject } from './busy-project.js';
import { jobsite } from './command.js';
import { contentsSeenBy } from './contents.js';
import { workSteadily } from './steady-work.js';

const SUCCESS = { code: 0, stderr: '' };
const failure = (cause) => ({ code: 1, stderr: expect.stringContaining(cause) });

async function backedUpServer() {
  const server = await serverForTest();
  const crew = await createBusyProject(server);
  const [env, file] = [{ DATA_DIR: server.settings.dataDir }, join(await folderForTest(), 'backup.tar.gz')];
  expect(await jobsite(['backup', file], env)).toMatchObject(SUCCESS);
  return { server, crew, env, file };
}

async function restoredServer(file) {
  const env = { DATA_DIR: join(await folderForTest(), 'new') };
  expect(await jobsite(['restore', file], env)).toMatchObject(SUCCESS);
  return serverForTest({ env });
}

describe('backup and restore', () => {
  it('round-trip records, files and sessions, and numbering goes on', async () => {
    const { crew, file } = await backedUpServer();
    const contents = await contentsSeenBy(crew.manager);
    expect(Object.keys(contents.images)).toHaveLength(7);
    const copy = await restoredServer(file);
    expect(await contentsSeenBy(crew.manager.on(copy))).toEqual(contents);
    const next = await crew.field.on(copy).call('POST', `${crew.path}/tickets`, { title: 'Next', lat: 1, lng: 1 });
    expect(next.number).toBe(3);
  });

  it('take one whole moment of a server that is being written to', async () => {
    const server = await serverForTest({ env: { RATE_LIMITS: 'off' } });
    const crew = await createCrew(server);
    const work = workSteadily(crew, [server], 2);
    await work.more(10);
    const file = join(await folderForTest(), 'backup.tar.gz');
    expect(await jobsite(['backup', file], { DATA_DIR: server.settings.dataDir })).toMatchObject(SUCCESS);
    await work.stop();

    const copy = await restoredServer(file);
    const [{ tickets, openTickets }] = (await contentsSeenBy(crew.manager.on(copy))).projects;
    expect(openTickets).toBeGreaterThanOrEqual(10);
    expect(tickets).toHaveLength(openTickets);
    expect(await crew.contractor.on(copy).list('/alerts')).toHaveLength(openTickets);
    expect(
      tickets.filter(({ photos, photoCount, events }) => photos.length !== photoCount || events.length !== 1),
    ).toEqual([]);
  });

  it('overwrite only when asked, and a phone that is ahead of the backup is given the whole list again', async () => {
    const { server, crew, env, file } = await backedUpServer();
    const backedUp = await contentsSeenBy(crew.manager);
    const later = await createBusyProject(server);
    for (const title of ['Lost', 'Also lost']) await crew.ticket({ title });
    const { cursor } = await crew.field.call('GET', `${crew.path}/tickets`);

    expect(await jobsite(['backup', file], env)).toMatchObject(failure('--replace'));
    await server.stop();
    expect(await jobsite(['restore', file], env)).toMatchObject(failure('already holds data'));
    await server.restart();
    expect(await later.manager.list('/projects')).toHaveLength(1);

    await server.stop();
    expect(await jobsite(['restore', file, '--replace'], env)).toMatchObject(SUCCESS);
    await server.restart();
    expect(await contentsSeenBy(crew.manager)).toEqual(backedUp);
    expect(await storedFiles(env.DATA_DIR)).toHaveLength(7);
    for (let count = 0; count < 5; count++) await crew.ticket();
    const tickets = await crew.field.list(`${crew.path}/tickets?since=${cursor}`);
    expect(tickets.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('change nothing when the backup is cut off, damaged, or something else', async () => {
    const { file } = await backedUpServer();
    const whole = await readFile(file);
    const flipped = whole.map((byte, index) => (index === whole.length - 500 ? ~byte : byte));
    const DATA_DIR = await folderForTest();
    for (const bytes of [whole.subarray(0, -3), whole.subarray(0, 2000), flipped, 'notes', gzipSync('notes'), '']) {
      await writeFile(file, bytes);
      expect(await jobsite(['restore', file], { DATA_DIR })).toMatchObject(failure('Nothing was changed'));
    }
    await writeArchive(file, async (add) => {
      await add('manifest.json', '{"format":"jobsite-backup"}');
      await add('files/../outside.jpg', 'x');
    });
    expect(await jobsite(['restore', file], { DATA_DIR })).toMatchObject(failure('Nothing was changed'));
    expect(await readdir(DATA_DIR)).toEqual([]);
  });

  it('fail aloud where there is no data, no place to write, or a file has gone missing', async () => {
    const { env, file } = await backedUpServer();
    expect(await jobsite(['backup', `${file}.2`], { DATA_DIR: await folderForTest() })).toMatchObject(
      failure('no Jobsite data'),
    );
    expect(await jobsite(['backup', join(`${file}.3`, 'backup')], env)).toMatchObject(
      failure('no such file or directory'),
    );
    await rm(join(filesFolder(env.DATA_DIR), (await storedFiles(env.DATA_DIR))[0]));
    expect(await jobsite(['backup', file, '--replace'], env)).toMatchObject(failure('lacks 1 file'));
    expect(await readdir(join(file, '..'))).toEqual(['backup.tar.gz']);
  });
});
