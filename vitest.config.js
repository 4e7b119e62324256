import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server,dev,scripts}/**/*.test.ts'],
    setupFiles: ['dev/seed-property-tests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    coverage: {
      include: ['{packages/core,apps/server}/src/**/*.ts'],
      exclude: ['**/__tests__/**'],
      reporter: ['text-summary', 'html'],
      reportsDirectory: '.cache/coverage/node',
      thresholds: {
        'packages/core/**': { lines: 93, statements: 92, functions: 91, branches: 86 },
        'apps/server/**': { lines: 89, statements: 89, functions: 90, branches: 87 },
      },
    },
  },
});
