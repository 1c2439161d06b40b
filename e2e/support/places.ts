import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {TokenResponse} from '@/api/generated';
import {type CategoryKey, getCategoryId} from '@/domain/categories';
import type {LatLng} from '@/domain/geometry';

import {requestAs} from './accounts';
import {searchFor} from './map';

const DEFAULT_POSITION = {lat: 50.8471, lng: 4.3519};

type PlaceOptions = {categoryKey?: CategoryKey; position?: LatLng};

/** Opens Place detail from the map, through the first search result for name. */
export async function openPlaceDetail(page: Page, name: string) {
  await searchFor(page, name);
  await page
    .getByRole('button', {name: `${name}, `})
    .first()
    .click();
}

export async function openPlaceSheet(page: Page, name: string) {
  await openPlaceDetail(page, name);
  await page.getByRole('button', {name: 'Show on map'}).click();
  await expect(page.getByRole('button', {name: 'Details'})).toBeVisible();
}

/** Earlier screens stay in the page, hidden, and can hold the same text. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({visible: true}).first();
}

/** Adds a place through the API, by default a café near the centre, and returns its id. */
export async function createPlaceAs(
  page: Page,
  session: TokenResponse,
  name: string,
  {categoryKey = 'bar', position = DEFAULT_POSITION}: PlaceOptions = {},
): Promise<string> {
  const id = randomUUID();
  await requestAs(page, session, 'POST', '/places', {
    data: {id, name, categoryId: getCategoryId(categoryKey), ...position},
  });
  return id;
}
