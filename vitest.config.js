import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('mobile/src'), '@domain': folder('domain') } },
  test: { include: ['{domain,server,tests,bench}/**/*.test.js'], testTimeout: 60_000, hookTimeout: 120_000 },
});
