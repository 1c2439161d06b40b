import type {APIResponse, Page} from '@playwright/test';
import {randomBytes} from 'node:crypto';

import type {TokenResponse} from '@/api/generated';

import {TEST_PASSWORD} from './logins';
import {type AppOptions, openApp} from './openApp';

type RequestOptions = NonNullable<Parameters<Page['request']['fetch']>[1]>;

async function requestSession(
  page: Page,
  path: string,
  email: string,
): Promise<TokenResponse> {
  const response = await page.request.post(`/api${path}`, {
    data: {email, password: TEST_PASSWORD},
    failOnStatusCode: true,
  });
  return response.json();
}

export function createUniqueEmail(): string {
  return `user-${randomBytes(4).toString('hex')}@rolvia.test`;
}

/** Signs up a new contributor, whose password is TEST_PASSWORD. */
export function createAccount(page: Page): Promise<TokenResponse> {
  return requestSession(page, '/auth/signup', createUniqueEmail());
}

export function logInModerator(page: Page): Promise<TokenResponse> {
  return requestSession(page, '/auth/login', 'moderator@rolvia.test');
}

/** Opens the app signed in with session. */
export async function openAppAs(
  page: Page,
  {user, ...tokens}: TokenResponse,
  options: AppOptions = {},
) {
  await openApp(page, {
    ...options,
    tokens,
    storedValues: {
      session: {account: user, isExpired: false},
      ...options.storedValues,
    },
  });
}

/** Sends a request with the token of session. An error status throws, unless failOnStatusCode is false. */
export function requestAs(
  page: Page,
  {accessToken}: TokenResponse,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  options: Omit<RequestOptions, 'method' | 'headers'> = {},
): Promise<APIResponse> {
  return page.request.fetch(`/api${path}`, {
    method,
    headers: {Authorization: `Bearer ${accessToken}`},
    failOnStatusCode: true,
    ...options,
  });
}

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitSignInForm(
  page: Page,
  email: string,
  password: string = TEST_PASSWORD,
) {
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

export async function openSignInScreen(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: /^Sign in/}).click();
}

export async function openAccountScreen(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: /^Account/}).click();
}
