// Runs the browser preview against a dev server with its own empty database.

import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverPort = process.env.E2E_PORT ?? '8090';
const previewPort = process.env.E2E_PREVIEW_PORT ?? '5183';
const reuseExistingServer = !process.env.CI;
const STARTUP_TIMEOUT_MS = 300_000;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
databaseUrl.pathname = `/covey_e2e_${serverPort}`;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not in PATH. Install it or set CHROMIUM_PATH.'
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  // The tests share the dev server's clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Differs from Phoenix, so that a time in the phone's zone is noticed.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.shots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'go run ./dev',
      cwd: '../server',
      env: {
        AUTH_RATE_LIMIT_PER_MINUTE: '10000',
        AZ511_KEY: '',
        AZ511_URL: '',
        CGO_ENABLED: '0',
        DATABASE_URL: databaseUrl.href,
        LOG_LEVEL: 'warn',
        PORT: serverPort,
        REDIS_PREFIX: `covey-e2e-${serverPort}`,
        RESET_DATA: 'true',
        SIMULATION_ENABLED: process.env.SIMULATION_ENABLED ?? 'false',
        SPEED_FEED_URL: '',
      },
      url: `http://127.0.0.1:${serverPort}/health`,
      reuseExistingServer,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: 'vite build dev && vite preview dev --bypass-lock',
      env: { PORT: serverPort, PREVIEW_PORT: previewPort },
      url: `http://127.0.0.1:${previewPort}/phone.html`,
      reuseExistingServer,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
