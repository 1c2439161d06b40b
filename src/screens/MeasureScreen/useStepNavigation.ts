import {useState} from 'react';

import type {Question} from '@/domain/measurementAnswers';
import {
  findNextStep,
  findPreviousStep,
  findStepAfterCorrection,
  type FormDefinition,
  type FormStep,
} from '@/domain/measurementForm';
import {useHardwareBack} from '@/hooks/useHardwareBack';

import type {useDraftForm} from './useDraftForm';

export function useStepNavigation(
  definition: FormDefinition,
  {answers, setAnswer, step, setStep}: ReturnType<typeof useDraftForm>,
  isEdit: boolean,
) {
  const [isOpenedFromReview, setIsOpenedFromReview] = useState(false);
  // An edit starts at the review, so each of its questions returns there.
  const isCorrecting = isEdit || isOpenedFromReview;

  function openStep(nextStep: FormStep) {
    setStep(nextStep);
    if (nextStep === 'review') {
      setIsOpenedFromReview(false);
    }
  }

  /** Sets the answer and opens the step after question. An empty answer skips it. */
  function submitAnswer(question: Question, answer: string) {
    const findStep = isCorrecting ? findStepAfterCorrection : findNextStep;
    setAnswer(question, answer);
    openStep(findStep(definition, {...answers, [question]: answer}, question));
  }

  const previousStep = isCorrecting
    ? 'review'
    : findPreviousStep(definition, answers, step);
  const openPreviousStep =
    previousStep && previousStep !== step
      ? () => openStep(previousStep)
      : undefined;
  useHardwareBack(openPreviousStep);

  return {
    /** undefined at the first step. */
    openPreviousStep,
    submitAnswer,
    correctQuestion(question: Question) {
      setIsOpenedFromReview(true);
      setStep(question);
    },
  };
}
