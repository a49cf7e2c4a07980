import { expect, it } from 'vitest';
import { createCrew } from '../../server/testing/crew.js';
import { folderForTest } from '../../server/testing/folder.js';
import { storedFiles } from '../../server/testing/uploads.js';
import { launchForTest } from './command.js';
import { expectNothingLost, workSteadily } from './steady-work.js';

it('loses and doubles nothing, and leaves no stray file, when it is killed again and again mid-write', async () => {
  const DATA_DIR = await folderForTest();
  const server = await launchForTest({ DATA_DIR, RATE_LIMITS: 'off' });
  const crew = await createCrew(server);
  const work = workSteadily(crew, [server], 8);
  for (const tickets of [3, 8, 1, 13]) {
    await work.more(tickets);
    await server.restart();
  }
  const acknowledged = await work.stop();
  await server.restart();

  await expectNothingLost(crew, server, acknowledged);
  expect(await storedFiles(DATA_DIR)).toHaveLength(2 * acknowledged.length);
});
