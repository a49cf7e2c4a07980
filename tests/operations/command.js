import { execFile } from 'node:child_process';
import { onTestFinished } from 'vitest';
import { CLI, launchServer } from '../../e2e/support/server.js';

/** Runs the command to its end. Gives { code, stdout, stderr }. */
export const jobsite = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** `jobsite local` in a process of its own, for the running test. Its `stop` is kill -9. */
export async function launchForTest(env, mode) {
  const server = await launchServer({ SAMPLE: 'off', ...env }, mode);
  onTestFinished(server.stop);
  return server;
}
