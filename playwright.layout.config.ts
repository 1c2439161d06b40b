import {defineConfig} from '@playwright/test';

import {LAYOUT_PROJECT_NAME} from './e2e/support/captureLayouts';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  projects: [
    {
      name: LAYOUT_PROJECT_NAME,
      testDir: 'e2e/screenshots',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
