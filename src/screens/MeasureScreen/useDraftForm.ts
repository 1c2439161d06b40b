import {useCallback, useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {CurrentMeasurement} from '@/api/generated';
import {
  type AnswerField,
  type Answers,
  answersSchema,
} from '@/domain/measurementAnswers';
import type {FormStep} from '@/domain/measurementForm';
import {useServices} from '@/hooks/useServices';
import {useShowToast} from '@/hooks/useShowToast';
import {useStoredDraft} from '@/hooks/useStoredDraft';
import {formatDateTime} from '@/i18n/format';
import {readStoredValue} from '@/services/storedValue';

import {getMeasurementDraftFormat, rebaseDraft} from './measurementDraft';

const ANSWER_FIELDS = answersSchema.keyof().options;

/** Holds the form and its step, and stores both while the answers differ from initialAnswers. */
export function useDraftForm(
  draftId: string,
  initialAnswers: Answers,
  initialStep: FormStep,
  /** null for an edit, which keeps its measuredAt. */
  currentMeasurement: CurrentMeasurement | null,
) {
  const {t} = useTranslation('measure');
  const {storage} = useServices();
  const showToast = useShowToast();
  const [draftFormat] = useState(() => getMeasurementDraftFormat(draftId));
  const [restoredDraft] = useState(() => {
    const draft = readStoredValue(storage, draftFormat);
    return draft && currentMeasurement
      ? rebaseDraft(draft, currentMeasurement, initialStep)
      : draft;
  });
  const [step, setStep] = useState(restoredDraft?.step ?? initialStep);
  const [answeredAt, setAnsweredAt] = useState(
    restoredDraft?.answeredAt ?? new Date().toISOString(),
  );
  const form = useForm<Answers>({
    defaultValues: restoredDraft?.answers ?? initialAnswers,
  });
  const answers = useWatch({
    control: form.control,
    compute: (values: Answers) => ({...values}),
  });
  const hasChanges = ANSWER_FIELDS.some(
    field => answers[field] !== initialAnswers[field],
  );

  const createDraft = useCallback(
    (values: Answers) =>
      hasChanges ? {answers: values, step, answeredAt} : null,
    [answeredAt, hasChanges, step],
  );
  const discardDraft = useStoredDraft(form, draftFormat, createDraft);

  useEffect(() => {
    if (restoredDraft?.isRebased) {
      showToast({kind: 'info', title: t('draftRebased')});
    } else if (restoredDraft) {
      const time = formatDateTime(restoredDraft.answeredAt, t);
      showToast({kind: 'info', title: t('draftRestored', {time})});
    }
  }, [restoredDraft, showToast, t]);

  function setAnswer(field: AnswerField, answer: string) {
    if (!hasChanges) {
      setAnsweredAt(new Date().toISOString());
    }
    form.setValue(field, answer);
  }

  return {
    answers,
    setAnswer,
    answeredAt,
    hasChanges,
    step,
    setStep,
    discardDraft,
  };
}
