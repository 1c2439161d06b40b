import {expect, type Page, test} from '@playwright/test';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {listClippedTexts, listUnreachableControls} from './layoutDefects';

export const LAYOUT_PROJECT_NAME = 'layout';
export const LAYOUT_TEXT_SCALE = 2;

const VIEWPORTS = {
  portrait: {width: 320, height: 568},
  landscape: {width: 568, height: 320},
};
/** The portrait viewport minus the 253 pt keyboard of an iPhone of that size. */
const KEYBOARD_VIEWPORT = {width: 320, height: 315};

export function isLayoutMode(): boolean {
  return test.info().project.name === LAYOUT_PROJECT_NAME;
}

/** Writes screenshots/layout/<viewport>/<name>.png and checks each viewport's layout. */
export async function captureLayouts(page: Page, name: string) {
  const initialViewport = page.viewportSize();
  const focusedInputs = page.locator('input:focus, textarea:focus');
  const viewports = {
    ...((await focusedInputs.count()) > 0 && {keyboard: KEYBOARD_VIEWPORT}),
    ...VIEWPORTS,
  };

  for (const [viewportName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(2 * MOTION_DURATION_MS);
    // A phone scrolls the focused input into view when the keyboard opens.
    await focusedInputs.evaluateAll(([input]) =>
      input?.scrollIntoView({block: 'nearest'}),
    );
    await page.screenshot({
      path: `screenshots/layout/${viewportName}/${name}.png`,
      animations: 'disabled',
    });
    const defects = [
      ...(await listClippedTexts(page)),
      ...(await listUnreachableControls(page)),
    ];
    expect.soft(defects, `${viewportName}/${name}`).toEqual([]);
  }

  if (initialViewport) {
    await page.setViewportSize(initialViewport);
  }
}
