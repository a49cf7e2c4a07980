import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import { launchServer } from '../../../e2e/support/server.js';

/** The `jobsite` command as a process of its own, for one test file. */
export function useServerProcess() {
  const handle = {};
  beforeAll(async () => {
    handle.dataDir = mkdtempSync(join(tmpdir(), 'jobsite-'));
    Object.assign(handle, await launchServer({ DATA_DIR: handle.dataDir, SAMPLE: 'off', RATE_LIMITS: 'off' }));
  });
  afterAll(async () => {
    await handle.stop();
    rmSync(handle.dataDir, { recursive: true });
  });
  return handle;
}

export const eventually = (check, timeout = 20_000) => vi.waitFor(check, { timeout, interval: 10 });

export async function readAll(person, path) {
  const items = [];
  for (let after = ''; after !== null;) {
    const page = await person.call('GET', after ? `${path}?after=${after}` : path);
    items.push(...page.items);
    after = page.next;
  }
  return items;
}
