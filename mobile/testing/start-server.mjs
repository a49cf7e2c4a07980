// Jest's global set-up: the real server with its sample project, for the tests that run the whole app.
import { launchThrowaway } from '../../e2e/support/server.js';

export default async function startServer() {
  const server = await launchThrowaway();
  process.env.SAMPLE_SERVER_URL = server.url;
  globalThis.stopServer = server.close;
}
