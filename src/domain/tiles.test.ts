import * as fc from 'fast-check';

import {createViewport, ZOOM_LEVELS} from './camera';
import {
  BRUSSELS_CENTER,
  calculateBbox,
  containsBbox,
  containsPoint,
  expandBbox,
} from './geometry';
import {isTileable, listTiles, selectTiles} from './tiles';

fc.configureGlobal({seed: 1, numRuns: 300});

// Steps of 0.001° put many points exactly on a tile's edge.
const pointArbitrary = fc.record({
  lat: fc.integer({min: 50_800, max: 50_860}).map(step => step / 1000),
  lng: fc.integer({min: 4300, max: 4400}).map(step => step / 1000),
});

function createPhoneBbox(zoom: number, center = BRUSSELS_CENTER) {
  return createViewport({center, zoom}, {width: 390, height: 760}).bbox;
}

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
  expect(isTileable(createPhoneBbox(zoom))).toBe(expected);
});

describe('selectTiles', () => {
  const streetBbox = createPhoneBbox(ZOOM_LEVELS.street);
  const overscanBbox = expandBbox(streetBbox, 1);

  it('returns whole tiles at neighbourhood zoom', () => {
    const bbox = createPhoneBbox(ZOOM_LEVELS.neighborhood);

    expect(selectTiles(bbox, bbox, () => false)).toEqual(listTiles(bbox));
  });

  it('returns only the visible subtiles at street zoom', () => {
    const subtiles = selectTiles(overscanBbox, streetBbox, () => false);

    expect(subtiles.map(({minLng, minLat}) => [minLng, minLat])).toEqual([
      [4.35125, 50.845],
      [4.3525, 50.845],
      [4.35125, expect.closeTo(50.84667, 5)],
      [4.3525, expect.closeTo(50.84667, 5)],
    ]);
  });

  it('prefers cached tiles to their subtiles', () => {
    expect(selectTiles(overscanBbox, streetBbox, () => true)).toEqual(
      listTiles(overscanBbox),
    );
  });

  it('covers each visible subtile once when one tile is cached', async () => {
    await fc.assert(
      fc.property(pointArbitrary, center => {
        const bbox = createPhoneBbox(ZOOM_LEVELS.street, center);

        const tiles = selectTiles(bbox, bbox, tile =>
          containsPoint(tile, {lat: bbox.minLat, lng: bbox.minLng}),
        );

        for (const subtile of selectTiles(bbox, bbox, () => false)) {
          expect(
            tiles.filter(tile => containsBbox(tile, subtile)),
          ).toHaveLength(1);
        }
      }),
    );
  });
});
