import type {Page} from '@playwright/test';

import type {LatLng} from '@/domain/geometry';
import {DEFAULT_PROFILE, type Profile} from '@/domain/profile';
import type {AuthTokens} from '@/services/credentials';

import {isLayoutMode, LAYOUT_TEXT_SCALE} from './captureLayouts';
import {CAMERA_BLOCKED_KEY} from '../../dev/services/webPermissions';
import {TOKENS_KEY} from '../../dev/services/webTokenStore';

export type AppOptions = {
  /** False opens the first launch. */
  isOnboarded?: boolean;
  /** Overrides of DEFAULT_PROFILE. */
  profile?: Partial<Profile>;
  /** Values of persisted atoms by storage key, in format version 1. */
  storedValues?: Record<string, unknown>;
  /** Without a position, the location permission is denied. */
  position?: LatLng;
  isCameraBlocked?: boolean;
  /** The content of the token store. */
  tokens?: AuthTokens;
};

/** Grants the location permission and moves the device to position. */
async function setPosition(page: Page, {lat, lng}: LatLng) {
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({latitude: lat, longitude: lng, accuracy: 5});
}

/** Writes localStorage on the app's origin, without starting the app. */
async function writeStorage(page: Page, values: Record<string, unknown>) {
  await page.route(
    '/empty',
    route => route.fulfill({contentType: 'text/html', body: ''}),
    {times: 1},
  );
  await page.goto('/empty');
  await page.evaluate(entries => {
    for (const [key, value] of entries) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, Object.entries(values));
}

/** Opens the app. After it, page.reload() is a restart that keeps the storage. */
export async function openApp(page: Page, options: AppOptions = {}) {
  const {isOnboarded = true, profile, storedValues, position} = options;
  if (position) {
    await setPosition(page, position);
  }
  if (isLayoutMode()) {
    // Rendering the basemap on the CPU is slow, and each resize repeats it.
    await page.context().route('/dev/basemap.geojson', route => route.abort());
  }
  const atomValues = {
    ...(isOnboarded && {
      hasSeenOnboarding: true,
      profile: {...DEFAULT_PROFILE, ...profile},
    }),
    ...(isLayoutMode() && {textScale: LAYOUT_TEXT_SCALE}),
    ...storedValues,
  };
  await writeStorage(page, {
    ...Object.fromEntries(
      Object.entries(atomValues).map(([key, value]) => [
        key,
        {version: 1, value},
      ]),
    ),
    ...(options.isCameraBlocked && {[CAMERA_BLOCKED_KEY]: true}),
    ...(options.tokens && {[TOKENS_KEY]: options.tokens}),
  });
  await page.goto('/');
}
