import {QueryClient} from '@tanstack/react-query';

import type {PlaceSummary} from '@/api/generated';
import {zPlaceSummary} from '@/api/generated/zod.gen';
import {FakeStorage} from '@test/FakeStorage';
import {createCurrentMeasurement, createPlace} from '@test/fixtures/places';

import {PlaceCache} from './PlaceCache';
import {PlaceStore} from './PlaceStore';

const TILE = {minLng: 4.35, minLat: 50.84, maxLng: 4.36, maxLat: 50.85};
const SUBTILE = {...TILE, maxLng: 4.355};

const PLACE = zPlaceSummary.parse(createPlace({lat: 50.845, lng: 4.352}));
const MEASURED_PLACE = {
  ...PLACE,
  currentMeasurement: createCurrentMeasurement({stepHeightCm: 12}),
};
const PLACE_OUTSIDE_SUBTILE = {...PLACE, lng: 4.358};

function createStore(storage = new FakeStorage()) {
  const defaultOptions = {queries: {gcTime: Infinity}};
  return new PlaceStore(
    new QueryClient({defaultOptions}),
    new PlaceCache(storage),
  );
}

function createList(items: PlaceSummary[]) {
  return {items, isTruncated: false, isCovered: true, fetchedAt: 1};
}

describe('storeTile', () => {
  it.each([
    ['a measurement', [MEASURED_PLACE], [MEASURED_PLACE]],
    ['a deletion', [], []],
    ['a move', [PLACE_OUTSIDE_SUBTILE], []],
  ])('copies %s into a subtile in memory', (_change, items, expectedItems) => {
    const store = createStore();
    store.storeTile(SUBTILE, createList([PLACE]));
    store.getTile(SUBTILE);

    store.storeTile(TILE, createList(items));

    expect(store.getTile(SUBTILE)?.items).toEqual(expectedItems);
  });

  it.each([
    ['a measurement', PLACE, [MEASURED_PLACE]],
    ['a deletion', PLACE, []],
    ['a move', PLACE_OUTSIDE_SUBTILE, [PLACE]],
  ])('copies %s into the cached parent tile', (_change, oldPlace, items) => {
    const storage = new FakeStorage();
    createStore(storage).storeTile(TILE, createList([oldPlace]));

    createStore(storage).storeTile(SUBTILE, createList(items));

    expect(createStore(storage).getTile(TILE)?.items).toEqual(items);
  });

  it('keeps the places of the parent tile outside the subtile', () => {
    const store = createStore();
    store.storeTile(TILE, createList([PLACE_OUTSIDE_SUBTILE]));

    store.storeTile(SUBTILE, createList([]));

    expect(store.getTile(TILE)?.items).toEqual([PLACE_OUTSIDE_SUBTILE]);
  });
});
