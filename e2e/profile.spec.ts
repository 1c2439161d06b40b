import {expect, openApp, test} from './support';

test('keeps the values of the first launch after a restart', async ({page}) => {
  await openApp(page, {isOnboarded: false});
  await page.getByRole('radio', {name: 'Pram'}).click();
  await page.getByLabel('Pram width in centimetres').fill('58,5');
  await page.getByRole('button', {name: 'Increase: Highest step'}).click();
  await page.getByRole('button', {name: 'Show my map'}).click();
  await expect(
    page.getByRole('tab', {name: 'Map', selected: true}),
  ).toBeVisible();

  await page.reload();
  await page.getByRole('tab', {name: 'Profile'}).click();

  await expect(page.getByLabel('Pram width in centimetres')).toHaveValue('59');
  await expect(page.getByLabel('Highest step in centimetres')).toHaveValue('4');
});

test('marks the default values after a skipped first launch, until one changes', async ({
  page,
}) => {
  const notice = page.getByText('These aren’t your sizes yet');
  await openApp(page, {isOnboarded: false});
  await page.getByRole('button', {name: 'Skip'}).click();
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(notice).toBeVisible();

  await page.getByRole('button', {name: 'Decrease: Chair width'}).click();

  await expect(notice).toBeHidden();
});

test('closes the text size sheet on a press of the scrim and returns focus', async ({
  page,
}) => {
  const row = page.getByRole('button', {name: 'Text size'});
  await openApp(page);
  await page.getByRole('tab', {name: 'Profile'}).click();
  await row.click();
  await expect(page.getByRole('dialog', {name: 'Text size'})).toBeVisible();

  await page.mouse.click(200, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(row).toBeFocused();
});

test('shows a toast above the tab bar', async ({page}) => {
  await openApp(page, {profile: {parkWidthCm: 350, parkLengthCm: 500}});
  await page.getByRole('tab', {name: 'Profile'}).click();

  await page.getByRole('button', {name: 'Remove parking space'}).click();

  const undoBox = await page.getByRole('button', {name: 'Undo'}).boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  expect(undoBox!.y + undoBox!.height).toBeLessThan(tabBarBox!.y);
});
