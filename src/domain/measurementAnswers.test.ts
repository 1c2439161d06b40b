import * as fc from 'fast-check';

import {zMeasurementUpdate} from '@/api/generated/zod.gen';

import {createAnswers, parseAnswers, parseLength} from './measurementAnswers';

it.each([
  ['doorWidthCm', '78,5', 78],
  ['doorWidthCm', '78.5', 78],
  ['doorWidthCm', ' 78 cm', 78],
  ['toiletDoorCm', '80,9', 80],
  ['bayWidthCm', '349.9', 349],
  ['bayLengthCm', '499.9', 499],
  ['stepHeightCm', '2,1', 3],
  ['stepHeightCm', '0', 0],
] as const)('parses %s "%s" as %d', (question, text, expectedCm) => {
  expect(parseLength(question, text)).toBe(expectedCm);
});

it.each([
  ['doorWidthCm', 40, 300],
  ['toiletDoorCm', 40, 300],
  ['stepHeightCm', 0, 50],
  ['bayWidthCm', 150, 600],
  ['bayLengthCm', 300, 1000],
] as const)('accepts %s from %d to %d only', (question, min, max) => {
  const results = [min - 1, min, max, max + 1].map(value =>
    parseLength(question, String(value)),
  );

  expect(results).toEqual([null, min, max, null]);
});

it('parses every unanswered question as null', () => {
  expect(parseAnswers(createAnswers())).toEqual({
    doorWidthCm: null,
    stepHeightCm: null,
    hasRamp: null,
    hasPortableRamp: false,
    toiletAccessible: null,
    toiletDoorCm: null,
    bayWidthCm: null,
    bayLengthCm: null,
    entranceNote: null,
  });
});

it('stores a portable ramp with hasRamp false', () => {
  expect(parseAnswers({...createAnswers(), hasRamp: 'portable'})).toMatchObject(
    {
      hasRamp: false,
      hasPortableRamp: true,
    },
  );
});

const lengthTextArbitrary = fc.oneof(
  fc.string(),
  fc.nat(4000).map(tenths => String(tenths / 10)),
);

const answersArbitrary = fc.record({
  doorWidthCm: lengthTextArbitrary,
  stepHeightCm: lengthTextArbitrary,
  hasRamp: fc.constantFrom('', 'yes', 'portable', 'no'),
  toiletAccessible: fc.constantFrom('', 'yes', 'no'),
  toiletDoorCm: lengthTextArbitrary,
  bayWidthCm: lengthTextArbitrary,
  bayLengthCm: lengthTextArbitrary,
  entranceNote: fc.string(),
});

it('parses any answers to values that the API accepts', async () => {
  await fc.assert(
    fc.property(answersArbitrary, answers => {
      expect(
        zMeasurementUpdate.safeParse(parseAnswers(answers)).error,
      ).toBeUndefined();
    }),
    {seed: 1},
  );
});

it('keeps the values of a measurement that is edited without changes', async () => {
  await fc.assert(
    fc.property(answersArbitrary.map(parseAnswers), values => {
      expect(parseAnswers(createAnswers(values))).toEqual(values);
    }),
    {seed: 1},
  );
});
