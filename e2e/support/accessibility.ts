import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

const MIN_TARGET_SIZE_PT = 44;

const TARGET_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'option',
  'radio',
  'slider',
  'switch',
  'tab',
];

export const TARGET_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...TARGET_ROLES.map(role => `[role="${role}"]`),
].join(', ');

export async function listAxeViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // The default mode opens a second page to support iframes, which the app has none of.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Lists the controls that are exposed to assistive technology and smaller than 44 pt. */
export function listUndersizedTargets(page: Page): Promise<string[]> {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          element =>
            element.checkVisibility({visibilityProperty: true}) &&
            !element.closest('[aria-hidden="true"], [inert]'),
        )
        .flatMap(element => {
          const {width, height} = element.getBoundingClientRect();
          const name =
            element.getAttribute('aria-label') ?? element.textContent;
          return Math.round(Math.min(width, height)) < minSize
            ? [`"${name}" is ${width} x ${height}`]
            : [];
        }),
    MIN_TARGET_SIZE_PT,
  );
}
