import type {
  AuthTokens,
  PasskeyResult,
  PasskeyService,
  TokenStore,
  WebAuthnJson,
} from '@/services/credentials';

export class FakeTokenStore implements TokenStore {
  tokens: AuthTokens | null = null;

  async readTokens() {
    return this.tokens;
  }

  async writeTokens(tokens: AuthTokens) {
    this.tokens = tokens;
  }

  async deleteTokens() {
    this.tokens = null;
  }
}

async function completeCeremony(
  _options: WebAuthnJson,
): Promise<PasskeyResult> {
  return {
    status: 'success',
    credential: {
      id: 'ZmFrZQ',
      rawId: 'ZmFrZQ',
      type: 'public-key',
      response: {},
    },
  };
}

export class FakePasskeys implements PasskeyService {
  readonly isSupported = jest.fn(() => true);
  readonly createCredential = jest.fn(completeCeremony);
  readonly getCredential = jest.fn(completeCeremony);
}
