import {waitFor} from '@testing-library/react-native';

import {placeContextAtom} from '@/atoms/placeContext';
import {createAppStore} from '@/atoms/services';
import {createFakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';
import {renderHookWithStore} from '@test/renderHookWithStore';

import {useNearbyPlaces} from './useNearbyPlaces';

it('lists a place offline whose subtile is mostly outside the radius', async () => {
  const subtile = {
    minLng: 4.35,
    minLat: 50.845,
    maxLng: 4.35125,
    maxLat: 50.8466,
  };
  const place = createPlace({lat: 50.846, lng: 4.3512});
  const services = createFakeServices();
  services.network.setConnectivity('offline');
  const store = createAppStore(services);
  store.get(placeContextAtom).placeStore.cache.writeTile(subtile, {
    items: [place],
    isTruncated: false,
    isCovered: true,
    fetchedAt: 1,
  });

  const {result} = await renderHookWithStore(store, () =>
    useNearbyPlaces({lat: 50.846, lng: 4.3553}, 300),
  );

  await waitFor(() => expect(result.current.isLoading).toBe(false));
  expect(result.current.nearbyPlaces).toMatchObject([{place: {id: place.id}}]);
});
