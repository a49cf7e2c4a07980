import { expect, test } from 'vitest';
import { serverForTest } from '../testing/server.js';

test("a mail that is written during a shutdown still has the server's address", async () => {
  const { app, url } = await serverForTest();
  await app.close();
  expect(app.publicUrl()).toBe(url);
});
