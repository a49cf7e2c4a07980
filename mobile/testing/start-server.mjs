// Jest's global set-up: the real server with its sample project, for the tests that run the whole app.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchServer } from '../../e2e/support/server.js';

export default async function startServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'jobsite-'));
  const server = await launchServer({ DATA_DIR, RATE_LIMITS: 'off' });
  process.env.SAMPLE_SERVER_URL = server.url;
  globalThis.stopServer = async () => {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  };
}
