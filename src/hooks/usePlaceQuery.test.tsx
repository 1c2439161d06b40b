import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'jotai';

import {actionQueueAtom, enqueueActionAtom} from '@/atoms/actionQueue';
import {placeContextAtom} from '@/atoms/placeContext';
import {queryClientAtom} from '@/atoms/queryClient';
import {type AppStore, createAppStore} from '@/atoms/services';
import {calculateBbox} from '@/domain/geometry';
import {listTiles} from '@/domain/tiles';
import {FakeApiError} from '@test/fakeApi/handler';
import {createFakeServices} from '@test/fakeServices';
import {createPlaceInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';
import {storeSession} from '@test/storeSession';

import {usePlaceQuery} from './usePlaceQuery';
import {useQueueSender} from './useQueueSender';

jest.useFakeTimers();

function renderPlaceQuery(store: AppStore, placeId: string) {
  return renderHook(
    () => {
      useQueueSender();
      return usePlaceQuery(placeId);
    },
    {
      wrapper: ({children}) => (
        <Provider store={store}>
          <QueryClientProvider client={store.get(queryClientAtom)}>
            <NavigationContainer>{children}</NavigationContainer>
          </QueryClientProvider>
        </Provider>
      ),
    },
  );
}

it('returns the summary of a cached tile while offline', async () => {
  const place = fixturePlaces.accessible;
  const services = createFakeServices();
  services.network.setConnectivity('offline');
  const store = createAppStore(services);
  store
    .get(placeContextAtom)
    .placeStore.cache.writeTile(listTiles(calculateBbox([place]))[0]!, {
      items: [place],
      isTruncated: false,
      isCovered: true,
      fetchedAt: 1,
    });

  const {result} = await renderPlaceQuery(store, place.id);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      summary: {name: place.name},
      error: expect.anything(),
    }),
  );
});

it('returns a place whose creation failed', async () => {
  const services = await storeSession(createFakeServices());
  services.fakeApi.interceptRequest = () => {
    throw new FakeApiError(422, 'validation_error');
  };
  const store = createAppStore(services);
  const input = createPlaceInput();
  store.set(enqueueActionAtom, input);

  const {result} = await renderPlaceQuery(store, input.place.id);

  await waitFor(() =>
    expect(store.get(actionQueueAtom)?.listActions()).toMatchObject([
      {status: 'failed'},
    ]),
  );
  expect(result.current.detail?.name).toBe(input.place.name);
});
