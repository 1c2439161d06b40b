import type {Page} from '@playwright/test';

import {PREVIEW_HOST} from './servers';

/** Cuts the network, but still serves the preview's own files, which a phone has installed. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(
    ({hostname, pathname}) =>
      hostname === PREVIEW_HOST && !pathname.startsWith('/api/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}
