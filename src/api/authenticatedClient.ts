import axios, {type InternalAxiosRequestConfig} from 'axios';

import type {AuthTokens, TokenStore} from '@/services/credentials';
import type {Services} from '@/services/types';

import {type ApiClient, createApiClient} from './apiClient';
import {refreshTokens} from './generated';
import {parseRequestFailure, SignedOutError} from './requestFailure';

type Options = {
  api: Services['api'];
  tokenStore: TokenStore;
  /** False once the account that this client was created for is not signed in. */
  isSessionActive: () => boolean;
  onSessionExpired: () => void;
  /** The account was deleted on another device, or by a request whose response was lost. */
  onAccountDeleted: () => void;
};

function isUnauthorized(error: unknown): boolean {
  return parseRequestFailure(error).status === 401;
}

/** Returns a client that sends one account's bearer token and refreshes it on a 401. */
export function createAuthenticatedClient({
  api,
  tokenStore,
  isSessionActive,
  onSessionExpired,
  onAccountDeleted,
}: Options): ApiClient {
  const publicClient = createApiClient(api);
  const sendRequest = axios.getAdapter(api.adapter ?? axios.defaults.adapter);
  let pendingRefresh: Promise<void> | null = null;

  async function readTokens(): Promise<AuthTokens> {
    const tokens = await tokenStore.readTokens();
    // Checked after the read: by then tokenStore can hold another account's tokens.
    if (tokens === null || !isSessionActive()) {
      throw new SignedOutError();
    }
    return tokens;
  }

  async function replaceAccessToken(rejectedAccessToken: string) {
    const {accessToken, refreshToken} = await readTokens();
    if (accessToken !== rejectedAccessToken) {
      return;
    }
    const {data} = await refreshTokens({
      client: publicClient,
      body: {refreshToken},
    });
    if (isSessionActive()) {
      await tokenStore.writeTokens({
        accessToken: data.accessToken,
        refreshToken: data.refreshToken,
      });
    }
  }

  function sendWithToken(
    config: InternalAxiosRequestConfig,
    {accessToken}: AuthTokens,
  ) {
    config.headers.Authorization = `Bearer ${accessToken}`;
    return sendRequest(config);
  }

  async function sendWithRefresh(config: InternalAxiosRequestConfig) {
    const tokens = await readTokens();
    try {
      return await sendWithToken(config, tokens);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    // Parallel 401 responses share one refresh.
    pendingRefresh ??= replaceAccessToken(tokens.accessToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return sendWithToken(config, await readTokens());
  }

  function handleUnauthorized(error: unknown) {
    if (parseRequestFailure(error).code === 'account_deleted') {
      onAccountDeleted();
    } else {
      onSessionExpired();
    }
  }

  return createApiClient({
    baseUrl: api.baseUrl,
    adapter: config =>
      sendWithRefresh(config).catch(error => {
        if (isUnauthorized(error) && isSessionActive()) {
          handleUnauthorized(error);
        }
        throw error;
      }),
  });
}
