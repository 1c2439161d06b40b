import * as fc from 'fast-check';

import {
  calculateZoom,
  createViewport,
  fitCamera,
  floorZoom,
  MAX_ZOOM,
  projectPoint,
  unprojectPoint,
  omitOverlappingPoints,
} from './camera';
import {BRUSSELS_CENTER, calculateBbox, calculateDistanceM} from './geometry';

fc.configureGlobal({seed: 1});

const SIZE = {width: 390, height: 760};
const pointArbitrary = fc.record({
  lat: fc.double({min: 49.5, max: 51.5, noNaN: true}),
  lng: fc.double({min: 2.5, max: 6.4, noNaN: true}),
});

it('unprojects a projected point to itself', async () => {
  await fc.assert(
    fc.property(pointArbitrary, point => {
      const result = unprojectPoint(projectPoint(point, 17), 17);
      expect(calculateDistanceM(result, point)).toBeLessThan(0.001);
    }),
  );
});

it('recovers the zoom from the width of a viewport', () => {
  const {bbox} = createViewport({center: BRUSSELS_CENTER, zoom: 15.5}, SIZE);

  expect(calculateZoom(bbox.maxLng - bbox.minLng, SIZE.width)).toBeCloseTo(
    15.5,
  );
});

it('ends a viewport at the antimeridian', () => {
  const {bbox} = createViewport({center: {lat: 0, lng: 179}, zoom: 6}, SIZE);

  expect(bbox.maxLng).toBe(180);
});

it('fits every point inside the padding', async () => {
  const padding = {top: 150, right: 20, bottom: 300, left: 40};
  await fc.assert(
    fc.property(fc.array(pointArbitrary, {minLength: 1}), points => {
      const {center, zoom} = fitCamera(calculateBbox(points), SIZE, padding);
      const origin = projectPoint(center, zoom);
      for (const point of points) {
        const {x, y} = projectPoint(point, zoom);
        const screenX = Math.round(x - origin.x + SIZE.width / 2);
        const screenY = Math.round(y - origin.y + SIZE.height / 2);
        expect(screenX).toBeGreaterThanOrEqual(padding.left);
        expect(screenX).toBeLessThanOrEqual(SIZE.width - padding.right);
        expect(screenY).toBeGreaterThanOrEqual(padding.top);
        expect(screenY).toBeLessThanOrEqual(SIZE.height - padding.bottom);
      }
    }),
  );
});

it('fits a single point at MAX_ZOOM', () => {
  expect(fitCamera(calculateBbox([BRUSSELS_CENTER]), SIZE, {}).zoom).toBe(
    MAX_ZOOM,
  );
});

it.each([
  [16.999, 17],
  [16.9, 16],
])('floors zoom %d to %d', (zoom, expected) => {
  expect(floorZoom(zoom)).toBe(expected);
});

it('omits the later of two overlapping points', () => {
  const first = {lat: 50.85, lng: 4.35};
  const overlapping = {lat: 50.8501, lng: 4.35};
  const distant = {lat: 50.851, lng: 4.35};

  expect(omitOverlappingPoints([first, overlapping, distant], 17, 36)).toEqual([
    first,
    distant,
  ]);
});
