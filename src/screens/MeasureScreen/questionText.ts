import type {i18n as I18n} from 'i18next';

import type {Category} from '@/domain/categories';
import {
  type AnswerField,
  type Answers,
  isChoiceQuestion,
  parseLength,
  type Question,
} from '@/domain/measurementAnswers';
import type {measure} from '@/i18n/en/measure';
import {formatCentimetres} from '@/i18n/measurementText';

/** Selects the wording and the illustration of a question. */
export type QuestionVariant = keyof typeof measure.question;

export const CHOICE_KEYS = {
  yes: 'fit:value.yes',
  no: 'fit:value.no',
  portable: 'fit:ramp.portable',
} as const;

export function getQuestionVariant(
  question: Question,
  {key, hasEntrance}: Category,
): QuestionVariant {
  const passageVariant = key === 'obstacle' ? 'obstacle' : 'passage';
  const variants: Record<Question, QuestionVariant> = {
    doorWidthCm: hasEntrance ? 'door' : passageVariant,
    stepHeightCm: hasEntrance ? 'step' : 'highestStep',
    hasRamp: 'ramp',
    toiletAccessible: 'toilet',
    toiletDoorCm: 'toiletDoor',
    bayWidthCm: 'bayWidth',
    bayLengthCm: 'bayLength',
  };
  return variants[question];
}

export function formatFieldLabel(
  field: AnswerField,
  category: Category,
  {t}: I18n,
): string {
  return field === 'entranceNote'
    ? t('measure:note.label')
    : t(`measure:question.${getQuestionVariant(field, category)}.label`);
}

/** Returns null for an empty or invalid answer. */
export function formatAnswer(
  field: AnswerField,
  answers: Answers,
  i18n: I18n,
): string | null {
  if (field === 'entranceNote') {
    return answers[field] || null;
  }
  if (isChoiceQuestion(field)) {
    const choice = answers[field];
    return choice === '' ? null : i18n.t(CHOICE_KEYS[choice]);
  }
  return formatCentimetres(parseLength(field, answers[field]), i18n);
}
