import * as fc from 'fast-check';

import {parseCentimetres} from './centimetres';

it.each([
  ['78', 78, 78],
  ['78,5', 78, 79],
  ['78.5', 78, 79],
  [' 78 cm', 78, 78],
  ['78CM ', 78, 78],
  ['78,', 78, 78],
  ['78,0', 78, 78],
  [',5', 0, 1],
  ['0', 0, 0],
])(
  'parses %j as %i rounded down and %i rounded up',
  (text, expectedDown, expectedUp) => {
    expect(parseCentimetres(text, 'down')).toBe(expectedDown);
    expect(parseCentimetres(text, 'up')).toBe(expectedUp);
  },
);

it.each([
  '',
  ' ',
  'cm',
  ',',
  '-3',
  '7 8',
  '1e2',
  '0x50',
  '78 mm',
  '0,78 m',
  '1,2,3',
])('returns null for %j', text => {
  expect(parseCentimetres(text, 'up')).toBeNull();
});

it('returns the integers on either side of a decimal', async () => {
  await fc.assert(
    fc.property(
      fc.nat(1000),
      fc.constantFrom(',', '.'),
      fc.integer({min: 1, max: 999}),
      (integerPart, separator, fraction) => {
        const text = `${integerPart}${separator}${fraction}`;

        expect(parseCentimetres(text, 'down')).toBe(integerPart);
        expect(parseCentimetres(text, 'up')).toBe(integerPart + 1);
      },
    ),
    {seed: 1},
  );
});
