import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'jotai';

import {placeContextAtom} from '@/atoms/placeContext';
import {savePlaceAtom} from '@/atoms/savedPlaces';
import {createAppStore} from '@/atoms/services';
import {createFakeServices} from '@test/fakeServices';
import {createPlace, fixturePlaces} from '@test/fixtures/places';

import {useSavedPlacesSync} from './useSavedPlacesSync';

it('keeps the detail of a saved place when the cache overflows', async () => {
  const store = createAppStore(createFakeServices());
  const {cache, queryClient} = store.get(placeContextAtom).placeStore;
  const savedPlace = fixturePlaces.accessible;
  const oversizedPlace = createPlace({name: 'a'.repeat(5_000_000)});
  store.set(savePlaceAtom, savedPlace);
  cache.writeDetail('unsaved', {place: createPlace(), fetchedAt: 1});
  await renderHook(useSavedPlacesSync, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    ),
  });
  await waitFor(() => expect(cache.listDetailIds()).toContain(savedPlace.id));

  cache.writeDetail(oversizedPlace.id, {place: oversizedPlace, fetchedAt: 1});

  expect(cache.listDetailIds()).toEqual([savedPlace.id, oversizedPlace.id]);
});
