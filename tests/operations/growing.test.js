import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findProgram } from '../../scripts/programs.js';
import { folderForTest } from '../../server/testing/folder.js';
import { createDatabase, startPostgres } from '../../server/testing/postgres.js';
import { startSeaweed } from '../../server/testing/seaweed.js';
import { serverForTest } from '../../server/testing/server.js';
import { photoRequest } from '../../server/testing/uploads.js';
import { createBusyProject } from './busy-project.js';
import { jobsite } from './command.js';
import { contentsSeenBy } from './contents.js';

describe.skipIf(!findProgram('postgres') || !findProgram('weed'))('a company that grows', () => {
  let postgres, seaweed;
  beforeAll(async () => {
    [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
  });
  afterAll(() => Promise.all([postgres?.stop(), seaweed?.stop()]));

  async function move(from, to) {
    const file = join(await folderForTest(), 'backup.tar.gz');
    expect(await jobsite(['backup', file], from)).toMatchObject({ code: 0 });
    expect(await jobsite(['restore', file], to)).toMatchObject({ code: 0 });
    return serverForTest({ env: to });
  }

  it('moves from SQLite and a folder to PostgreSQL and S3, works on, and can move back', async () => {
    const small = await serverForTest();
    const crew = await createBusyProject(small);
    // More than one batch of rows.
    await crew.tickets(510, { send: false });
    const bucket = await seaweed.createBucket();
    const env = { DATABASE_URL: await createDatabase(postgres.url), ...bucket.env };
    const large = await move({ DATA_DIR: small.settings.dataDir }, env);
    expect(await contentsSeenBy(crew.manager.on(large))).toEqual(await contentsSeenBy(crew.manager));
    expect(await bucket.keys()).toHaveLength(7);

    const next = await crew.field.on(large).call('POST', `${crew.path}/tickets`, { title: 'Next', lat: 1, lng: 1 });
    expect(next.number).toBe(513);
    await crew.field.on(large).call(...photoRequest(next));
    const back = await move(env, { DATA_DIR: await folderForTest() });
    expect(await contentsSeenBy(crew.manager.on(back))).toEqual(await contentsSeenBy(crew.manager.on(large)));
  });

  it('is told at the start that the S3 key is wrong', async () => {
    const { env } = await seaweed.createBucket();
    const wrong = { ...env, S3_SECRET_ACCESS_KEY: 'mistyped', DATA_DIR: ':memory:', HOST: '127.0.0.1', PORT: '0' };
    const { code, stderr } = await jobsite(['serve'], wrong);
    expect([code, stderr]).toEqual([1, expect.stringContaining('S3_SECRET_ACCESS_KEY')]);
    expect(stderr).not.toContain('mistyped');
  });

  it('gets an error that phones retry while the file store is down', async () => {
    const server = await serverForTest({ env: (await seaweed.createBucket()).env });
    server.app.log.level = 'silent';
    const crew = await createBusyProject(server);
    const ticket = await crew.ticket();
    await seaweed.stop();
    expect(await crew.field.send(...photoRequest(ticket))).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    expect((await crew.field.read(ticket)).photos).toEqual([]);
  });
});
