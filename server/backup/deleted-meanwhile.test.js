import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { folderForTest } from '../testing/folder.js';
import { serverForTest } from '../testing/server.js';
import { planRequest } from '../testing/uploads.js';
import { readArchive } from './archive.js';
import { backUp } from './backup.js';

const beforeReadingFile = vi.hoisted(() => vi.fn());

vi.mock('../files/open-store.js', async (original) => {
  const module = await original();
  async function openStore(settings) {
    const store = await module.openStore(settings);
    return { ...store, get: (key) => Promise.resolve(beforeReadingFile()).then(() => store.get(key)) };
  }
  return { ...module, openStore };
});

it('starts again when a plan is deleted between its record and its files', async () => {
  const server = await serverForTest();
  const crew = await createCrew(server);
  const [gone, kept] = [await crew.manager.call(...planRequest(crew)), await crew.manager.call(...planRequest(crew))];
  beforeReadingFile.mockImplementationOnce(() => crew.manager.call('DELETE', `/plans/${gone.id}`));

  const file = join(await folderForTest(), 'backup.tar.gz');
  expect(await backUp(server.settings, file)).toMatchObject({ files: 3, lost: [] });
  const plans = [];
  for await (const { name, bytes } of readArchive(file)) if (name === 'plans') plans.push(...JSON.parse(bytes));
  expect(plans.map(({ id }) => id)).toEqual([kept.id]);
});
