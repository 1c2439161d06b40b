import * as fc from 'fast-check';

import type {CurrentMeasurement, OsmWheelchairTag} from '@/api/generated';
import {createCurrentMeasurement} from '@test/fixtures/places';

import {
  CATEGORIES,
  type CategoryKey,
  getCategory,
  getCategoryId,
} from './categories';
import {
  calculateBayFit,
  calculateEntranceFit,
  calculatePlaceFit,
  calculateSizeStatus,
  calculateStepStatus,
  calculateToiletFit,
  type FitInput,
} from './fit';
import {DEFAULT_PROFILE, type Profile} from './profile';

const parkingProfile = {
  ...DEFAULT_PROFILE,
  parkWidthCm: 350,
  parkLengthCm: 500,
};
const osmProvenance = {
  source: 'osm',
  measuredAt: '2025-01-01T00:00:00Z',
} as const;
const wideEntrance = {doorWidthCm: 90, stepHeightCm: 0};

function calculateFit(
  key: CategoryKey,
  values: Partial<CurrentMeasurement>,
  osmWheelchairTag: OsmWheelchairTag | null = null,
) {
  const {status, reason} = calculatePlaceFit(
    {
      categoryId: getCategoryId(key),
      currentMeasurement: createCurrentMeasurement(values),
      osmWheelchairTag,
    },
    parkingProfile,
  );
  return [status, reason.kind];
}

it.each([
  [null, 75],
  [90, null],
])(
  'calculateSizeStatus returns unknown for availableCm %s and requiredCm %s',
  (availableCm, requiredCm) => {
    expect(calculateSizeStatus(availableCm, requiredCm)).toBe('unknown');
  },
);

it('calculateStepStatus returns unknown for a ramp without stepHeightCm', () => {
  expect(
    calculateStepStatus({stepHeightCm: null, hasRamp: true}, DEFAULT_PROFILE),
  ).toBe('unknown');
});

describe('calculateEntranceFit', () => {
  it.each([
    [75, 3, null, 'accessible', 'entranceFits'],
    [75, 0, false, 'accessible', 'entranceFits'],
    [74, 3, true, 'notAccessible', 'doorTooNarrow'],
    [78, 4, null, 'notAccessible', 'stepTooHigh'],
    [78, 6, false, 'notAccessible', 'stepTooHigh'],
    [78, 6, true, 'accessible', 'entranceFits'],
    [78, null, true, 'unknown', 'stepUnmeasured'],
    [null, 2, null, 'unknown', 'doorUnmeasured'],
    [null, 0, null, 'unknown', 'doorUnmeasured'],
    [null, 15, true, 'unknown', 'doorUnmeasured'],
    [60, null, null, 'notAccessible', 'doorTooNarrow'],
    [60, 15, null, 'notAccessible', 'doorTooNarrow'],
    [null, 15, null, 'notAccessible', 'stepTooHigh'],
    [null, null, true, 'unknown', 'entranceUnmeasured'],
  ])(
    'door %s, step %s and ramp %s returns %s (%s)',
    (doorWidthCm, stepHeightCm, hasRamp, status, kind) => {
      expect(
        calculateEntranceFit(
          {doorWidthCm, stepHeightCm, hasRamp},
          DEFAULT_PROFILE,
        ),
      ).toMatchObject({status, reason: {kind}});
    },
  );
});

describe('calculateToiletFit', () => {
  it.each([
    [true, 75, 'accessible', 'toiletFits'],
    [true, 74, 'notAccessible', 'toiletDoorTooNarrow'],
    [null, 74, 'notAccessible', 'toiletDoorTooNarrow'],
    [false, 90, 'notAccessible', 'toiletNotAdapted'],
    [false, null, 'notAccessible', 'toiletNotAdapted'],
    [true, null, 'unknown', 'toiletDoorUnmeasured'],
    [null, 90, 'unknown', 'toiletAdaptationUnknown'],
    [null, null, 'unknown', 'toiletUnmeasured'],
  ])(
    'toiletAccessible %s and door %s returns %s (%s)',
    (toiletAccessible, toiletDoorCm, status, kind) => {
      expect(
        calculateToiletFit({toiletAccessible, toiletDoorCm}, DEFAULT_PROFILE),
      ).toMatchObject({status, reason: {kind}});
    },
  );
});

describe('calculateBayFit', () => {
  it.each([
    [350, 500, 'accessible', 'bayFits'],
    [330, 550, 'notAccessible', 'bayTooNarrow'],
    [360, 499, 'notAccessible', 'bayTooShort'],
    [330, null, 'notAccessible', 'bayTooNarrow'],
    [360, null, 'unknown', 'bayLengthUnmeasured'],
    [null, 600, 'unknown', 'bayWidthUnmeasured'],
    [null, null, 'unknown', 'bayUnmeasured'],
  ])(
    'width %s and length %s returns %s (%s)',
    (bayWidthCm, bayLengthCm, status, kind) => {
      expect(
        calculateBayFit({bayWidthCm, bayLengthCm}, parkingProfile),
      ).toMatchObject({status, reason: {kind}});
    },
  );

  it.each([null, 350])(
    'returns unknown when parkWidthCm is %s and parkLengthCm is null',
    parkWidthCm => {
      expect(
        calculateBayFit(
          {bayWidthCm: 600, bayLengthCm: 1000},
          {...DEFAULT_PROFILE, parkWidthCm},
        ),
      ).toMatchObject({
        status: 'unknown',
        reason: {kind: 'parkingProfileMissing'},
      });
    },
  );
});

describe('calculatePlaceFit', () => {
  it('ignores the entrance of a parking place', () => {
    expect(calculateFit('parking', wideEntrance)).toEqual([
      'unknown',
      'bayUnmeasured',
    ]);
  });

  it('ignores the toilet of a restaurant', () => {
    expect(
      calculateFit('restaurant', {...wideEntrance, toiletAccessible: false}),
    ).toEqual(['accessible', 'entranceFits']);
  });

  it('returns notAccessible for a toilet whose toilet fit fails', () => {
    expect(calculateFit('toilet', {...wideEntrance, toiletDoorCm: 60})).toEqual(
      ['notAccessible', 'toiletDoorTooNarrow'],
    );
  });

  it('does not count a portable ramp', () => {
    expect(
      calculateFit('shop', {
        doorWidthCm: 90,
        stepHeightCm: 10,
        hasRamp: false,
        hasPortableRamp: true,
      }),
    ).toEqual(['notAccessible', 'stepTooHigh']);
  });

  it('returns unknown for a passable obstacle', () => {
    expect(calculateFit('obstacle', wideEntrance)).toEqual([
      'unknown',
      'obstaclePassable',
    ]);
  });

  it.each(['yes', 'limited', 'no'] as const)(
    'returns unknown for osmWheelchairTag %s without a measurement',
    tag => {
      expect(calculateFit('shop', {}, tag)).toEqual([
        'unknown',
        'entranceUnmeasured',
      ]);
    },
  );

  it.each([
    ['shop', {...wideEntrance, entrance: osmProvenance}],
    ['parking', {bayWidthCm: 400, bayLengthCm: 600, bay: osmProvenance}],
  ] as const)(
    'returns sourcesDisagree for an imported %s that fits and is tagged no',
    (key, values) => {
      expect(calculateFit(key, values, 'no')).toEqual([
        'unknown',
        'sourcesDisagree',
      ]);
    },
  );

  it("prefers a contributor's measurement to osmWheelchairTag no", () => {
    expect(calculateFit('shop', wideEntrance, 'no')).toEqual([
      'accessible',
      'entranceFits',
    ]);
  });
});

describe('calculatePlaceFit properties', () => {
  const createOptionalInteger = (min: number, max: number) =>
    fc.option(fc.integer({min, max}));
  const placeArbitrary = fc.record({
    categoryId: fc.oneof(
      fc.constant(getCategoryId('parking')),
      fc.constantFrom(...CATEGORIES.map(category => category.id)),
    ),
    osmWheelchairTag: fc.constantFrom(null, 'yes', 'limited', 'no'),
    currentMeasurement: fc
      .record({
        doorWidthCm: createOptionalInteger(40, 150),
        stepHeightCm: createOptionalInteger(0, 25),
        hasRamp: fc.option(fc.boolean()),
        toiletAccessible: fc.option(fc.boolean()),
        toiletDoorCm: createOptionalInteger(40, 150),
        bayWidthCm: createOptionalInteger(150, 600),
        bayLengthCm: createOptionalInteger(300, 1000),
      })
      .map(createCurrentMeasurement),
  });
  const profileArbitrary = fc.record({
    mobilityType: fc.constantFrom('wheelchair', 'reduced', 'pram'),
    chairWidthCm: fc.integer({min: 30, max: 120}),
    maxStepCm: fc.integer({min: 0, max: 20}),
    parkWidthCm: createOptionalInteger(150, 600),
    parkLengthCm: createOptionalInteger(300, 1000),
  });

  function assertProperty(
    predicate: (place: FitInput, profile: Profile) => void,
  ) {
    return fc.assert(fc.property(placeArbitrary, profileArbitrary, predicate), {
      seed: 1,
      numRuns: 1000,
    });
  }

  function calculateRank(place: FitInput, profile: Profile) {
    return ['notAccessible', 'unknown', 'accessible'].indexOf(
      calculatePlaceFit(place, profile).status,
    );
  }

  it('never improves with a wider chair', async () => {
    await assertProperty((place, profile) => {
      expect(
        calculateRank(place, {
          ...profile,
          chairWidthCm: profile.chairWidthCm + 10,
        }),
      ).toBeLessThanOrEqual(calculateRank(place, profile));
    });
  });

  it('never worsens with a higher step limit', async () => {
    await assertProperty((place, profile) => {
      expect(
        calculateRank(place, {...profile, maxStepCm: profile.maxStepCm + 5}),
      ).toBeGreaterThanOrEqual(calculateRank(place, profile));
    });
  });

  it('is never accessible with a missing value', async () => {
    await assertProperty((place, profile) => {
      const measurement = place.currentMeasurement;
      const requiredValues = getCategory(place.categoryId).isParking
        ? [
            measurement.bayWidthCm,
            measurement.bayLengthCm,
            profile.parkWidthCm,
            profile.parkLengthCm,
          ]
        : [measurement.doorWidthCm, measurement.stepHeightCm];
      fc.pre(requiredValues.includes(null));

      expect(calculatePlaceFit(place, profile).status).not.toBe('accessible');
    });
  });

  it('does not depend on mobilityType', async () => {
    await assertProperty((place, profile) => {
      expect(calculatePlaceFit(place, profile)).toEqual(
        calculatePlaceFit(place, {...profile, mobilityType: 'wheelchair'}),
      );
    });
  });
});
