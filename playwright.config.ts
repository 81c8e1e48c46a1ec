import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_URL,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './test/browser/addresses';

const FIRST_RUN_FILE = 'firstRun.spec.ts';

// Only the screenshots show the demo organizations. Every other test creates its own data.
const demoOption = process.argv.includes('screenshots')
  ? '--demo'
  : '--no-demo';

// With DEV_PORT set, the tests use the stack that is already running on that port.
const reuseExistingServer = Boolean(process.env.DEV_PORT);
const gracefulShutdown = { signal: 'SIGTERM', timeout: 15_000 } as const;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium']).toString().trim()
  );
}

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 600_000 },
    {
      name: 'first-run',
      testDir: 'test/acceptance',
      testMatch: FIRST_RUN_FILE,
    },
    {
      name: 'acceptance',
      testDir: 'test/acceptance',
      testIgnore: FIRST_RUN_FILE,
      dependencies: ['first-run'],
      fullyParallel: true,
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: [
    {
      command: `npm run dev:server -- --reset ${demoOption}`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 240_000,
      reuseExistingServer,
      gracefulShutdown,
    },
    {
      command: 'npm run dev:preview',
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true&minify=false`,
      env: SERVER_ENVIRONMENT,
      timeout: 480_000,
      reuseExistingServer,
      gracefulShutdown,
    },
  ],
});
