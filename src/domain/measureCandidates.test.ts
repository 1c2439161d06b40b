import type {PlaceDetail} from '@/api/generated';
import {
  addDistances,
  createPlaceAt,
  FITTING_ENTRANCE,
  listNames,
} from '@test/fixtures/visit';

import {rankMeasureCandidates} from './measureCandidates';

const NOW = '2027-01-08T11:00:00Z';

function rankPlaces(...places: PlaceDetail[]) {
  return rankMeasureCandidates(addDistances(places), Date.parse(NOW));
}

function createProvenance(measuredAt: string) {
  return {entrance: {source: 'contributor', measuredAt}} as const;
}

it('ranks toilets, pharmacies and bays above a nearer bench', () => {
  const candidates = rankPlaces(
    createPlaceAt('bench', 'bench', 5),
    createPlaceAt('bay', 'parking', 290),
    createPlaceAt('pharmacy', 'pharmacy', 200),
    createPlaceAt('toilet', 'toilet', 100),
  );

  expect(listNames(candidates)).toEqual(['toilet', 'pharmacy', 'bay', 'bench']);
});

it.each([
  createPlaceAt('unmeasured', 'shop', 0),
  createPlaceAt('incomplete', 'toilet', 0, FITTING_ENTRANCE),
  createPlaceAt('disputed', 'shop', 0, FITTING_ENTRANCE, {isDisputed: true}),
  createPlaceAt('questioned', 'shop', 0, FITTING_ENTRANCE, {
    isMeasurementQuestioned: true,
  }),
  createPlaceAt('outdated', 'shop', 0, {
    ...FITTING_ENTRANCE,
    ...createProvenance('2025-01-01T00:00:00Z'),
  }),
])('lists a place with reason $name', place => {
  expect(rankPlaces(place)[0]?.reason).toBe(place.name);
});

it.each([
  createPlaceAt(
    'a urinal',
    'toilet',
    0,
    {},
    {details: {'toilets:position': 'urinal'}},
  ),
  createPlaceAt('a measured place', 'shop', 0, FITTING_ENTRANCE),
  createPlaceAt('a place that was partly measured today', 'shop', 0, {
    doorWidthCm: 80,
    ...createProvenance(NOW),
  }),
])('omits $name', place => {
  expect(rankPlaces(place)).toEqual([]);
});
