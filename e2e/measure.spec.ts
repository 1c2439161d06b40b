import {expect, test} from './support';
import {
  enterAnswer,
  fillMeasureForm,
  openAppWithPlace,
  openMeasure,
  saveMeasurement,
} from './support/measure';
import {
  getVisibleText,
  openPlaceDetail,
  openPlaceSheet,
} from './support/places';

test('acceptance check 5: a bay of 330 x 550 does not suit a parking profile of 350 x 500', async ({
  page,
}) => {
  await openAppWithPlace(page, 'Quince Yard Bay', 'parking', {
    profile: {parkWidthCm: 350, parkLengthCm: 500},
  });
  await openPlaceDetail(page, 'Quince Yard Bay');
  await openMeasure(page);

  await saveMeasurement(page, {'Bay width': 330, 'Bay length': 550});

  await expect(getVisibleText(page, 'Not suitable')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('heading', {name: 'Not suitable'})).toBeVisible();
  await expect(
    getVisibleText(page, 'Bay 330 cm wide, you need 350 cm'),
  ).toBeVisible();
});

test('acceptance check 9: a door of 20 cm shows a message and cannot be saved', async ({
  page,
}) => {
  await openAppWithPlace(page, 'Juniper Kiosk', 'shop');
  await openPlaceDetail(page, 'Juniper Kiosk');
  await openMeasure(page);

  await enterAnswer(page, 'Door width', 20);

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a width between 40 and 300 cm.',
  );
  await expect(page.getByRole('button', {name: 'Next'})).toBeDisabled();
  await fillMeasureForm(page, {});
  await expect(
    page.getByRole('button', {name: 'Save measurement'}),
  ).toBeDisabled();
});

test('saves a door and a step in 6 taps from the Place sheet', async ({
  page,
}) => {
  const placeId = await openAppWithPlace(page, 'Medlar Books', 'shop');
  await openPlaceSheet(page, 'Medlar Books');
  let tapCount = 0;
  async function tapButton(name: string) {
    tapCount += 1;
    await page.getByRole('button', {name, exact: true}).click();
  }
  async function typeDigits(name: string, digits: string) {
    await expect(page.getByRole('textbox', {name})).toBeFocused();
    await page.keyboard.type(digits);
  }

  await tapButton('Measure it');
  await typeDigits('Door width', '78');
  await tapButton('Next');
  await typeDigits('Step height', '2');
  await tapButton('Next');
  while (
    await page.getByRole('button', {name: 'Skip', exact: true}).isVisible()
  ) {
    await tapButton('Skip');
  }
  await tapButton('Save measurement');

  await expect(page.getByText('Published for everyone')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(6);
  const response = await page.request.get(`/api/places/${placeId}`);
  expect(await response.json()).toMatchObject({
    currentMeasurement: {doorWidthCm: 78, stepHeightCm: 2},
  });
});
