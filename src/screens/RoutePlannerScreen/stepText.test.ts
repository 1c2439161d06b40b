import type {RouteStep} from '@/api/generated';
import {createI18n} from '@/i18n/createI18n';
import {createStep} from '@test/fixtures/routes';

import {formatInstruction} from './stepText';

const i18n = createI18n();

it.each<[Partial<RouteStep>, string]>([
  [{bearingDeg: 130}, 'Head south-east on Linden Street'],
  [{bearingDeg: 355, streetName: null}, 'Head north'],
  [{maneuver: 'left'}, 'Turn left onto Linden Street'],
  [
    {maneuver: 'left', wayType: 'crossing'},
    'Turn left and cross Linden Street',
  ],
  [{maneuver: 'slight_right', streetName: null}, 'Bear right'],
  [
    {maneuver: 'straight', localizedStreetNames: {en: 'Lime Way'}},
    'Continue on Lime Way',
  ],
  [{maneuver: 'arrive'}, 'End of the route'],
])('formats %j as %s', (fields, expected) => {
  expect(formatInstruction(createStep(fields), undefined, i18n)).toBe(expected);
});

it.each([
  ['street', 'Turn left to stay on Linden Street'],
  ['crossing', 'Turn left onto Linden Street'],
] as const)(
  'formats a turn after a %s of the same name as %s',
  (wayType, expected) => {
    const step = createStep({maneuver: 'left'});

    expect(formatInstruction(step, createStep({wayType}), i18n)).toBe(expected);
  },
);
