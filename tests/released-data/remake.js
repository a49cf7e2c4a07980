// Stores this release's server data, and what the API gave for it: node tests/released-data/remake.js
// Run it as a release is made. Never remake an earlier release's files: they are what its users have on disk.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp } from '../../server/backup/backup.js';
import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/start.js';
import { createBusyProject } from '../operations/busy-project.js';
import { contentsSeenBy } from '../operations/contents.js';

const { version } = JSON.parse(await readFile(join(import.meta.dirname, '../../package.json')));
const release = join(import.meta.dirname, 'releases', version);
const DATA_DIR = await mkdtemp(join(tmpdir(), 'jobsite-release-'));
const settings = readSettings('local', { DATA_DIR, PORT: '0' });

const server = await startServer(settings);
const contents = await contentsSeenBy((await createBusyProject(server)).manager);
await server.close();

await mkdir(release, { recursive: true });
await writeFile(join(release, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
await backUp(settings, join(release, 'backup.tar.gz'), { replace: true });
execFileSync('tar', ['-czf', join(release, 'data-folder.tar.gz'), '-C', DATA_DIR, '.']);
await rm(DATA_DIR, { recursive: true });
