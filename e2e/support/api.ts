import type {Page} from '@playwright/test';

import type {ListPlacesResponse} from '@/api/generated';

type ListedPlace = ListPlacesResponse['items'][number];

const SEED_DATA_BBOX = '4.335,50.835,4.37,50.858';

/** Returns the first place of the seed data with that name, or that the predicate accepts. */
export async function findSeedPlace(
  page: Page,
  filter: string | ((place: ListedPlace) => boolean),
): Promise<ListedPlace> {
  const response = await page.request.get('/api/places', {
    params: {bbox: SEED_DATA_BBOX},
    failOnStatusCode: true,
  });
  const {items}: ListPlacesResponse = await response.json();
  const place = items.find(
    typeof filter === 'string' ? ({name}) => name === filter : filter,
  );
  if (!place) {
    throw new Error(`none of ${items.length} places matches filter ${filter}`);
  }
  return place;
}

function matchApiPath(pathPattern: RegExp) {
  return ({pathname}: URL) =>
    pathname.startsWith('/api/') &&
    pathPattern.test(pathname.slice('/api'.length));
}

/** Never answers the requests whose API path matches, until page.unrouteAll(). */
export async function stallRequests(page: Page, pathPattern: RegExp) {
  await page.route(matchApiPath(pathPattern), () => {});
}

/** Answers the requests whose API path matches with an error, until page.unrouteAll(). */
export async function failRequests(
  page: Page,
  pathPattern: RegExp,
  {status = 500, code = 'internal_error'} = {},
) {
  await page.route(matchApiPath(pathPattern), route =>
    route.fulfill({status, json: {code, detail: 'injected by failRequests'}}),
  );
}
