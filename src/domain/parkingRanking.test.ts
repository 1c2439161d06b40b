import type {PlaceDetail} from '@/api/generated';
import {createRoute} from '@test/fixtures/routes';
import {
  createPlaceAt,
  listNames,
  NARROW_BAY,
  PARKING_PROFILE,
  SUITABLE_BAY,
} from '@test/fixtures/visit';

import {BRUSSELS_CENTER, calculateDistanceM} from './geometry';
import {type NearbyBay, rankBays, selectVisitBay} from './parkingRanking';
import {DEFAULT_PROFILE} from './profile';
import {type RouteSummary, summarizeRoute} from './route';

const profile = {...DEFAULT_PROFILE, ...PARKING_PROFILE};

function createBay(
  place: PlaceDetail,
  route: Partial<RouteSummary> = {},
): NearbyBay {
  return {
    place,
    straightDistanceM: calculateDistanceM(place, BRUSSELS_CENTER),
    route: {
      ...summarizeRoute(
        createRoute({origin: place, destination: BRUSSELS_CENTER}),
      ),
      ...route,
    },
  };
}

const narrowBay = createBay(createPlaceAt('narrow', 'parking', 50, NARROW_BAY));
const unmeasuredBay = createBay(createPlaceAt('unmeasured', 'parking', 200));
const suitableBay = createBay(
  createPlaceAt('suitable', 'parking', 400, SUITABLE_BAY),
);
const blockedBay = createBay(
  createPlaceAt('blocked', 'parking', 20, SUITABLE_BAY),
  {isCompliant: false},
);
const garage = createBay(
  createPlaceAt('garage', 'parking', 30, SUITABLE_BAY, {
    details: {parking: 'underground'},
  }),
);
const disputedBay = createBay(
  createPlaceAt('disputed', 'parking', 10, SUITABLE_BAY, {isDisputed: true}),
);

it('ranks suitable, unmeasured and unsuitable bays, and then those with a blocked route', () => {
  const bays = rankBays(
    [blockedBay, narrowBay, unmeasuredBay, suitableBay],
    profile,
  );

  expect(listNames(bays)).toEqual([
    'suitable',
    'unmeasured',
    'narrow',
    'blocked',
  ]);
});

it.each([900, null])(
  'ranks a near bay with a route distanceM of %s below a far one',
  distanceM => {
    const nearBay = createBay(createPlaceAt('near', 'parking', 20), {
      distanceM,
    });

    expect(listNames(rankBays([nearBay, unmeasuredBay], profile))).toEqual([
      'unmeasured',
      'near',
    ]);
  },
);

it('ranks a disputed bay last', () => {
  expect(listNames(rankBays([disputedBay, narrowBay], profile))).toEqual([
    'narrow',
    'disputed',
  ]);
});

it('adds the unchecked distance of a bay to the length of its route', () => {
  const offNetworkBay = createBay(
    createPlaceAt('off network', 'parking', 250),
    {
      distanceM: 20,
      originOffsetM: 240,
    },
  );

  expect(listNames(rankBays([offNetworkBay, unmeasuredBay], profile))).toEqual([
    'unmeasured',
    'off network',
  ]);
});

it.each([
  ['a street bay before a garage', [garage, unmeasuredBay], 'unmeasured'],
  [
    'a garage before an unusable street bay',
    [narrowBay, blockedBay, garage],
    'garage',
  ],
  ['no disputed bay', [disputedBay], undefined],
])('selects %s for the visit', (_description, bays, expectedName) => {
  expect(selectVisitBay(rankBays(bays, profile))?.place.name).toBe(
    expectedName,
  );
});
