import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

if (existsSync('.env')) process.loadEnvFile('.env');

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  // The tests share one database, its markets' runs and the fake's push token.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test also waits for Metro's bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m tests.e2e_server ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      // SIGINT lets the server drop its temporary database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      env: { POLYVANE_API_PORT: String(API_PORT), EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
      url: APP_URL,
      timeout: 180_000,
    },
  ],
});
