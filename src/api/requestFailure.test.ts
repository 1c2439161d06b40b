import {AxiosError} from 'axios';

import {createFakeServices} from '@test/fakeServices';

import {createApiClient} from './apiClient';
import {getPlace} from './generated';
import {parseRequestFailure} from './requestFailure';

function requestMissingPlace(services = createFakeServices()) {
  const client = createApiClient(services.api);
  return getPlace({client, path: {id: 'missing'}}).catch(parseRequestFailure);
}

it('returns the code and status of an error response', async () => {
  expect(await requestMissingPlace()).toEqual({
    code: 'place_not_found',
    status: 404,
  });
});

it('returns network_error when no response arrives', async () => {
  const services = createFakeServices();
  services.network.setConnectivity('offline');

  expect(await requestMissingPlace(services)).toEqual({
    code: 'network_error',
    status: null,
  });
});

it('returns timeout for ECONNABORTED', () => {
  const error = new AxiosError('timeout', AxiosError.ECONNABORTED);

  expect(parseRequestFailure(error).code).toBe('timeout');
});
