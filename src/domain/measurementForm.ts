import type {
  CurrentMeasurement,
  MeasurementUpdate,
  PlaceSummary,
} from '@/api/generated';

import {type Category, getCategory} from './categories';
import {
  type AnswerField,
  type Answers,
  createAnswers,
  isAnswered,
  isAnswerInvalid,
  parseLength,
  type Question,
} from './measurementAnswers';
import {
  FIELDS_BY_GROUP,
  MEASUREMENT_GROUPS,
  type MeasurementGroup,
} from './measurementGroups';

export type FormStep = Question | 'review';

export type FormDefinition = {
  /** The questions of the category, in order, follow-up questions included. */
  questions: Question[];
  /** The values that a saved group replaces. */
  knownAnswers: Answers;
};

function listCategoryGroups({
  isParking,
  hasEntrance,
}: Category): MeasurementGroup[] {
  if (isParking) {
    return ['bay'];
  }
  return hasEntrance ? ['entrance', 'toilet'] : ['entrance'];
}

/** entranceNote is not a measured value, but is replaced with the entrance. */
function listReplacedFields(group: MeasurementGroup): readonly AnswerField[] {
  return group === 'entrance'
    ? [...FIELDS_BY_GROUP.entrance, 'entranceNote']
    : FIELDS_BY_GROUP[group];
}

function listFieldsOfAnsweredGroups(answers: Answers): AnswerField[] {
  return MEASUREMENT_GROUPS.filter(group =>
    FIELDS_BY_GROUP[group].some(field => isAnswered(field, answers)),
  ).flatMap(listReplacedFields);
}

export function createFormDefinition(
  place: Pick<PlaceSummary, 'categoryId' | 'currentMeasurement'>,
  editedValues?: MeasurementUpdate,
): FormDefinition {
  const editedAnswers = createAnswers(editedValues);
  const editedEntries = listFieldsOfAnsweredGroups(editedAnswers).map(
    field => [field, editedAnswers[field]] as const,
  );
  return {
    questions: listCategoryGroups(getCategory(place.categoryId)).flatMap(
      group => FIELDS_BY_GROUP[group],
    ),
    knownAnswers: {
      ...createAnswers(place.currentMeasurement),
      ...Object.fromEntries(editedEntries),
    },
  };
}

function isExcludedByAnswers(question: Question, answers: Answers): boolean {
  return (
    (question === 'hasRamp' &&
      parseLength('stepHeightCm', answers.stepHeightCm) === 0) ||
    (question === 'toiletDoorCm' && answers.toiletAccessible === 'no')
  );
}

/** A question with a known answer always applies, so that the answer can be confirmed. */
export function listApplicableQuestions(
  {questions, knownAnswers}: FormDefinition,
  answers: Answers,
): Question[] {
  return questions.filter(
    question =>
      isAnswered(question, knownAnswers) ||
      !isExcludedByAnswers(question, answers),
  );
}

export function clearInapplicableAnswers(
  definition: FormDefinition,
  answers: Answers,
): Answers {
  const applicableQuestions = listApplicableQuestions(definition, answers);
  const clearedEntries = definition.questions
    .filter(question => !applicableQuestions.includes(question))
    .map(question => [question, ''] as const);
  return {...answers, ...Object.fromEntries(clearedEntries)};
}

/** Skipping toiletAccessible skips toiletDoorCm too, which the review can still open. */
function listAskedQuestions(
  definition: FormDefinition,
  answers: Answers,
): Question[] {
  const isToiletSkipped = !FIELDS_BY_GROUP.toilet.some(field =>
    isAnswered(field, answers),
  );
  return listApplicableQuestions(definition, answers).filter(
    question => !(question === 'toiletDoorCm' && isToiletSkipped),
  );
}

export function findNextStep(
  definition: FormDefinition,
  answers: Answers,
  question: Question,
): FormStep {
  const {questions} = definition;
  return (
    listAskedQuestions(definition, answers).find(
      other => questions.indexOf(other) > questions.indexOf(question),
    ) ?? 'review'
  );
}

/** For a question opened from the review: its unanswered follow-up, or the review. */
export function findStepAfterCorrection(
  definition: FormDefinition,
  answers: Answers,
  question: Question,
): FormStep {
  const step = findNextStep(definition, answers, question);
  const isFollowUp = step === 'hasRamp' || step === 'toiletDoorCm';
  return isFollowUp && !isAnswered(step, answers) ? step : 'review';
}

/** Returns undefined for the first question. */
export function findPreviousStep(
  definition: FormDefinition,
  answers: Answers,
  step: FormStep,
): Question | undefined {
  const {questions} = definition;
  return listAskedQuestions(definition, answers)
    .filter(
      other =>
        step === 'review' || questions.indexOf(other) < questions.indexOf(step),
    )
    .pop();
}

/** Returns the known values that saving answers would remove from the place. */
export function listDroppedFields(
  {knownAnswers}: FormDefinition,
  answers: Answers,
): AnswerField[] {
  return listFieldsOfAnsweredGroups(answers).filter(
    field => isAnswered(field, knownAnswers) && !isAnswered(field, answers),
  );
}

export function validateForm(
  definition: FormDefinition,
  answers: Answers,
): 'valid' | 'empty' | 'invalid' {
  const questions = listApplicableQuestions(definition, answers);
  if (questions.some(question => isAnswerInvalid(question, answers))) {
    return 'invalid';
  }
  return questions.some(question => isAnswered(question, answers))
    ? 'valid'
    : 'empty';
}

/** Returns the fields of the groups that were measured after time. */
export function listSupersededFields(
  measurement: CurrentMeasurement,
  time: string,
): AnswerField[] {
  return MEASUREMENT_GROUPS.filter(group => {
    const provenance = measurement[group];
    return provenance && Date.parse(provenance.measuredAt) > Date.parse(time);
  }).flatMap(listReplacedFields);
}
