import * as fc from 'fast-check';

import {
  createRatedPlace,
  ratedPlacesArbitrary,
} from '@test/fixtures/ratedPlaces';

import {createViewport, MAX_ZOOM, MIN_ZOOM, projectPoint} from './camera';
import {
  type Cluster,
  clusterPlaces,
  clusterPlacesInBbox,
  isSplittable,
  MAX_MARKER_COUNT,
  MIN_SPACING_PT,
} from './clustering';
import type {FitStatus} from './fit';
import {BRUSSELS_CENTER, calculateBbox, containsPoint} from './geometry';
import type {RatedPlace} from './placeFilter';

fc.configureGlobal({seed: 1, numRuns: 50});

const ZOOM = 17;
const DEGREES_PER_PT = 360 / (256 * 2 ** ZOOM);
const zoomArbitrary = fc.integer({min: MIN_ZOOM, max: MAX_ZOOM});

function createPlaceAtOffset(fitStatus: FitStatus, offsetPt: number) {
  return createRatedPlace(fitStatus, {
    lng: BRUSSELS_CENTER.lng + offsetPt * DEGREES_PER_PT,
  });
}

function listIds(ratedPlaces: RatedPlace[]) {
  return ratedPlaces.map(({place}) => place.id).sort();
}

describe('clusterPlaces', () => {
  it('keeps sparse places apart', () => {
    const places = [0, 55, 110].map(offsetPt =>
      createPlaceAtOffset('unknown', offsetPt),
    );

    expect(clusterPlaces(places, ZOOM)).toHaveLength(3);
  });

  it('keeps a measured place out of the cluster of its neighbours', () => {
    const measuredPlace = createPlaceAtOffset('accessible', 0);
    const neighbors = [5, 20, 60].map(offsetPt =>
      createPlaceAtOffset('unknown', offsetPt),
    );

    const clusters = clusterPlaces([...neighbors, measuredPlace], ZOOM);

    expect(clusters.map(listIds)).toEqual(
      [[measuredPlace], neighbors].map(listIds),
    );
  });

  it('puts every place in exactly one cluster', async () => {
    await fc.assert(
      fc.property(ratedPlacesArbitrary, zoomArbitrary, (places, zoom) => {
        expect(listIds(clusterPlaces(places, zoom).flat())).toEqual(
          listIds(places),
        );
      }),
    );
  });

  it('never overlaps two markers', async () => {
    await fc.assert(
      fc.property(ratedPlacesArbitrary, zoomArbitrary, (places, zoom) => {
        const points = clusterPlaces(places, zoom).map(([{place}]) =>
          projectPoint(place, zoom),
        );
        const distances = points.flatMap((a, index) =>
          points.slice(index + 1).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_SPACING_PT);
      }),
    );
  });

  it('does not depend on the order in which tiles arrive', async () => {
    await fc.assert(
      fc.property(ratedPlacesArbitrary, zoomArbitrary, (places, zoom) => {
        expect(clusterPlaces([...places].reverse(), zoom).map(listIds)).toEqual(
          clusterPlaces(places, zoom).map(listIds),
        );
      }),
    );
  });
});

describe('clusterPlacesInBbox', () => {
  it('keeps the clusters that two viewports share', async () => {
    const size = {width: 390, height: 760};
    await fc.assert(
      fc.property(
        ratedPlacesArbitrary,
        fc.integer({min: 1, max: 300}),
        (places, panPt) => {
          const bboxes = [0, panPt].map(
            offsetPt =>
              createViewport(
                {
                  center: createPlaceAtOffset('unknown', offsetPt).place,
                  zoom: ZOOM,
                },
                size,
              ).bbox,
          );
          const [before, after] = bboxes.map(bbox =>
            clusterPlacesInBbox(places, ZOOM, bbox, MAX_MARKER_COUNT)
              .filter(([{place}]) =>
                bboxes.every(sharedBbox => containsPoint(sharedBbox, place)),
              )
              .map(listIds),
          );
          expect(after).toEqual(before);
        },
      ),
    );
  });

  it('merges down to maxCount without dropping a place', async () => {
    await fc.assert(
      fc.property(
        ratedPlacesArbitrary,
        fc.integer({min: 1, max: MAX_MARKER_COUNT}),
        (places, maxCount) => {
          const bbox = calculateBbox([
            BRUSSELS_CENTER,
            ...places.map(({place}) => place),
          ]);
          const clusters = clusterPlacesInBbox(
            places,
            MAX_ZOOM,
            bbox,
            maxCount,
          );
          expect(clusters.length).toBeLessThanOrEqual(maxCount);
          expect(clusters.flat()).toHaveLength(places.length);
        },
      ),
    );
  });
});

describe('isSplittable', () => {
  it.each([
    [20, ZOOM, true],
    [0, ZOOM, false],
    [20, MAX_ZOOM, false],
  ])(
    'for places %d pt apart, from zoom %d, returns %s',
    (offsetPt, zoom, expected) => {
      const cluster: Cluster = [
        createPlaceAtOffset('accessible', 0),
        createPlaceAtOffset('unknown', offsetPt),
      ];

      expect(isSplittable(cluster, zoom)).toBe(expected);
    },
  );
});
