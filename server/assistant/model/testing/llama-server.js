import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { eventually } from '../../../testing/person.js';
import { reservePort } from '../../../testing/ports.js';
import { tinyModel } from './tiny-model.js';

/** Runs the tiny model until the test ends, and gives its address. */
export async function startLlamaServer(program, { context = 16_384, apiKey, leaning = '' }) {
  const folder = await mkdtemp(join(tmpdir(), 'jobsite-model-'));
  const model = join(folder, 'tiny.gguf');
  await writeFile(model, tinyModel(leaning));
  const port = await reservePort();
  const options = {
    model,
    host: '127.0.0.1',
    port,
    'ctx-size': context,
    parallel: 1,
    threads: 1,
    'chat-template': 'chatml',
  };
  const flags = Object.entries({ ...options, ...(apiKey && { 'api-key': apiKey }) }).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  const child = spawn(program, [...flags, '--offline'], { stdio: 'ignore' });
  onTestFinished(async () => {
    if (child.kill('SIGKILL')) await once(child, 'exit');
    await rm(folder, { recursive: true });
  });

  const url = `http://127.0.0.1:${port}`;
  await eventually(async () => expect((await fetch(`${url}/health`)).status).toBe(200));
  return url;
}
