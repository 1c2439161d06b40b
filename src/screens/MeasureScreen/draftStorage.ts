import {z} from 'zod';

import {answersSchema, questionSchema} from '@/domain/measurementAnswers';
import {readStoredValue, writeStoredValue} from '@/services/storedValue';
import type {KeyValueStorage} from '@/services/types';

const draftSchema = z.object({
  answers: answersSchema,
  step: questionSchema.or(z.literal('review')),
  /** The time of the last change to answers. */
  answeredAt: z.iso.datetime(),
});

type Draft = z.infer<typeof draftSchema>;

/** draftId is the id of the edited measurement, or of the place for a new one. */
function getDraftFormat(draftId: string) {
  return {key: `measurementDraft/${draftId}`, version: 1, schema: draftSchema};
}

export function readDraft(
  storage: KeyValueStorage,
  draftId: string,
): Draft | undefined {
  return readStoredValue(storage, getDraftFormat(draftId));
}

export function writeDraft(
  storage: KeyValueStorage,
  draftId: string,
  draft: Draft,
): void {
  try {
    writeStoredValue(storage, getDraftFormat(draftId), draft);
  } catch {
    // With storage full the form continues in memory, and saving reports the error.
  }
}

export function deleteDraft(storage: KeyValueStorage, draftId: string): void {
  storage.removeItem(getDraftFormat(draftId).key);
}
