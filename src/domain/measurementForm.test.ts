import type {CurrentMeasurement} from '@/api/generated';
import {createCurrentMeasurement} from '@test/fixtures/places';

import {type CategoryKey, getCategoryId} from './categories';
import {createAnswers} from './measurementAnswers';
import {
  clearInapplicableAnswers,
  createFormDefinition,
  findNextStep,
  findPreviousStep,
  findStepAfterCorrection,
  listDroppedFields,
  validateForm,
} from './measurementForm';

function createPlaceInput(
  values: Partial<CurrentMeasurement> = {},
  key: CategoryKey = 'restaurant',
) {
  return {
    categoryId: getCategoryId(key),
    currentMeasurement: createCurrentMeasurement(values),
  };
}

const measuredPlace = createPlaceInput({
  doorWidthCm: 80,
  stepHeightCm: 0,
  hasRamp: false,
  entranceNote: 'Side door',
  toiletAccessible: true,
  toiletDoorCm: 90,
});
const unmeasuredForm = createFormDefinition(createPlaceInput());
const measuredForm = createFormDefinition(measuredPlace);

it.each([
  ['parking', ['bayWidthCm', 'bayLengthCm']],
  ['bench', ['doorWidthCm', 'stepHeightCm', 'hasRamp']],
  [
    'bar',
    [
      'doorWidthCm',
      'stepHeightCm',
      'hasRamp',
      'toiletAccessible',
      'toiletDoorCm',
    ],
  ],
] as const)('lists the questions of category %s', (key, expectedQuestions) => {
  expect(createFormDefinition(createPlaceInput({}, key)).questions).toEqual(
    expectedQuestions,
  );
});

describe('step order', () => {
  it.each([
    ['stepHeightCm', {stepHeightCm: 6}, 'hasRamp'],
    ['stepHeightCm', {stepHeightCm: 0}, 'toiletAccessible'],
    ['toiletAccessible', {toiletAccessible: true}, 'toiletDoorCm'],
    ['toiletAccessible', {toiletAccessible: false}, 'review'],
    ['toiletAccessible', {}, 'review'],
  ] as const)(
    'goes from %s with %j to %s and back',
    (question, values, expectedStep) => {
      const answers = createAnswers(values);

      expect(findNextStep(unmeasuredForm, answers, question)).toBe(
        expectedStep,
      );
      expect(findPreviousStep(unmeasuredForm, answers, expectedStep)).toBe(
        question,
      );
    },
  );

  it('asks for a known ramp when stepHeightCm is 0', () => {
    const answers = createAnswers({stepHeightCm: 0});

    expect(findNextStep(measuredForm, answers, 'stepHeightCm')).toBe('hasRamp');
  });

  it.each([
    ['doorWidthCm', {doorWidthCm: 80}, 'review'],
    ['stepHeightCm', {stepHeightCm: 6}, 'hasRamp'],
    ['stepHeightCm', {stepHeightCm: 6, hasRamp: false}, 'review'],
  ] as const)(
    'goes from a corrected %s with %j to %s',
    (question, values, expectedStep) => {
      expect(
        findStepAfterCorrection(
          unmeasuredForm,
          createAnswers(values),
          question,
        ),
      ).toBe(expectedStep);
    },
  );
});

it('clears the answer to a follow-up question that no longer applies', () => {
  const answers = createAnswers({stepHeightCm: 0, hasRamp: true});

  expect(clearInapplicableAnswers(unmeasuredForm, answers)).toEqual(
    createAnswers({stepHeightCm: 0}),
  );
});

describe('listDroppedFields', () => {
  it('lists the unanswered known values of an answered group, 0 and false included', () => {
    expect(
      listDroppedFields(measuredForm, createAnswers({doorWidthCm: 78})),
    ).toEqual(['stepHeightCm', 'hasRamp', 'entranceNote']);
  });

  it('ignores a group without answers', () => {
    expect(
      listDroppedFields(measuredForm, createAnswers({toiletAccessible: true})),
    ).toEqual(['toiletDoorCm']);
  });

  it('compares an edit with its own groups, and with the place for the others', () => {
    const definition = createFormDefinition(measuredPlace, {doorWidthCm: 70});
    const answers = createAnswers({doorWidthCm: 72, toiletAccessible: true});

    expect(listDroppedFields(definition, answers)).toEqual(['toiletDoorCm']);
  });
});

it.each([
  [{}, 'empty'],
  [{entranceNote: 'Side door'}, 'empty'],
  [{stepHeightCm: 0}, 'valid'],
  [{doorWidthCm: 20, stepHeightCm: 2}, 'invalid'],
  [{toiletAccessible: false, toiletDoorCm: 20}, 'valid'],
])('validates %j as %s', (values, expectedResult) => {
  expect(validateForm(unmeasuredForm, createAnswers(values))).toBe(
    expectedResult,
  );
});
