import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findProgram } from './scripts/programs.js';

const folder = (path) => fileURLToPath(new URL(path, import.meta.url));

const everything = {
  name: 'sqlite',
  include: ['{domain,server,tests,bench}/**/*.test.js'],
  exclude: ['**/*.postgres.test.js'],
};

const serverOnPostgres = {
  name: 'postgres',
  include: ['server/**/*.test.js'],
  exclude: ['server/assistant/answerer/**'],
  globalSetup: 'server/testing/postgres-setup.js',
};

export default defineConfig({
  resolve: { alias: { '@': folder('mobile/src'), '@domain': folder('domain') } },
  test: {
    testTimeout: 240_000,
    hookTimeout: 240_000,
    projects: [everything, ...(findProgram('postgres') ? [serverOnPostgres] : [])].map((test) => ({
      extends: true,
      test,
    })),
  },
});
