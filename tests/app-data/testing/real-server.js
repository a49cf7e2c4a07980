import { afterAll, beforeAll } from 'vitest';
import { launchThrowaway } from '../../../e2e/support/server.js';

/** The `jobsite` command as a process of its own, for one test file. */
export function useServerProcess() {
  const server = {};
  beforeAll(async () => void Object.assign(server, await launchThrowaway({ SAMPLE: 'off' })));
  afterAll(() => server.close());
  return server;
}
