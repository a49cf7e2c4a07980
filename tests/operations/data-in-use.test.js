import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { findProgram } from '../../scripts/programs.js';
import { openDatabase } from '../../server/database/open.js';
import { readSettings } from '../../server/settings.js';
import { createCrew } from '../../server/testing/crew.js';
import { folderForTest } from '../../server/testing/folder.js';
import { eventually, Person } from '../../server/testing/person.js';
import { createDatabase, startPostgres } from '../../server/testing/postgres.js';
import { jobsite, launchForTest } from './command.js';

const RUNNING = { code: 1, stderr: expect.stringMatching(/is running on this data.*Nothing was changed/) };

/** A server with one ticket in its backup, and one more since. */
async function serverAheadOfBackup(env) {
  const server = await launchForTest(env);
  const crew = await createCrew(server);
  const file = join(await folderForTest(), 'backup.tar.gz');
  await crew.ticket();
  expect(await jobsite(['backup', file], env)).toMatchObject({ code: 0 });
  await crew.ticket();
  const numbers = async () => (await crew.field.list(`${crew.path}/tickets`)).map(({ number }) => number);
  return { server, crew, numbers, restore: () => jobsite(['restore', file, '--replace'], env) };
}

function keepsRestoreAndServerApart(newStorage) {
  it('refuses a restore under a running server, and allows it once that is killed', async () => {
    const { server, crew, numbers, restore } = await serverAheadOfBackup(await newStorage());
    expect(await restore()).toMatchObject(RUNNING);
    await crew.ticket();
    expect(await numbers()).toEqual([1, 2, 3]);

    await server.stop();
    expect(await restore()).toMatchObject({ code: 0, stderr: '' });
    await server.start();
    expect(await numbers()).toEqual([1]);
  });

  it('does not start a server until a restore has let go of the data', async () => {
    const env = await newStorage();
    const { db } = await openDatabase(readSettings('serve', env), { alone: true });
    onTestFinished(() => db.destroy());
    await expect(launchForTest(env)).rejects.toThrow('A restore or another program has locked this data');

    await db.destroy();
    const server = await launchForTest(env);
    expect(await new Person(server).send('GET', '/health')).toMatchObject({ status: 200 });
  });
}

describe('SQLite', () => keepsRestoreAndServerApart(async () => ({ DATA_DIR: await folderForTest() })));

describe.skipIf(!findProgram('postgres'))('PostgreSQL', () => {
  let postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres?.stop());
  const newStorage = async () => ({
    DATA_DIR: await folderForTest(),
    DATABASE_URL: await createDatabase(postgres.url),
  });

  keepsRestoreAndServerApart(newStorage);

  it('still refuses the restore after the database has restarted under the server', async () => {
    const { server, numbers, restore } = await serverAheadOfBackup(await newStorage());
    await postgres.pause();
    await postgres.resume();
    await eventually(() => new Person(server).call('GET', '/health'));
    expect(await restore()).toMatchObject(RUNNING);
    expect(await numbers()).toEqual([1, 2]);
  });
});
