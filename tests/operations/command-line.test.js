import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { isInside } from '../../domain/geometry.js';
import { STATUSES } from '../../domain/statuses.js';
import { CLI } from '../../e2e/support/server.js';
import { folderForTest } from '../../server/testing/folder.js';
import { signIn } from '../../server/testing/person.js';
import { jobsite, launchForTest } from './command.js';
import { contentsSeenBy } from './contents.js';

describe('the jobsite command', () => {
  it('explains itself', async () => {
    expect(await jobsite(['--help'])).toMatchObject({ code: 0, stdout: expect.stringContaining('restore FILE') });
  });

  it.each([
    [[], {}, 2, 'Name a command'],
    [['start'], {}, 2, 'no command "start"'],
    [['backup'], {}, 2, 'takes one file name'],
    [['local', '--port=1'], {}, 2, "Unknown option '--port'"],
    [['serve'], { PORT: 'http' }, 1, 'PORT must be'],
    [['serve'], { S3_BUCKET: 'photos' }, 1, 'S3_ACCESS_KEY_ID must be set'],
    [['serve'], { DATA_DIR: join(CLI, 'data') }, 1, 'DATA_DIR cannot be used'],
  ])('names what is wrong with %j %j, with no stack trace', async (args, env, code, cause) => {
    const result = await jobsite(args, env);
    expect(result).toMatchObject({ code, stderr: expect.stringContaining(cause) });
    expect(result.stderr).not.toMatch(/^\s+at /m);
  });

  it.each(['SIGTERM', 'SIGINT'])('closes its database and exits cleanly on %s', async (signal) => {
    const DATA_DIR = await folderForTest();
    const child = spawn(process.execPath, [CLI, 'serve'], {
      env: { ...process.env, DATA_DIR, HOST: '127.0.0.1', PORT: '0' },
    });
    onTestFinished(() => child.kill('SIGKILL'));
    await once(child.stdout, 'data');
    child.kill(signal);
    expect(await once(child, 'exit')).toEqual([0, null]);
    expect(await readdir(DATA_DIR)).toEqual(['files', 'jobsite.sqlite']);
  });
});

describe('the sample project', () => {
  it('is made once in a new folder, with tickets in every status on its plan, and its sign-ins are printed', async () => {
    const server = await launchForTest({ DATA_DIR: join(await folderForTest(), 'new'), SAMPLE: 'on' });
    await server.restart();
    expect(server.output.match(/\w+(?=@\S+\.example)/g)).toEqual(['manager', 'field', 'contractor']);

    const manager = await signIn(server, 'manager@jobsite.example');
    const { projects } = await contentsSeenBy(manager);
    expect(projects).toHaveLength(1);
    const [{ id, tickets, plans, emails }] = projects;
    expect(new Set(tickets.map(({ status }) => status))).toEqual(new Set(STATUSES));
    expect(tickets.filter((ticket) => !isInside(ticket, plans[0]))).toEqual([]);
    expect(tickets.find(({ status }) => status === 'completed').photos.map(({ kind }) => kind)).toEqual([
      'issue',
      'completion',
    ]);

    const answer = await manager.call('POST', `/projects/${id}/assistant`, { question: "What's the drainage status?" });
    expect(answer.sourceTicketIds).toContain(tickets.find(({ title }) => title.includes('headwall')).id);
    expect(answer.sourceEmailIds).toContain(emails.find(({ subject }) => subject.includes('Drainage')).id);

    const alerts = await (await signIn(server, 'contractor@jobsite.example')).list('/alerts');
    expect(alerts.filter(({ seenAt }) => !seenAt).map(({ title }) => title)).toContain(
      'Storm inlet CI-8 has no protection',
    );
    expect(alerts.filter(({ deliveredAt }) => !deliveredAt)).toEqual([]);
  });

  it('is not made in a folder that is in use, in memory, or when turned off', async () => {
    const used = await folderForTest();
    await writeFile(join(used, 'notes.txt'), '');
    for (const env of [
      { DATA_DIR: used },
      { DATA_DIR: ':memory:' },
      { DATA_DIR: await folderForTest(), SAMPLE: 'off' },
    ]) {
      const manager = await signIn(await launchForTest({ SAMPLE: 'on', ...env }), 'manager@jobsite.example');
      expect(await manager.list('/projects')).toEqual([]);
    }
  });
});
