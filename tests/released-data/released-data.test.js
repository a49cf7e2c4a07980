import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { restore } from '../../server/backup/restore.js';
import { readSettings } from '../../server/settings.js';
import { folderForTest } from '../../server/testing/folder.js';
import { signIn } from '../../server/testing/person.js';
import { serverForTest } from '../../server/testing/server.js';
import { photoRequest, planRequest } from '../../server/testing/uploads.js';
import { contentsSeenBy } from '../operations/contents.js';

const RELEASES = join(import.meta.dirname, 'releases');

const UNPACK = {
  'data-folder.tar.gz': (file, DATA_DIR) => execFileSync('tar', ['-xzf', file, '-C', DATA_DIR]),
  'backup.tar.gz': (file, DATA_DIR) => restore(readSettings('serve', { DATA_DIR }), file),
};

describe.each(readdirSync(RELEASES))('the data of release %s', (release) => {
  const contents = JSON.parse(readFileSync(join(RELEASES, release, 'contents.json')));

  it.each(Object.keys(UNPACK))('reads as it did, and takes new work: %s', async (name) => {
    const DATA_DIR = await folderForTest();
    await UNPACK[name](join(RELEASES, release, name), DATA_DIR);
    const manager = await signIn(await serverForTest({ env: { DATA_DIR } }), contents.me.email);
    expect(await contentsSeenBy(manager)).toMatchObject(contents);

    const [{ id, tickets }] = contents.projects;
    const path = `/projects/${id}`;
    const completed = tickets.find(({ status }) => status === 'completed');
    expect(await manager.move(completed, 'reopen', { note: 'Still blocked.' })).toMatchObject({ round: 2 });
    const next = await manager.call('POST', `${path}/tickets`, { title: 'Next', lat: 1, lng: 1 });
    expect(next.number).toBe(tickets.length + 1);
    await manager.call(...photoRequest(next));
    await manager.call(...planRequest({ path }));
    const answer = await manager.call('POST', `${path}/assistant`, { question: 'Where does the culvert stand?' });
    expect(answer.sourceTicketIds).toEqual([completed.id]);
  });
});
