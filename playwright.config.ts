import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/chromium';

const port = Number(process.env.TEST_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  forbidOnly: true,
  fullyParallel: true,
  // Tests wait for audio in real time, so two cores keep three workers running.
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  // Also bounds the start and the shutdown of the server and the workers.
  globalTimeout: 20 * 60_000,
  // If the app does not start, every test would wait for its timeout: over an hour in all.
  maxFailures: 6,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv test/app/dist --single --quiet --port ${port}`, port },
});
