import {expect, type Page} from '@playwright/test';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {listAxeViolations, listUndersizedTargets} from './accessibility';
import {captureLayouts, isLayoutMode} from './captureLayouts';

/**
 * Writes screenshots/<name>.png, then checks the state's accessibility.
 * Assert that the state is visible first.
 */
export async function captureState(page: Page, name: string) {
  if (isLayoutMode()) {
    await captureLayouts(page, name);
    return;
  }
  // Reanimated runs on requestAnimationFrame, which Playwright cannot fast-forward.
  await page.waitForTimeout(2 * MOTION_DURATION_MS);
  // WebMapView has this attribute until MapLibre is idle.
  await expect(page.locator('[data-map-rendering]')).toHaveCount(0);
  await page.screenshot({
    path: `screenshots/${name}.png`,
    animations: 'disabled',
  });

  expect
    .soft(await listAxeViolations(page), 'WCAG 2.2 AA violations')
    .toEqual([]);
  expect
    .soft(await listUndersizedTargets(page), 'targets under 44 pt')
    .toEqual([]);
}
