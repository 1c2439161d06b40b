import {waitFor} from '@testing-library/react-native';

import type {PlaceSummary} from '@/api/generated';
import {actionQueueAtom, enqueueActionAtom} from '@/atoms/actionQueue';
import {placeContextAtom} from '@/atoms/placeContext';
import {type AppStore, createAppStore} from '@/atoms/services';
import {calculateBbox} from '@/domain/geometry';
import {listTiles} from '@/domain/tiles';
import {FakeApiError} from '@test/fakeApi/handler';
import {createFakeServices} from '@test/fakeServices';
import {createPlaceInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';
import {renderHookWithStore} from '@test/renderHookWithStore';
import {storeSession} from '@test/storeSession';

import {usePlaceQuery} from './usePlaceQuery';
import {useQueueSender} from './useQueueSender';

function renderPlaceQuery(store: AppStore, placeId: string) {
  return renderHookWithStore(store, () => {
    useQueueSender();
    return usePlaceQuery(placeId);
  });
}

/** Returns the tile. */
function writeTileWithPlace(store: AppStore, place: PlaceSummary) {
  const tile = listTiles(calculateBbox([place]))[0]!;
  store.get(placeContextAtom).placeStore.cache.writeTile(tile, {
    items: [place],
    isTruncated: false,
    isCovered: true,
    fetchedAt: 1,
  });
  return tile;
}

it('returns the summary of a cached tile while offline', async () => {
  const place = fixturePlaces.accessible;
  const services = createFakeServices();
  services.network.setConnectivity('offline');
  const store = createAppStore(services);
  writeTileWithPlace(store, place);

  const {result} = await renderPlaceQuery(store, place.id);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      summary: {name: place.name},
      error: expect.anything(),
    }),
  );
});

it('reads no other cached tile when the place is in memory', async () => {
  const place = fixturePlaces.accessible;
  const services = createFakeServices();
  services.network.setConnectivity('offline');
  const store = createAppStore(services);
  const {placeStore} = store.get(placeContextAtom);
  placeStore.getTile(writeTileWithPlace(store, place));
  writeTileWithPlace(store, {...fixturePlaces.parking, lat: 51});
  const readTile = jest.spyOn(placeStore.cache, 'readTile');

  const {result} = await renderPlaceQuery(store, place.id);

  await waitFor(() => expect(result.current.summary).toBeDefined());
  expect(readTile).not.toHaveBeenCalled();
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
