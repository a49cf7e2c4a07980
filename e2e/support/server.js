import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reservePort } from '../../server/testing/ports.js';

export const CLI = join(import.meta.dirname, '../../server/cli.js');

/** The real `jobsite` command as a child process. `restart` kills it and starts it again on the same port and data. */
export async function launchServer(env, mode = 'local') {
  const PORT = await reservePort();
  let child;
  const server = { url: null, output: '', start, stop, restart: () => stop().then(start) };

  function start() {
    child = spawn(process.execPath, [CLI, mode], { env: { ...process.env, HOST: '127.0.0.1', PORT, ...env } });
    server.pid = child.pid;
    let output = '';
    return new Promise((resolve, reject) => {
      const read = (chunk) => {
        output += chunk;
        server.output = output;
        const [url] = output.match(/http:\/\/127\.0\.0\.1:\d+(?=\D)/) ?? [];
        if (url) resolve((server.url = url));
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.once('exit', () => reject(new Error(`The server stopped:\n${output}`)));
    });
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  await start();
  return server;
}

/** The same, without rate limits and in a new data folder. `close` stops it and deletes that. */
export async function launchThrowaway(env, mode) {
  const dataDir = await mkdtemp(join(tmpdir(), 'jobsite-'));
  const server = await launchServer({ DATA_DIR: dataDir, RATE_LIMITS: 'off', ...env }, mode);
  return Object.assign(server, { dataDir, close: () => server.stop().then(() => rm(dataDir, { recursive: true })) });
}
