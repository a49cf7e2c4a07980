import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { readSettings } from '../settings.js';
import { startServer } from '../start.js';
import { createDatabase } from './postgres.js';

/** Set in the `postgres` Vitest project. */
export const postgresUrl = inject('postgresUrl');

/** A real server on a free port, with a new data folder and database. `settings` override those read from `env`. */
async function startTestServer({ mode = 'local', env, settings: overrides } = {}, server = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'jobsite-test-'));
  const DATABASE_URL = env?.DATABASE_URL ?? (postgresUrl && (await createDatabase(postgresUrl)));
  const variables = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, SAMPLE: 'off', DATABASE_URL, ...env };
  let running;

  async function start(settings) {
    running = await startServer(settings);
    return Object.assign(server, { url: running.url, app: running.app, settings });
  }

  server.stop = () => running.close();
  /** The same data, on a new port. */
  server.restart = (changes) => server.stop().then(() => start({ ...server.settings, ...changes }));
  server.close = () => server.stop().then(() => rm(dataDir, { recursive: true, force: true }));
  return start({ ...readSettings(mode, variables), ...overrides });
}

/** One server for the tests of a file or a `describe`. */
export function useServer(options) {
  const server = {};
  beforeAll(() => startTestServer(options, server).then(() => {}));
  afterAll(() => server.close?.());
  return server;
}

/** One server for the running test. */
export async function serverForTest(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
