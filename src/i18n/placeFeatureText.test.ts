import {createTestI18n} from '@test/createTestI18n';

import {formatPlaceFeatures, listOsmDescriptions} from './placeFeatureText';

const i18n = createTestI18n();

it.each([
  ['maxheight', '1.95', 'Height limit 1.95 m'],
  ['maxheight', '2,1 m', 'Height limit 2.1 m'],
  ['maxheight', `6'6"`, `Height limit: 6'6"`],
  ['parking', 'street_side', 'On the street'],
  ['wheelchair:turning_circle', 'no', 'No room to turn inside'],
  ['toilets:position', 'urinal', 'Urinal only'],
  ['toilets:position', 'urinal;seated', 'Seated toilet'],
  ['toilets:access', 'several steps', 'Toilet access: several steps'],
  ['access', 'customers', 'Customers only'],
  ['fee', '0.50 EUR', 'Fee: 0.50 EUR'],
  ['fee', '$t(common:back) {{value}}', 'Fee: $t(common:back) {{value}}'],
  ['centralkey', 'eurokey', 'Eurokey needed'],
  ['changing_table', 'yes', 'Baby changing table'],
  ['backrest', 'no', 'No backrest'],
  ['armrest', '2', 'Armrests'],
])('formats %s=%s as "%s"', (tag, value, expected) => {
  expect(formatPlaceFeatures({[tag]: value}, i18n)).toEqual([expected]);
});

it.each<[Record<string, string>, string[]]>([
  [
    {'wheelchair:description': 'Sonnez', 'wheelchair:description:en': 'Ring'},
    ['Ring'],
  ],
  [{'wheelchair:description:nl': 'Bel aan'}, ['Bel aan']],
  [
    {'wheelchair:description': 'Two bays', description: 'Two bays'},
    ['Two bays'],
  ],
  [{}, []],
])('lists the descriptions of %j as %j', (details, expected) => {
  expect(listOsmDescriptions(details, i18n)).toEqual(expected);
});
