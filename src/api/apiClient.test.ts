import {apiClientAtom} from '@/atoms/apiClient';
import {createAppStore} from '@/atoms/services';
import {authenticatedClientAtom} from '@/atoms/session';
import {createFakeServices} from '@test/fakeServices';
import {fixturePlaces} from '@test/fixtures/places';
import {storeSession} from '@test/storeSession';

import {getPlace} from './generated';

/** Sends a request while an account is signed in, and returns the config that the adapter got. */
async function captureRequestConfig(clientAtom: typeof apiClientAtom) {
  const services = await storeSession(createFakeServices());
  const adapterSpy = jest.spyOn(services.api, 'adapter');
  const client = createAppStore(services).get(clientAtom);
  await getPlace({client, path: {id: fixturePlaces.unknown.id}});
  return adapterSpy.mock.lastCall?.[0];
}

it.each([
  ['public', apiClientAtom],
  ['authenticated', authenticatedClientAtom],
])('gives the %s client a timeout of 15 s', async (_name, clientAtom) => {
  const config = await captureRequestConfig(clientAtom);

  expect(config?.timeout).toBe(15_000);
});

it('sends no token from the public client', async () => {
  const config = await captureRequestConfig(apiClientAtom);

  expect(config?.headers.has('Authorization')).toBe(false);
});
