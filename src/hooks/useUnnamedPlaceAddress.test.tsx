import {waitFor} from '@testing-library/react-native';

import {placeContextAtom} from '@/atoms/placeContext';
import {createAppStore} from '@/atoms/services';
import {createFakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';
import {renderHookWithStore} from '@test/renderHookWithStore';

import {useUnnamedPlaceAddress} from './useUnnamedPlaceAddress';

it('loads the address without parsing the whole cache', async () => {
  const place = createPlace({name: '', address: 'Coudenberg 5'});
  const services = createFakeServices();
  services.fakeApi.database.places.push(place);
  const store = createAppStore(services);
  const {placeStore} = store.get(placeContextAtom);
  const listCachedPlaces = jest.spyOn(placeStore, 'listCachedPlaces');

  const {result} = await renderHookWithStore(store, () =>
    useUnnamedPlaceAddress(place),
  );

  await waitFor(() => expect(result.current).toBe('Coudenberg 5'));
  expect(listCachedPlaces).not.toHaveBeenCalled();
});
