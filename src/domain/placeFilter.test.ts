import * as fc from 'fast-check';

import {
  createRatedPlace,
  ratedPlacesArbitrary,
} from '@test/fixtures/ratedPlaces';

import {getCategoryId} from './categories';
import {BRUSSELS_CENTER, calculateDistanceM} from './geometry';
import {filterByFit, sortPlaces} from './placeFilter';

fc.configureGlobal({seed: 1, numRuns: 30});

const placesInFitOrder = [
  createRatedPlace('accessible', {lat: 50.85}),
  createRatedPlace('accessible', {lat: 50.86}),
  createRatedPlace('unknown', {osmWheelchairTag: 'yes'}),
  createRatedPlace('unknown', {osmWheelchairTag: 'limited'}),
  createRatedPlace('unknown'),
  createRatedPlace('unknown', {osmWheelchairTag: 'no'}),
  createRatedPlace('notAccessible', {osmWheelchairTag: 'yes'}),
];

describe('filterByFit', () => {
  it.each([
    ['accessible', 2],
    ['accessibleOrListed', 3],
    ['all', 7],
  ] as const)('with %s keeps the best %d places', (fitFilter, placeCount) => {
    expect(filterByFit(placesInFitOrder, fitFilter)).toEqual(
      placesInFitOrder.slice(0, placeCount),
    );
  });

  it('never counts an obstacle as listed', () => {
    const obstacle = createRatedPlace('unknown', {
      categoryId: getCategoryId('obstacle'),
      osmWheelchairTag: 'yes',
    });

    expect(filterByFit([obstacle], 'accessibleOrListed')).toEqual([]);
  });
});

describe('sortPlaces', () => {
  it('sorts by fit, then osmWheelchairTag, then distance', () => {
    const reversedPlaces = [...placesInFitOrder].reverse();

    expect(sortPlaces(reversedPlaces, 'fit', BRUSSELS_CENTER)).toEqual(
      placesInFitOrder,
    );
  });

  it('sorts by distance whatever the fit', async () => {
    await fc.assert(
      fc.property(ratedPlacesArbitrary, places => {
        const listDistances = (ratedPlaces: typeof places) =>
          ratedPlaces.map(({place}) =>
            calculateDistanceM(BRUSSELS_CENTER, place),
          );
        expect(
          listDistances(sortPlaces(places, 'distance', BRUSSELS_CENTER)),
        ).toEqual(listDistances(places).sort((a, b) => a - b));
      }),
    );
  });
});
