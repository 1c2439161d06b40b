import {z} from 'zod';

import type {CurrentMeasurement} from '@/api/generated';
import {DRAFT_KEY_PREFIX} from '@/atoms/drafts';
import {answersSchema, questionSchema} from '@/domain/measurementAnswers';
import {type FormStep, listSupersededFields} from '@/domain/measurementForm';
import type {StoredValueFormat} from '@/services/storedValue';

const draftSchema = z.object({
  answers: answersSchema,
  step: questionSchema.or(z.literal('review')),
  /** The time of the first answer. */
  answeredAt: z.iso.datetime(),
});

type Draft = z.infer<typeof draftSchema> & {isRebased?: true};

/** draftId is the id of the edited measurement, or of the place for a new one. */
export function getMeasurementDraftFormat(
  draftId: string,
): StoredValueFormat<Draft> {
  return {
    key: `${DRAFT_KEY_PREFIX}measurement/${draftId}`,
    version: 1,
    schema: draftSchema,
  };
}

/**
 * Clears the groups that someone measured after draft was started, and restarts
 * it at firstStep. With its old date, new answers to them would have no effect.
 */
export function rebaseDraft(
  draft: Draft,
  measurement: CurrentMeasurement,
  firstStep: FormStep,
): Draft {
  const fields = listSupersededFields(measurement, draft.answeredAt);
  if (fields.length === 0) {
    return draft;
  }
  const clearedEntries = fields.map(field => [field, ''] as const);
  return {
    answers: {...draft.answers, ...Object.fromEntries(clearedEntries)},
    step: firstStep,
    answeredAt: new Date().toISOString(),
    isRebased: true,
  };
}
