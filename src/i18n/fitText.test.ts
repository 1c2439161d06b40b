import type {CurrentMeasurement} from '@/api/generated';
import {type CategoryKey, getCategoryId} from '@/domain/categories';
import {calculatePlaceFit} from '@/domain/fit';
import {DEFAULT_PROFILE, type Profile} from '@/domain/profile';
import {createTestI18n} from '@test/createTestI18n';
import {createCurrentMeasurement, createPlace} from '@test/fixtures/places';

import {formatFitReason, formatFitTitle} from './fitText';

const i18n = createTestI18n();
const parkingProfile = {parkWidthCm: 350, parkLengthCm: 500};

it.each<[string, CategoryKey, Partial<CurrentMeasurement>, Partial<Profile>]>([
  [
    'Accessible for you: Door 78 cm, your chair 70 cm',
    'shop',
    {doorWidthCm: 78, stepHeightCm: 2},
    {},
  ],
  [
    'Not accessible: Door 74 cm, your chair 70 cm plus 5 cm to steer',
    'shop',
    {doorWidthCm: 74},
    {},
  ],
  [
    'Not accessible: Door 60 cm, your pram 70 cm',
    'shop',
    {doorWidthCm: 60},
    {mobilityType: 'pram'},
  ],
  [
    'Not accessible: Passage 60 cm, your width 70 cm',
    'park',
    {doorWidthCm: 60},
    {mobilityType: 'reduced'},
  ],
  [
    'Not accessible: Step 14 cm, your limit 3 cm',
    'shop',
    {stepHeightCm: 14},
    {},
  ],
  [
    'Partly measured: Door 90 cm, step not measured',
    'shop',
    {doorWidthCm: 90},
    {},
  ],
  [
    'Partly measured: No step, door not measured',
    'shop',
    {stepHeightCm: 0},
    {},
  ],
  [
    'Partly measured: Has a ramp, door not measured',
    'shop',
    {stepHeightCm: 15, hasRamp: true},
    {},
  ],
  ['Unknown: Nobody has measured this entrance yet', 'shop', {}, {}],
  [
    'Passable obstacle: Passage 90 cm, your chair 70 cm',
    'obstacle',
    {doorWidthCm: 90, stepHeightCm: 0},
    {},
  ],
  [
    'Not accessible: Toilet door 72 cm, you need 75 cm',
    'toilet',
    {toiletDoorCm: 72},
    {},
  ],
  [
    'Not suitable: Bay 330 cm wide, you need 350 cm',
    'parking',
    {bayWidthCm: 330, bayLengthCm: 550},
    parkingProfile,
  ],
  [
    'Not suitable: Bay 450 cm long, you need 500 cm',
    'parking',
    {bayLengthCm: 450},
    parkingProfile,
  ],
  [
    'Not checked for you: Bay 330 × 550 cm',
    'parking',
    {bayWidthCm: 330, bayLengthCm: 550},
    {},
  ],
])('formats "%s"', (expected, categoryKey, values, profileChanges) => {
  const place = createPlace({
    categoryId: getCategoryId(categoryKey),
    currentMeasurement: createCurrentMeasurement(values),
  });
  const profile = {...DEFAULT_PROFILE, ...profileChanges};

  const {reason} = calculatePlaceFit(place, profile);

  expect(
    `${formatFitTitle(reason, i18n)}: ${formatFitReason(reason, place, profile, i18n)}`,
  ).toBe(expected);
});
