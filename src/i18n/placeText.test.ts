import type {PlaceDetail} from '@/api/generated';
import {createPlace} from '@test/fixtures/places';

import {createI18n} from './createI18n';
import {
  formatFoodTypes,
  formatFullAddress,
  formatFunctionType,
  formatPlaceName,
  formatProvenance,
} from './placeText';

const i18n = createI18n();

it.each<[Partial<PlaceDetail>, string]>([
  [{name: 'Gare - Station', localizedNames: {en: 'Central'}}, 'Central'],
  [{name: 'Gare - Station', localizedNames: {fr: 'Gare'}}, 'Gare - Station'],
  [{name: '', categoryId: 11}, 'Bench'],
])('formats the name of %j as "%s"', (fields, expected) => {
  expect(formatPlaceName(createPlace(fields), i18n)).toBe(expected);
});

it.each<[Partial<PlaceDetail>, string]>([
  [
    {
      localizedAddresses: {en: 'High Street 1'},
      localizedCities: {en: 'Brussels'},
    },
    'High Street 1, 1000 Brussels',
  ],
  [{address: null, postalCode: null, city: 'Gent'}, 'Gent'],
  [{address: null, postalCode: null, city: null}, ''],
])('formats the address of %j as "%s"', (fields, expected) => {
  expect(formatFullAddress(createPlace(fields), i18n)).toBe(expected);
});

it.each([
  ['atm', 'Cash machine'],
  ['musical_instrument', 'Musical instrument'],
  ['constructor', 'Constructor'],
  ['yes', 'Restaurant'],
  [null, 'Restaurant'],
])('formats functionType %j as "%s"', (functionType, expected) => {
  expect(formatFunctionType(createPlace({functionType}), i18n)).toBe(expected);
});

it('formats each value of foodType', () => {
  expect(formatFoodTypes('friture; fine_dining;', i18n)).toEqual([
    'Fries',
    'Fine dining',
  ]);
});

it.each([
  ['contributor', 'Verified 4 Jan 2020 · 3 contributors'],
  ['osm', 'From OpenStreetMap'],
] as const)('formats source %s as "%s"', (source, expected) => {
  expect(
    formatProvenance({source, measuredAt: '2020-01-04T11:00:00Z'}, i18n, 3),
  ).toBe(expected);
});
