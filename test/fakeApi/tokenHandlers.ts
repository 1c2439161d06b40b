import {v4 as createUuid} from 'uuid';

import type {
  Account,
  LogOutData,
  RefreshTokensData,
  TokenResponse,
} from '@/api/generated';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';

export function issueTokens(
  database: FakeDatabase,
  user: Account,
): TokenResponse {
  const tokens = {accessToken: createUuid(), refreshToken: createUuid()};
  database.accountsByAccessToken.set(tokens.accessToken, user);
  database.accountsByRefreshToken.set(tokens.refreshToken, user);
  return {...tokens, user};
}

function getAccountByToken(
  accounts: Map<string, Account>,
  token: string | null,
): Account {
  const account = token === null ? undefined : accounts.get(token);
  if (!account) {
    throw new FakeApiError(401, 'invalid_token');
  }
  return account;
}

export function authenticateRequest(
  database: FakeDatabase,
  accessToken: string | null,
): Account {
  return getAccountByToken(database.accountsByAccessToken, accessToken);
}

export function createTokenHandlers(database: FakeDatabase): Handler[] {
  return [
    defineHandler<RefreshTokensData, TokenResponse>(
      'POST',
      '/auth/refresh',
      ({body}) =>
        issueTokens(
          database,
          getAccountByToken(database.accountsByRefreshToken, body.refreshToken),
        ),
    ),
    defineHandler<LogOutData, void>('POST', '/auth/logout', ({body}) => {
      database.accountsByRefreshToken.delete(body.refreshToken);
    }),
  ];
}
