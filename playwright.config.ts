import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';

import {findChromiumPath} from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each worker has its own browser, API and database.
  workers: Math.min(availableParallelism(), 4),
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
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        // Without a GPU, the software compositor is faster than an emulated GPU.
        '--disable-gpu-compositing',
        // A page closes before V8's optimising compilers have repaid their CPU time.
        '--js-flags=--max-opt=1',
      ],
    },
  },
  // A worker runs one project, so screenshots show no data written by a journey.
  projects: [
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1),
        contextOptions: {reducedMotion: 'reduce'},
      },
    },
    {name: 'journeys', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**'},
  ],
});
