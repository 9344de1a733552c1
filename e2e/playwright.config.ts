import {defineConfig} from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
} from './support/environment';
import type {Options} from './support/fixtures';

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig<Options>({
  outputDir: '../build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Berlin',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {
      name: 'e2e',
      testIgnore: '**/screenshots/**',
      // Far from the clubs' time zone, so that a time on the device's clock fails a test.
      use: {timezoneId: 'America/Los_Angeles'},
    },
    {
      name: 'screenshots',
      testDir: './screenshots',
      timeout: 600_000,
      use: {clubName: 'Tennisclub Blau-Weiß', deviceScaleFactor: 2},
    },
  ],
  webServer: [
    {
      name: 'API',
      command: `scripts/server-python.sh -m dev --port ${API_PORT} --database-suffix e2e --reset`,
      cwd: PROJECT_DIRECTORY,
      url: `${API_URL}/ready`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'Preview',
      command: 'npm run --silent dev:preview -- --env static',
      cwd: PROJECT_DIRECTORY,
      env: {API_PORT, PREVIEW_PORT, NODE_ENV: 'development'},
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
      stdout: 'pipe',
      gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
    },
  ],
});
