import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs a command line with its output showing, and tells whether it succeeded. */
export function run(command, { cwd = ROOT, env } = {}) {
  return spawnSync(command, { cwd, env: { ...process.env, ...env }, shell: true, stdio: 'inherit' }).status === 0;
}

export function runOrExit(command, options) {
  if (run(command, options)) return;
  console.error(`\n"${command}" failed; its output above says why.`);
  process.exit(1);
}
