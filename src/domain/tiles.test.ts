import * as fc from 'fast-check';

import {createViewport} from './camera';
import {BRUSSELS_CENTER, calculateBbox, containsPoint} from './geometry';
import {isTileable, listTiles} from './tiles';

fc.configureGlobal({seed: 1, numRuns: 300});

// Steps of 0.001° put many points exactly on a tile's edge.
const pointArbitrary = fc.record({
  lat: fc.integer({min: 50_800, max: 50_860}).map(step => step / 1000),
  lng: fc.integer({min: 4300, max: 4400}).map(step => step / 1000),
});

it('aligns a tile to the grid', () => {
  const tiles = listTiles(calculateBbox([BRUSSELS_CENTER]));

  expect(tiles).toEqual([
    {
      minLng: 4.35,
      minLat: expect.closeTo(50.84667, 5),
      maxLng: 4.355,
      maxLat: 50.85,
    },
  ]);
});

it('covers every point of the bbox', async () => {
  await fc.assert(
    fc.property(fc.array(pointArbitrary, {minLength: 1}), points => {
      const tiles = listTiles(calculateBbox(points));
      expect(
        points.filter(point => !tiles.some(tile => containsPoint(tile, point))),
      ).toEqual([]);
    }),
  );
});

it('returns the same tile for a point in any bbox', async () => {
  await fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (point, otherPoint) => {
      const [tile] = listTiles(calculateBbox([point]));
      expect(listTiles(calculateBbox([point, otherPoint]))).toContainEqual(
        tile,
      );
    }),
  );
});

it.each([
  [16, true],
  [14, false],
])('isTileable for a phone at zoom %d returns %s', (zoom, expected) => {
  const {bbox} = createViewport(
    {center: BRUSSELS_CENTER, zoom},
    {width: 390, height: 760},
  );

  expect(isTileable(bbox)).toBe(expected);
});
