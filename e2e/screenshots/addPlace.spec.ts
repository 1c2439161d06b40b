import type {Page} from '@playwright/test';

import {captureState, expect, findSeedPlace, test} from '../support';
import {logInModerator, openAppAs} from '../support/accounts';
import {fillPlaceForm, openPlaceForm} from '../support/addPlace';
import {openPlaceDetail} from '../support/places';

function submitForm(page: Page) {
  return page.getByRole('button', {name: 'Save and measure'}).click();
}

test.beforeEach(async ({page}) => {
  await openAppAs(page, await logInModerator(page), {
    position: await findSeedPlace(page, 'Maison Orla'),
  });
});

test('add-place-pin', async ({page}) => {
  await page.getByRole('button', {name: 'Add a place'}).click();
  await page.getByRole('button', {name: 'I am here'}).click();
  await expect(page.getByText(/^Near /)).toBeVisible();
  await captureState(page, 'add-place-pin');
});

test('add-place-form and add-place-duplicate', async ({page}) => {
  await openPlaceForm(page);
  await fillPlaceForm(page, 'Restaurant', 'Orla');
  await expect(page.getByRole('textbox', {name: 'Postcode'})).toHaveValue(
    '1000',
  );
  await captureState(page, 'add-place-form');

  await submitForm(page);
  await expect(page.getByText('Is this the same place?')).toBeVisible();
  await captureState(page, 'add-place-duplicate');
});

test('add-place-opening-hours', async ({page}) => {
  await openPlaceForm(page);
  await page.getByRole('radio', {name: 'Set hours'}).click();
  await page.getByRole('button', {name: 'Add other times'}).click();
  const timeInputs = page.getByRole('textbox', {name: /^(Opens|Closes)$/});
  for (const [index, time] of ['930', '18', '10', '16'].entries()) {
    await timeInputs.nth(index).fill(time);
  }
  await page.getByRole('checkbox', {name: 'Saturday'}).last().click();
  await page
    .getByRole('button', {name: 'Choose photos'})
    .scrollIntoViewIfNeeded();
  await captureState(page, 'add-place-opening-hours');
});

test('add-place-invalid', async ({page}) => {
  await openPlaceForm(page);
  await submitForm(page);
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await captureState(page, 'add-place-invalid');
});

test('add-place-edit', async ({page}) => {
  await openPlaceDetail(page, 'Maison Orla');
  await page.getByRole('button', {name: 'Edit place'}).click();
  await expect(page.getByRole('button', {name: 'Save changes'})).toBeVisible();
  await captureState(page, 'add-place-edit');
});
