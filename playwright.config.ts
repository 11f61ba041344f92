import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/systemPackages';

const port = process.env.E2E_PORT ?? '4317';
const ownServer = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: process.env.E2E_URL ?? ownServer,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-GB',
    launchOptions: chromiumOptions(),
  },
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: 'npm start',
        url: `${ownServer}/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        env: {
          PORT: port,
          HOST: '127.0.0.1',
          DATA_DIR: (process.env.E2E_DATA_DIR ??= mkdtempSync(path.join(tmpdir(), 'jlpt-reading-e2e-'))),
          DATABASE_URL: '',
          LOG_LEVEL: 'warn',
        },
      },
});
