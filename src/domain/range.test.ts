import {z} from 'zod';

import {clampToRange, getSchemaRange, isInRange} from './range';

const schema = z.int().gte(0).lte(20);
const range = {min: 0, max: 20};

it.each([
  ['plain', schema],
  ['nullable', schema.nullable()],
  ['nullish', schema.nullish()],
])('returns the bounds of a %s schema', (_name, wrappedSchema) => {
  expect(getSchemaRange(wrappedSchema)).toEqual(range);
});

it('includes both bounds in a range', () => {
  expect([-1, 0, 20, 21].filter(value => isInRange(value, range))).toEqual([
    0, 20,
  ]);
});

it('clamps a value to the nearest bound', () => {
  expect([-1, 5, 21].map(value => clampToRange(value, range))).toEqual([
    0, 5, 20,
  ]);
});
