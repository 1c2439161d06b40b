export type AuthTokens = {accessToken: string; refreshToken: string};

export interface TokenStore {
  readTokens(): Promise<AuthTokens | null>;
  writeTokens(tokens: AuthTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** WebAuthn options or a credential, with binary values in base64url. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyFailureStatus =
  'cancelled' | 'noCredentials' | 'alreadyRegistered';

export type PasskeyResult =
  | {status: 'success'; credential: WebAuthnJson}
  | {status: PasskeyFailureStatus};

/** Both ceremonies reject on an error that has no PasskeyFailureStatus. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<PasskeyResult>;
  getCredential(options: WebAuthnJson): Promise<PasskeyResult>;
}
