import type {PlaceDetail} from '@/api/generated';
import {
  addDistances,
  createPlaceAt,
  FITTING_ENTRANCE,
  FITTING_TOILET,
  listNames,
} from '@test/fixtures/visit';

import {DEFAULT_PROFILE} from './profile';
import {
  createOpenStateLookup,
  rankToilets,
  selectVisitToilets,
} from './toiletRanking';

const NOON = new Date(2027, 0, 8, 12);
const OPEN = {openingHours: '24/7'};
const CLOSED = {openingHours: 'Mo-Su 20:00-23:00'};
const LISTED = {toiletAccessible: true};

function rankPlaces(...places: PlaceDetail[]) {
  return rankToilets(
    addDistances(places),
    DEFAULT_PROFILE,
    createOpenStateLookup(NOON),
  );
}

it.each([
  createPlaceAt(
    'a urinal',
    'toilet',
    0,
    {},
    {details: {'toilets:position': 'urinal'}},
  ),
  createPlaceAt(
    'a toilet tagged wheelchair=no',
    'toilet',
    0,
    {},
    {osmWheelchairTag: 'no'},
  ),
  createPlaceAt('a toilet that is not adapted', 'toilet', 0, {
    toiletAccessible: false,
  }),
  createPlaceAt('a narrow toilet door', 'bar', 0, {
    ...FITTING_TOILET,
    toiletDoorCm: 60,
  }),
  createPlaceAt('a toilet behind a high step', 'bar', 0, {
    ...FITTING_TOILET,
    stepHeightCm: 15,
  }),
  createPlaceAt('a disputed toilet', 'toilet', 0, FITTING_TOILET, {
    isDisputed: true,
  }),
  createPlaceAt('a private toilet', 'toilet', 0, FITTING_TOILET, {
    details: {access: 'private'},
  }),
  createPlaceAt('a place without a known toilet', 'bar', 0, FITTING_ENTRANCE, {
    osmWheelchairTag: 'yes',
  }),
])('omits $name', place => {
  expect(rankPlaces(place)).toEqual([]);
});

it('does not classify a toilet as fits while its entrance is unknown', () => {
  const place = createPlaceAt('bar', 'bar', 0, {
    ...FITTING_TOILET,
    stepHeightCm: null,
  });

  expect(rankPlaces(place)[0]?.kind).toBe('fitsInside');
});

it.each([
  {
    first: createPlaceAt('listed', 'bar', 400, LISTED),
    second: createPlaceAt('unmeasured', 'toilet', 10, {}, OPEN),
  },
  {
    first: createPlaceAt('public', 'toilet', 200, LISTED),
    second: createPlaceAt('nightclub', 'bar', 10, LISTED),
  },
  {
    first: createPlaceAt('open', 'bar', 150, LISTED, OPEN),
    second: createPlaceAt('unknown hours', 'bar', 10, LISTED),
  },
  {
    first: createPlaceAt('unknown hours', 'bar', 400, LISTED),
    second: createPlaceAt('closed', 'toilet', 10, FITTING_TOILET, CLOSED),
  },
])('ranks $first.name above a nearer $second.name', ({first, second}) => {
  expect(listNames(rankPlaces(second, first))).toEqual([
    first.name,
    second.name,
  ]);
});

it('selects the nearest fitting toilet that is not known to be closed, then a better-ranked listed one', () => {
  const toilets = rankPlaces(
    createPlaceAt('closed', 'toilet', 10, FITTING_TOILET, CLOSED),
    createPlaceAt('listed', 'toilet', 20, LISTED, OPEN),
    createPlaceAt('unknown hours', 'bar', 100, FITTING_TOILET),
    createPlaceAt('open', 'toilet', 200, FITTING_TOILET, OPEN),
  );

  expect(listNames(selectVisitToilets(toilets))).toEqual([
    'unknown hours',
    'listed',
  ]);
});
