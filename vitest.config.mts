import {defineConfig} from 'vitest/config';

// The server and its dependencies are ES modules, which Jest 29 cannot load natively.
export default defineConfig({
  test: {
    include: ['{contract,server,dev,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
