import * as fc from 'fast-check';

import {FakeStorage} from '@test/FakeStorage';
import {createPlace} from '@test/fixtures/places';

import {PlaceCache} from './PlaceCache';

const DETAIL = {place: createPlace(), fetchedAt: 1};
const LIST = {items: [], isTruncated: false, isCovered: true, fetchedAt: 1};
const TILE = {minLng: 4.35, minLat: 50.84, maxLng: 4.36, maxLat: 50.85};
const SUBTILE = {...TILE, maxLng: 4.355};

function createCache(storage: FakeStorage, detailCapacity = 2) {
  return new PlaceCache(
    storage,
    detailCapacity * JSON.stringify(DETAIL).length,
  );
}

it('reads a tile after a restart', () => {
  const storage = new FakeStorage();
  createCache(storage).writeTile(TILE, LIST);

  const cache = createCache(storage);

  expect(cache.listTiles()).toEqual([TILE]);
  expect(cache.readTile(TILE)).toEqual(LIST);
});

it.each([
  ['before', [SUBTILE, TILE]],
  ['after', [TILE, SUBTILE]],
])('drops a subtile that is written %s its tile', (_order, tiles) => {
  const storage = new FakeStorage();

  tiles.forEach(tile => createCache(storage).writeTile(tile, LIST));

  expect(createCache(storage).listTiles()).toEqual([TILE]);
});

it('keeps the most recently used entries across restarts', async () => {
  const operations = fc.array(
    fc.tuple(
      fc.constantFrom('read', 'write'),
      fc.constantFrom('a', 'b', 'c', 'd'),
    ),
    {maxLength: 30},
  );
  await fc.assert(
    fc.property(operations, steps => {
      const storage = new FakeStorage();
      let expectedIds: string[] = [];
      for (const [operation, id] of steps) {
        if (operation === 'write') {
          createCache(storage).writeDetail(id, DETAIL);
        } else {
          createCache(storage).readDetail(id);
        }
        if (operation === 'write' || expectedIds.includes(id)) {
          expectedIds = [
            ...expectedIds.filter(otherId => otherId !== id),
            id,
          ].slice(-2);
        }
      }
      expect(createCache(storage).listDetailIds()).toEqual(expectedIds);
      expect(
        storage.listKeys().filter(key => key.includes('detail')),
      ).toHaveLength(expectedIds.length);
    }),
    {seed: 1},
  );
});

it('never evicts a pinned place', () => {
  const cache = createCache(new FakeStorage());
  cache.setPinnedPlaceIds(['a']);

  ['a', 'b', 'c', 'd'].forEach(id => cache.writeDetail(id, DETAIL));

  expect(cache.listDetailIds()).toEqual(['a', 'c', 'd']);
});

it.each([
  ['truncated', '{"version":1,"val'],
  ['of another version', JSON.stringify({version: 0, value: DETAIL})],
  ['invalid', JSON.stringify({version: 1, value: {place: {}, fetchedAt: 1}})],
])('drops only an entry that is %s', (_description, text) => {
  const storage = new FakeStorage();
  const cache = createCache(storage);
  ['a', 'b'].forEach(id => cache.writeDetail(id, DETAIL));

  storage.setItem('placeCache.detail.a', text);

  expect(cache.readDetail('a')).toBeUndefined();
  expect(cache.listDetailIds()).toEqual(['b']);
});

it('rebuilds a damaged index', () => {
  const storage = new FakeStorage();
  createCache(storage).writeDetail('a', DETAIL);

  storage.setItem('placeCache.index', '[');

  expect(createCache(storage).readDetail('a')).toEqual(DETAIL);
});

it('drops the old copy when storage refuses the new one', () => {
  const storage = new FakeStorage();
  const cache = createCache(storage);
  cache.writeDetail('a', DETAIL);
  storage.setItem = () => {
    throw new Error('storage is full');
  };

  cache.writeDetail('a', {place: null, fetchedAt: 2});

  expect(createCache(storage).readDetail('a')).toBeUndefined();
});
