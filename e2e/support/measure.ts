import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {type CategoryKey, getCategoryId} from '@/domain/categories';

import {createAccount, openAppAs, requestAs} from './accounts';

export const POSITION_OUTSIDE_SEED_DATA = {lat: 50.87, lng: 4.39};

/** By the label of the field. A number or a string is typed; a choice is the label of its option. */
export type MeasureAnswers = {
  'Door width'?: number | string;
  'Passage width'?: number | string;
  'Step height'?: number | string;
  Ramp?: 'Yes' | 'No' | 'Portable, on request';
  'Accessible toilet'?: 'Yes' | 'No';
  'Toilet door width'?: number | string;
  'Bay width'?: number | string;
  'Bay length'?: number | string;
};

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Creates an unmeasured place, opens the app signed in, and returns the place's id. */
export async function openAppWithPlace(
  page: Page,
  name: string,
  categoryKey: CategoryKey,
  options?: Parameters<typeof openAppAs>[2],
) {
  const session = await createAccount(page);
  const id = randomUUID();
  await requestAs(page, session, 'POST', '/places', {
    data: {
      id,
      name,
      categoryId: getCategoryId(categoryKey),
      ...POSITION_OUTSIDE_SEED_DATA,
    },
  });
  await openAppAs(page, session, options);
  return id;
}

/** Opens Measure from the Place sheet or Place detail. */
export async function openMeasure(page: Page) {
  await getButton(page, /^Measure( it)?$/)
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
  const skipButton = getButton(page, 'Skip');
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
    await getButton(page, new RegExp(`^${label}, `)).click();
    await enterAnswer(page, label, answer);
    await getButton(page, 'Next').click();
    await skipToReview(page);
  }
}

/** Fills in and saves the open form, and ends on the success screen, whose button is "Done". */
export async function saveMeasurement(page: Page, answers: MeasureAnswers) {
  await fillMeasureForm(page, answers);
  await getButton(page, /^Save (measurement|changes)$/).click();
  await expect(
    page.getByRole('heading', {name: /^(Measurement|Changes) saved$/}),
  ).toBeVisible();
}
