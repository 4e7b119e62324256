import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH, PHONE } from '../dev/chromium';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: CHROMIUM_LAUNCH,
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
  ],
});
