import type {Page} from '@playwright/test';

import type {AuthTokens} from '@/services/credentials';

import testLogins from '../../server/dev/logins.json';

export const TEST_PASSWORD = testLogins.password;

/** Signs a test login in through the API. Pass the result to openApp. */
export async function requestTokens(
  page: Page,
  email: keyof typeof testLogins.roles,
): Promise<AuthTokens> {
  const response = await page.request.post('/api/auth/login', {
    data: {email, password: TEST_PASSWORD},
    failOnStatusCode: true,
  });
  const {accessToken, refreshToken} = await response.json();
  return {accessToken, refreshToken};
}

/** Gives page an authenticator that approves every passkey ceremony. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
