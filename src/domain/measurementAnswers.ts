import {z} from 'zod';

import type {MeasurementUpdate} from '@/api/generated';
import {zMeasurementCreate} from '@/api/generated/zod.gen';

import {parseCentimetres} from './centimetres';
import {getSchemaRange, isInRange, type NumberRange} from './range';

/** The values of the Measure form. Lengths are the typed text, and '' is unanswered. */
export const answersSchema = z.object({
  doorWidthCm: z.string(),
  stepHeightCm: z.string(),
  hasRamp: z.enum(['', 'yes', 'portable', 'no']),
  toiletAccessible: z.enum(['', 'yes', 'no']),
  toiletDoorCm: z.string(),
  bayWidthCm: z.string(),
  bayLengthCm: z.string(),
  entranceNote: z.string(),
});

export const questionSchema = answersSchema.keyof().exclude(['entranceNote']);

export type Answers = z.infer<typeof answersSchema>;
export type AnswerField = keyof Answers;
export type Question = z.infer<typeof questionSchema>;
type ChoiceQuestion = 'hasRamp' | 'toiletAccessible';
export type LengthQuestion = Exclude<Question, ChoiceQuestion>;

export const MAX_NOTE_LENGTH =
  zMeasurementCreate.shape.entranceNote.unwrap().unwrap().maxLength ??
  undefined;

export function isChoiceQuestion(
  question: Question,
): question is ChoiceQuestion {
  return question === 'hasRamp' || question === 'toiletAccessible';
}

export function getLengthRange(question: LengthQuestion): NumberRange {
  return getSchemaRange(zMeasurementCreate.shape[question]);
}

/** Returns null when text is empty, not a number or out of range. */
export function parseLength(
  question: LengthQuestion,
  text: string,
): number | null {
  const lengthCm = parseCentimetres(
    text,
    question === 'stepHeightCm' ? 'up' : 'down',
  );
  return lengthCm !== null && isInRange(lengthCm, getLengthRange(question))
    ? lengthCm
    : null;
}

export function isAnswered(field: AnswerField, answers: Answers): boolean {
  return answers[field].trim() !== '';
}

export function isAnswerInvalid(question: Question, answers: Answers): boolean {
  return (
    isAnswered(question, answers) &&
    !isChoiceQuestion(question) &&
    parseLength(question, answers[question]) === null
  );
}

function parseChoice(answer: Answers[ChoiceQuestion]): boolean | null {
  return answer === '' ? null : answer === 'yes';
}

export function parseAnswers(answers: Answers): Required<MeasurementUpdate> {
  return {
    doorWidthCm: parseLength('doorWidthCm', answers.doorWidthCm),
    stepHeightCm: parseLength('stepHeightCm', answers.stepHeightCm),
    hasRamp: parseChoice(answers.hasRamp),
    hasPortableRamp: answers.hasRamp === 'portable',
    toiletAccessible: parseChoice(answers.toiletAccessible),
    toiletDoorCm: parseLength('toiletDoorCm', answers.toiletDoorCm),
    bayWidthCm: parseLength('bayWidthCm', answers.bayWidthCm),
    bayLengthCm: parseLength('bayLengthCm', answers.bayLengthCm),
    entranceNote: answers.entranceNote.trim() || null,
  };
}

function createChoice(value: boolean | null = null): '' | 'yes' | 'no' {
  if (value === null) {
    return '';
  }
  return value ? 'yes' : 'no';
}

/** The inverse of parseAnswers. */
export function createAnswers(values: MeasurementUpdate = {}): Answers {
  return {
    doorWidthCm: String(values.doorWidthCm ?? ''),
    stepHeightCm: String(values.stepHeightCm ?? ''),
    hasRamp: values.hasPortableRamp ? 'portable' : createChoice(values.hasRamp),
    toiletAccessible: createChoice(values.toiletAccessible),
    toiletDoorCm: String(values.toiletDoorCm ?? ''),
    bayWidthCm: String(values.bayWidthCm ?? ''),
    bayLengthCm: String(values.bayLengthCm ?? ''),
    entranceNote: values.entranceNote ?? '',
  };
}
