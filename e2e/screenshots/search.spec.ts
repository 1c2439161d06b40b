import {BRUSSELS_CENTER} from '@/domain/geometry';

import {
  captureState,
  expect,
  failRequests,
  openApp,
  stallRequests,
  test,
} from '../support';
import {searchFor} from '../support/map';

test.beforeEach(({page}) =>
  openApp(page, {
    position: BRUSSELS_CENTER,
    storedValues: {
      recentSearches: ['Maison Orla', 'Avenue des Tilleuls', 'Print Museum'],
    },
  }),
);

test('search-recent', async ({page}) => {
  await searchFor(page, '');
  await expect(page.getByRole('heading', {name: 'Recent'})).toBeVisible();
  await captureState(page, 'search-recent');
});

test('search-loading', async ({page}) => {
  await stallRequests(page, /^\/search$/);
  await searchFor(page, 'museum');
  await expect(page.getByLabel('Searching')).toBeVisible();
  await captureState(page, 'search-loading');
});

test('search-results', async ({page}) => {
  await searchFor(page, 'tilleuls');
  await expect(page.getByRole('button', {name: 'Linde'}).first()).toBeVisible();
  await captureState(page, 'search-results');
});

test('search-empty', async ({page}) => {
  await searchFor(page, 'Zyxwood');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureState(page, 'search-empty');
});

test('search-error', async ({page}) => {
  await failRequests(page, /^\/search$/);
  await searchFor(page, '1000');
  await expect(
    page.getByRole('heading', {name: 'The search didn’t work'}),
  ).toBeVisible();
  await captureState(page, 'search-error');
});
