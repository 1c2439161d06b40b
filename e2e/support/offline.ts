import type {Page} from '@playwright/test';

/** Cuts the network, but still serves the preview's own files, which a phone has installed. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(
    ({origin, pathname}) =>
      origin === process.env.E2E_PREVIEW_URL && !pathname.startsWith('/api/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}
