import { expect, it, onTestFinished, vi } from 'vitest';
import { HOUR } from '../database/times.js';
import { createCrew } from '../testing/crew.js';
import { serverForTest } from '../testing/server.js';
import { PHOTO, photoRequest, storedFiles } from '../testing/uploads.js';

it('leaves an upload that is under way for an hour, then removes its file, and never one in use', async () => {
  const server = await serverForTest();
  const { files } = server.app;
  const crew = await createCrew(server);
  const photo = await crew.field.call(...photoRequest(await crew.ticket()));
  const countFiles = async () => (await storedFiles(server.settings.dataDir)).length;

  // As on a server that died between storing the file and recording it.
  await new Promise((stored) => {
    files.add({ imageKey: { bytes: PHOTO, extension: 'jpg' } }, () => new Promise(() => stored()));
  });
  await files.sweep();
  expect(await countFiles()).toBe(3);

  vi.setSystemTime(Date.now() + HOUR + 1);
  onTestFinished(() => vi.useRealTimers());
  await files.sweep();
  expect(await countFiles()).toBe(2);
  expect(await crew.field.call('GET', photo.url)).toEqual(PHOTO);
});
