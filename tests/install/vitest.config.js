// Apart from `npm test`, because each install takes minutes where SQLite has to be compiled.
import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['tests/install/*.check.js'], testTimeout: 30 * 60_000 } });
