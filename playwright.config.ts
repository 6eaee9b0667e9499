import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/commands/find-chromium';

const port = process.env.E2E_PORT ?? '4179';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--no-pings'],
    },
  },
  webServer: { command: 'npm run -s preview', url: baseURL, env: { PORT: port } },
});
