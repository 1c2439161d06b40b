import {BRUSSELS_CENTER} from '@/domain/geometry';

import {
  captureState,
  expect,
  failRequests,
  openApp,
  stallRequests,
  test,
} from '../support';
import {goOffline} from '../support/offline';
import {openRoutePlanner, planRouteTo, waitForRoute} from '../support/routes';

test('route-planner-location-denied', async ({page}) => {
  await openApp(page);
  await planRouteTo(page, 'Print Museum');
  await expect(page.getByText('Where do you start?')).toBeVisible();
  await captureState(page, 'route-planner-location-denied');
});

test('route-planner-no-route', async ({page}) => {
  await openApp(page, {position: {lat: 50.86, lng: 4.3525}});
  await planRouteTo(page, 'Print Museum');
  await expect(page.getByText('No route found')).toBeVisible();
  await captureState(page, 'route-planner-no-route');
});

test.describe('from the centre', () => {
  test.beforeEach(({page}) => openApp(page, {position: BRUSSELS_CENTER}));

  test('route-planner-empty, search and pick-point', async ({page}) => {
    await openRoutePlanner(page);
    await expect(page.getByText('Where are you going?')).toBeVisible();
    await captureState(page, 'route-planner-empty');

    await page.getByRole('button', {name: 'Choose a destination'}).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await captureState(page, 'route-planner-search');

    await page.getByRole('button', {name: 'Choose on the map'}).click();
    await expect(
      page.getByRole('button', {name: 'Use this spot'}),
    ).toBeVisible();
    await captureState(page, 'route-planner-pick-point');
  });

  test('route-planner-loading', async ({page}) => {
    await stallRequests(page, /^\/route$/);
    await planRouteTo(page, 'Print Museum');
    await expect(page.getByLabel('Finding your route')).toBeVisible();
    await captureState(page, 'route-planner-loading');
  });

  test('route-planner-error', async ({page}) => {
    await failRequests(page, /^\/route$/);
    await planRouteTo(page, 'Print Museum');
    await expect(page.getByText('The route didn’t load')).toBeVisible();
    await captureState(page, 'route-planner-error');
  });

  test('route-planner-compliant', async ({page}) => {
    await planRouteTo(page, 'Linden Pharmacy');
    await expect(page.getByText('No warnings')).toBeVisible();
    await captureState(page, 'route-planner-compliant');
  });

  test('route-planner-warnings and turns', async ({page}) => {
    await planRouteTo(page, 'Print Museum');
    await expect(page.getByText('No known barriers')).toBeVisible();
    await captureState(page, 'route-planner-warnings');

    await page.getByRole('button', {name: 'Show each turn'}).click();
    await page.getByRole('button', {name: 'of cobbles'}).click();
    await expect(page.getByRole('button', {name: 'Whole route'})).toBeVisible();
    await captureState(page, 'route-planner-turns');
  });

  test('route-planner-non-compliant', async ({page}) => {
    await planRouteTo(page, 'Café Belvédère');
    await expect(page.getByText('Has barriers')).toBeVisible();
    await captureState(page, 'route-planner-non-compliant');
  });

  test('route-planner-offline', async ({page}) => {
    await planRouteTo(page, 'Print Museum');
    await waitForRoute(page);
    await goOffline(page);
    await page.reload();
    await openRoutePlanner(page);
    await expect(page.getByText('You’re offline. Saved')).toBeVisible();
    await captureState(page, 'route-planner-offline');
  });
});
