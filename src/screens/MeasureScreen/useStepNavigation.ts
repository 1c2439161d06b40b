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
) {
  /** True from opening a question in the review until the return to the review. */
  const [isCorrecting, setIsCorrecting] = useState(false);

  function openStep(nextStep: FormStep) {
    setStep(nextStep);
    if (nextStep === 'review') {
      setIsCorrecting(false);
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
  const openPreviousStep = previousStep && (() => openStep(previousStep));
  useHardwareBack(openPreviousStep);

  return {
    /** undefined at the first question. */
    openPreviousStep,
    submitAnswer,
    correctQuestion(question: Question) {
      setIsCorrecting(true);
      setStep(question);
    },
  };
}
