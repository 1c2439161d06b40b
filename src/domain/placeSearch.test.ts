import {createPlace} from '@test/fixtures/places';

import {BRUSSELS_CENTER} from './geometry';
import {createSearchIndex, searchPlaces} from './placeSearch';

const places = [
  createPlace({name: 'L’Étoile Saint-Géry', lat: 50.86, address: null}),
  createPlace({
    name: 'Maison Orla',
    localizedNames: {nl: 'Huis Orla'},
    localizedAddresses: {de: 'Beispielstraße 12'},
    functionType: 'fast_food',
  }),
];

it.each([
  ["l'etoile", ['L’Étoile Saint-Géry']],
  ['letoile', ['L’Étoile Saint-Géry']],
  ['GERY saint', ['L’Étoile Saint-Géry']],
  ['huis', ['Maison Orla']],
  ['exemple 12', ['Maison Orla']],
  ['beispielstrasse', ['Maison Orla']],
  ['imbiss', ['Maison Orla']],
  ['restaurant', ['Maison Orla', 'L’Étoile Saint-Géry']],
  ['orla etoile', []],
  ['--', []],
])('for %s finds %j', (text, expectedNames) => {
  const searchIndex = createSearchIndex(
    places,
    new Map([[1, 'Restaurant']]),
    new Map([['fast_food', 'Imbiss']]),
  );

  const matches = searchPlaces(searchIndex, text, BRUSSELS_CENTER);

  expect(matches.map(({label}) => label)).toEqual(expectedNames);
});
