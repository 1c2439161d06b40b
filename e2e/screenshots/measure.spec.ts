import type {Page} from '@playwright/test';

import {captureState, expect, test} from '../support';
import {createAccount, openAppAs} from '../support/accounts';
import {clickButton} from '../support/buttons';
import {
  enterAnswer,
  fillMeasureForm,
  openAppWithPlace,
  openMeasure,
  POSITION_OUTSIDE_SEED_DATA,
} from '../support/measure';
import {createPlaceAs, openPlaceDetail} from '../support/places';

async function openSeedPlaceForm(
  page: Page,
  name: string,
  storedValues?: Record<string, unknown>,
) {
  await openAppAs(page, await createAccount(page), {storedValues});
  await openPlaceDetail(page, name);
  await openMeasure(page);
}

async function captureStep(page: Page, state: string, heading: string) {
  await expect(page.getByRole('heading', {name: heading})).toBeVisible();
  await captureState(page, `measure-${state}`);
}

test('measure: from the door to the edit', async ({page}) => {
  test.slow();
  // The success screen offers this place next.
  const {lat, lng} = POSITION_OUTSIDE_SEED_DATA;
  await createPlaceAs(page, await createAccount(page), 'Alder Pharmacy', {
    categoryKey: 'pharmacy',
    position: {lat: lat + 0.0004, lng},
  });
  await openAppWithPlace(page, 'Bistro Marelle', 'restaurant');
  await openPlaceDetail(page, 'Bistro Marelle');
  await openMeasure(page);

  await enterAnswer(page, 'Door width', 20);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'measure-invalid');

  for (const [state, heading, label, answer] of [
    ['door', 'How wide is the door?', 'Door width', 78],
    ['step', 'How high is the step?', 'Step height', '1,5'],
    ['ramp', 'Is there a fixed ramp?', 'Ramp', 'Portable, on request'],
    ['toilet', 'Is there an accessible toilet?', 'Accessible toilet', 'Yes'],
    ['toilet-door', 'How wide is the toilet door?', 'Toilet door width', 85],
  ] as const) {
    await enterAnswer(page, label, answer);
    await captureStep(page, state, heading);
    await clickButton(page, 'Next');
  }
  await captureStep(page, 'review', 'Check and save');

  await clickButton(page, 'Save measurement');
  await expect(page.getByText('Published for everyone')).toBeVisible();
  await captureState(page, 'measure-success');

  await clickButton(page, 'Change answers');
  await captureStep(page, 'edit', 'Edit your measurement');
});

test('measure: a parking bay', async ({page}) => {
  await openSeedPlaceForm(page, 'Bay Rue du Verger');
  await enterAnswer(page, 'Bay width', 350);
  await captureStep(page, 'bay-width', 'How wide is the bay?');
  await clickButton(page, 'Next');
  await captureStep(page, 'bay-length', 'How long is the bay?');
});

test('measure: known values of a place without an entrance', async ({page}) => {
  await openSeedPlaceForm(page, 'Willow playground');
  await captureStep(page, 'passage', 'How wide is the way in?');
  await clickButton(page, 'Skip');
  await captureStep(page, 'highest-step', 'What is the highest step?');
  await fillMeasureForm(page, {'Step height': 4});
  await captureStep(page, 'dropped-value', 'Check and save');
  await clickButton(page, 'Close');
  await captureStep(page, 'leave', 'Leave without saving?');
});

test('measure-obstacle', async ({page}) => {
  await openAppWithPlace(page, 'Roadworks', 'obstacle');
  await openPlaceDetail(page, 'Roadworks');
  await openMeasure(page);
  await captureStep(page, 'obstacle', 'How much room is left?');
});

for (const [state, storedValues] of [
  ['high-contrast', {isHighContrast: true}],
  ['large-text', {textScale: 2}],
] as const) {
  test(`measure-${state}`, async ({page}) => {
    await openSeedPlaceForm(page, 'Linden Pharmacy', storedValues);
    await enterAnswer(page, 'Door width', 78);
    await captureStep(page, state, 'How wide is the door?');
    await fillMeasureForm(page, {'Door width': 78});
    await captureStep(page, `review-${state}`, 'Check and save');
  });
}
