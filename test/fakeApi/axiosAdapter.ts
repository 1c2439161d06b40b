import {type AxiosAdapter, AxiosError} from 'axios';

import type {NetworkService} from '@/services/types';

import type {FakeApi} from './FakeApi';

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data.entries());
  }
  return typeof data === 'string' ? JSON.parse(data) : data;
}

export function createAxiosAdapter(
  fakeApi: FakeApi,
  network: NetworkService,
): AxiosAdapter {
  return async config => {
    if (network.getConnectivity() === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {
      status,
      body,
      headers = {},
    } = await fakeApi.handleRequest({
      method: String(config.method).toUpperCase(),
      url: new URL(String(config.url), config.baseURL || undefined),
      body: parseBody(config.data),
      accessToken:
        config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    });
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers,
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}
