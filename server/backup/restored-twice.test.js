import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { folderForTest } from '../testing/folder.js';
import { serverForTest } from '../testing/server.js';
import { backUp } from './backup.js';
import { restore } from './restore.js';

it('gives a phone the whole list again when the same backup is restored a second time', async () => {
  const server = await serverForTest();
  const crew = await createCrew(server);
  await crew.ticket();
  const file = join(await folderForTest(), 'backup.tar.gz');
  await backUp(server.settings, file);

  async function restoreAndRestart() {
    await server.stop();
    await restore(server.settings, file, { replace: true });
    await server.restart();
  }

  await restoreAndRestart();
  await crew.ticket({ title: 'Undone by the second restore' });
  const { cursor } = await crew.field.call('GET', `${crew.path}/tickets`);

  await restoreAndRestart();
  for (let count = 0; count < 2; count++) await crew.ticket();
  const tickets = await crew.field.list(`${crew.path}/tickets?since=${cursor}`);
  expect(tickets.map(({ number }) => number)).toEqual([1, 2, 3]);
});
