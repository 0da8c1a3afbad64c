import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

/** Set it to test a server that is already running, such as the one of `npm run dev`. */
const runningServerUrl = process.env.MATSIDE_URL;
const STATIC_SERVER_PORT = 8090;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: runningServerUrl ? 1 : '50%',
  timeout: runningServerUrl ? 300_000 : 120_000,
  expect: { timeout: runningServerUrl ? 90_000 : 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    actionTimeout: runningServerUrl ? 90_000 : 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
  ],
  webServer: runningServerUrl
    ? undefined
    : {
        command: `tsx scripts/serve-static.ts dev/dist ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
      },
});
