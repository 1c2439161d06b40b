import {defineConfig} from '@playwright/test';

import {findChromiumPath} from './e2e/support/chromium';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  timeout: 600_000,
  projects: [
    {
      testDir: 'benchmarks',
      testMatch: 'app.ts',
      use: {
        // A pan then ends on release, without inertia.
        contextOptions: {reducedMotion: 'reduce'},
        // V8 runs with its default flags.
        launchOptions: {
          executablePath: findChromiumPath(),
          args: ['--disable-gpu-compositing'],
        },
      },
    },
  ],
});
