import {expect, type Page} from '@playwright/test';

import type {CategoryKey} from '@/domain/categories';

import {createAccount, openAppAs} from './accounts';
import {clickButton, locateButton} from './buttons';
import type {AppOptions} from './openApp';
import {createPlaceAs} from './places';

export const POSITION_OUTSIDE_SEED_DATA = {lat: 50.87, lng: 4.39};

/** By the label of the field. A number or a string is typed; a choice is the label of its option. */
type MeasureAnswers = {
  'Door width'?: number | string;
  'Passage width'?: number | string;
  'Step height'?: number | string;
  Ramp?: 'Yes' | 'No' | 'Portable, on request';
  'Accessible toilet'?: 'Yes' | 'No';
  'Toilet door width'?: number | string;
  'Bay width'?: number | string;
  'Bay length'?: number | string;
};

/** Creates an unmeasured place, opens the app signed in, and returns the place's id. */
export async function openAppWithPlace(
  page: Page,
  name: string,
  categoryKey: CategoryKey,
  options?: AppOptions,
) {
  const session = await createAccount(page);
  const id = await createPlaceAs(page, session, name, {
    categoryKey,
    position: POSITION_OUTSIDE_SEED_DATA,
  });
  await openAppAs(page, session, options);
  return id;
}

/** Opens Measure from the Place sheet or Place detail. */
export async function openMeasure(page: Page) {
  await locateButton(page, /^Measure( it)?$/)
    .first()
    .click();
}

/** Answers the question that is open, without leaving it. */
export async function enterAnswer(
  page: Page,
  label: string,
  answer: number | string,
) {
  if (label === 'Ramp' || label === 'Accessible toilet') {
    await page
      .getByRole('radiogroup', {name: label})
      .getByRole('radio', {name: String(answer), exact: true})
      .click();
  } else {
    await page
      .getByRole('textbox', {name: label, exact: true})
      .fill(String(answer));
  }
}

async function skipToReview(page: Page) {
  const skipButton = locateButton(page, 'Skip');
  await expect(
    page.getByRole('progressbar', {name: /^(Question|Review)/}),
  ).toBeVisible();
  while (await skipButton.isVisible()) {
    await skipButton.click();
  }
}

/** Enters answers in a new or an edited measurement, and ends on the review. */
export async function fillMeasureForm(page: Page, answers: MeasureAnswers) {
  await skipToReview(page);
  for (const [label, answer] of Object.entries(answers)) {
    await clickButton(page, new RegExp(`^${label}, `));
    await enterAnswer(page, label, answer);
    await clickButton(page, 'Next');
    await skipToReview(page);
  }
}

/** Fills in and saves the open form, and ends on the success screen, whose button is "Done". */
export async function saveMeasurement(page: Page, answers: MeasureAnswers) {
  await fillMeasureForm(page, answers);
  await clickButton(page, /^Save (measurement|changes)$/);
  await expect(
    page.getByRole('heading', {name: /^(Measurement|Changes) saved$/}),
  ).toBeVisible();
}
