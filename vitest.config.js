import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server,dev,scripts}/**/*.test.ts'],
    setupFiles: ['dev/seed-property-tests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
