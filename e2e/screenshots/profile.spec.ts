import type {Page} from '@playwright/test';

import {captureState, expect, openApp, test} from '../support';
import {openPlaceDetail} from '../support/places';

async function openProfile(page: Page, storedValues = {}) {
  await openApp(page, {
    profile: {parkWidthCm: 350, parkLengthCm: 500},
    storedValues,
  });
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();
}

test('onboarding-default', async ({page}) => {
  await openApp(page, {isOnboarded: false});
  await expect(page.getByRole('button', {name: 'Show my map'})).toBeVisible();
  await captureState(page, 'onboarding-default');
});

test('onboarding-pram', async ({page}) => {
  await openApp(page, {isOnboarded: false});
  await page.getByRole('radio', {name: 'Pram'}).click();
  const input = page.getByLabel('Pram width in centimetres');
  await input.fill('60');
  await input.blur();
  await captureState(page, 'onboarding-pram');
});

test('profile-signed-out', async ({page}) => {
  await openProfile(page);
  await page.getByRole('button', {name: 'Increase: Chair width'}).click();
  await captureState(page, 'profile-signed-out');
});

test('sizes-default', async ({page}) => {
  await openApp(page);
  await openPlaceDetail(page, 'Bay Avenue des Tilleuls');
  await page.getByRole('button', {name: /^Set your parking/}).click();
  await expect(page.getByRole('heading', {name: 'Your sizes'})).toBeVisible();
  await captureState(page, 'sizes-default');
});

test('profile-invalid', async ({page}) => {
  await openProfile(page);
  await page.getByLabel('Chair width in centimetres').fill('700');
  await expect(
    page.getByText('Enter a number from 30 to 120 cm'),
  ).toBeVisible();
  await captureState(page, 'profile-invalid');
});

test('profile-text-size', async ({page}) => {
  await openProfile(page);
  await page.getByRole('button', {name: 'Text size'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'profile-text-size');
});

test('profile-high-contrast', async ({page}) => {
  await openProfile(page, {isHighContrast: true});
  await captureState(page, 'profile-high-contrast');
});

test('profile-large-text', async ({page}) => {
  await openProfile(page, {textScale: 2});
  await captureState(page, 'profile-large-text');
});

test('about-default', async ({page}) => {
  await openProfile(page);
  await page.getByRole('button', {name: 'About Rolvia'}).click();
  await expect(page.getByRole('heading', {name: 'Your privacy'})).toBeVisible();
  await captureState(page, 'about-default');
});

test('about-license', async ({page}) => {
  await openProfile(page);
  await page.getByRole('button', {name: 'About Rolvia'}).click();
  await page.getByRole('button', {name: 'Open-source licences'}).click();
  await page.getByRole('button', {name: '@babel/runtime'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'about-license');
});

test('app-crash', async ({page}) => {
  // Screens read the profile while they render.
  await page.addInitScript(() => {
    const injectedError = new Error('storage read failed for key "profile"');
    // The crash reporter raises this error on window. Any other still fails the test.
    window.addEventListener('error', event => {
      if (event.error === injectedError) {
        event.preventDefault();
      }
    });
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'profile') {
        throw injectedError;
      }
      return getItem.call(this, key);
    };
  });
  await openApp(page, {isOnboarded: false});
  await expect(
    page.getByRole('button', {name: 'Back to the map'}),
  ).toBeVisible();
  await captureState(page, 'app-crash');
});
