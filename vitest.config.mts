import path from 'node:path';
import {defineConfig} from 'vitest/config';

// The server and its dependencies are ES modules, which Jest 29 cannot load natively.
export default defineConfig({
  resolve: {alias: {'@': path.join(import.meta.dirname, 'src')}},
  test: {
    include: [
      '{contract,server,dev,bench,test/guidance,test/integration}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
