import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {getCategory} from '@/domain/categories';
import {
  createAnswers,
  isAnswered,
  isAnswerInvalid,
  parseAnswers,
  type Question,
} from '@/domain/measurementAnswers';
import {
  clearInapplicableAnswers,
  createFormDefinition,
  validateForm,
} from '@/domain/measurementForm';
import {usePushToOsm} from '@/hooks/usePushToOsm';
import {formatPlaceName} from '@/i18n/placeText';
import type {StackParamList} from '@/navigation/routeParams';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {FormActions} from '../components/FormActions';
import {FormHeader} from '../components/FormHeader';
import {LeaveConfirmation} from '../components/LeaveConfirmation';
import {useDraftForm} from '../useDraftForm';
import {type SavedMeasurement, useSaveMeasurement} from '../useSaveMeasurement';
import {useStepNavigation} from '../useStepNavigation';
import {useStepScroll} from '../useStepScroll';
import {QuestionStep} from './QuestionStep';
import {ReviewStep} from './ReviewStep';

type Props = {
  place: PlaceSummary;
  editedMeasurement: StackParamList['Measure']['measurement'];
  initialQuestion: Question | undefined;
  onSaved: (measurement: SavedMeasurement) => void;
};

export function FormSection({
  place,
  editedMeasurement,
  initialQuestion,
  onSaved,
}: Props) {
  const {t, i18n} = useTranslation(['measure', 'errors']);
  const isLargeText = useIsLargeText();
  const placeName = formatPlaceName(place, i18n);
  const [newId] = useState(() => createUuid());
  const isEdit = editedMeasurement !== undefined;
  const category = getCategory(place.categoryId);
  const pushToOsm = usePushToOsm(category, editedMeasurement);
  const definition = createFormDefinition(place, editedMeasurement);
  const [firstQuestion = 'review'] = definition.questions;
  const form = useDraftForm(
    editedMeasurement?.id ?? place.id,
    createAnswers(editedMeasurement),
    isEdit ? 'review' : (initialQuestion ?? firstQuestion),
    isEdit ? null : place.currentMeasurement,
  );
  const {answers, step} = form;
  const {openPreviousStep, submitAnswer, correctQuestion} = useStepNavigation(
    definition,
    form,
    isEdit,
  );
  const {saveMeasurement, hasSaveFailed} = useSaveMeasurement({
    type: isEdit ? 'measurement.update' : 'measurement.create',
    place,
    onSaved(measurement) {
      form.discardDraft();
      onSaved(measurement);
    },
  });

  const {scrollViewRef, onViewportLayout, onInputLayout} = useStepScroll(step);

  const canSubmit =
    step === 'review'
      ? validateForm(definition, answers) === 'valid'
      : isAnswered(step, answers) && !isAnswerInvalid(step, answers);

  function submitStep() {
    if (step !== 'review') {
      submitAnswer(step, answers[step]);
      return;
    }
    saveMeasurement({
      ...parseAnswers(clearInapplicableAnswers(definition, answers)),
      id: editedMeasurement?.id ?? newId,
      // With answeredAt, an old draft does not override a later measurement.
      measuredAt: editedMeasurement?.measuredAt ?? form.answeredAt,
      pushToOsm,
    });
  }

  const stepProps = {
    category,
    definition,
    answers,
    onAnswer: form.setAnswer,
  };
  return (
    <ScreenLayout
      scrollViewRef={scrollViewRef}
      onViewportLayout={onViewportLayout}
      contentClassName="gap-4 pt-3"
      header={
        <FormHeader
          placeName={placeName}
          questions={definition.questions}
          step={step}
        />
      }
      actions={
        <>
          {hasSaveFailed && step === 'review' && (
            <Notice tone="danger" message={t('errors:saveFailed')} />
          )}
          <FormActions
            isEdit={isEdit}
            canSubmit={canSubmit}
            onSubmit={submitStep}
            onSkip={
              step === 'review' ? undefined : () => submitAnswer(step, '')
            }
            onBack={openPreviousStep}
          />
        </>
      }>
      {isLargeText && (
        <AppText size="secondary" weight="semibold">
          {placeName}
        </AppText>
      )}
      {step === 'review' ? (
        <ReviewStep
          {...stepProps}
          isEdit={isEdit}
          pushToOsm={pushToOsm}
          onInputLayout={onInputLayout}
          onOpenQuestion={correctQuestion}
        />
      ) : (
        <QuestionStep
          {...stepProps}
          question={step}
          onInputLayout={onInputLayout}
          onConfirmKnown={() =>
            submitAnswer(step, definition.knownAnswers[step])
          }
          onSubmit={canSubmit ? submitStep : undefined}
        />
      )}

      <LeaveConfirmation
        hasChanges={form.hasChanges}
        onDiscard={form.discardDraft}
      />
    </ScreenLayout>
  );
}
