import {enterText} from './controls';
import {FIXTURE_PASSWORD} from './fakeApi/accountHandlers';
import type {FakeServices} from './fakeServices';
import {fixtureAccounts} from './fixtures/accounts';
import {pressButton} from './pressButton';

export async function openSignIn() {
  await pressButton('Profile');
  await pressButton(/^Sign in/);
}

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitSignInForm(
  email: string = fixtureAccounts.contributor.email,
  password: string = FIXTURE_PASSWORD,
) {
  await enterText('E-mail address', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** route is a method and a path: "POST /auth/login". */
export function listRequestBodies({fakeApi}: FakeServices, route: string) {
  return fakeApi.requests
    .filter(({method, url}) => `${method} ${url.pathname}` === route)
    .map(({body}) => body);
}
