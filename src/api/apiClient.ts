import type {Services} from '@/services/types';

import {type Client, createClient} from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

export function createApiClient({
  baseUrl,
  adapter,
}: Services['api']): ApiClient {
  return createClient({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
}
