// Runs every check. Under CI=true a missing outside program fails the run; elsewhere its suite is skipped by name.
import { findProgram, PROGRAMS } from './programs.js';
import { run } from './run.js';

const missing = Object.keys(PROGRAMS).filter((name) => !findProgram(name));

const STEPS = {
  ESLint: 'npx eslint --max-warnings 0 .',
  Formatting: 'npx prettier --check .',
  'Domain and server tests': 'npx vitest run',
  'App tests, as iOS and as Android': 'npm test --workspace mobile',
  ...(!missing.includes('chromium') && { 'Browser tests': 'npx playwright test' }),
};

const failed = Object.keys(STEPS).filter((name) => {
  console.log(`\n=== ${name}`);
  return !run(STEPS[name]);
});

console.log();
for (const name of missing)
  console.log(`Skipped ${PROGRAMS[name].suite}: no ${name}. To get it: ${PROGRAMS[name].get}`);
if (missing.length > 0 && process.env.CI) failed.push('a suite was skipped');
console.log(failed.length > 0 ? `Failed: ${failed.join('; ')}` : 'All checks passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
