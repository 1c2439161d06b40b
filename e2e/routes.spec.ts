import {expect, openApp, test} from './support';
import {openPlaceDetail} from './support/places';
import {waitForRoute} from './support/routes';

test('acceptance check 12: without location, a picked origin gives a route', async ({
  page,
}) => {
  await openApp(page);
  await openPlaceDetail(page, 'Print Museum');
  await page.getByRole('button', {name: 'Accessible route'}).click();
  await expect(
    page.getByRole('button', {name: 'Current location'}),
  ).toBeDisabled();

  await page.getByRole('button', {name: 'Choose on the map'}).click();
  await page.getByRole('button', {name: 'Use this spot'}).click();

  await waitForRoute(page);
  await page.getByRole('button', {name: 'Show each turn'}).click();
  await expect(page.getByText(/onto Impasse des Imprimeurs/)).toBeVisible();
});
