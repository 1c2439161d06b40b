import {defineConfig} from '@playwright/test';

import {findChromiumPath} from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // The tests share one database, and the map renders on the CPU.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Brussels',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromiumPath()},
  },
  // Screenshots run first, so that they show no data written by a journey.
  projects: [
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
    {name: 'journeys', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**'},
  ],
});
