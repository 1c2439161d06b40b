import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ScreenHeader} from '@/components/ScreenHeader';
import type {Question} from '@/domain/measurementAnswers';
import type {FormStep} from '@/domain/measurementForm';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {placeName: string; questions: Question[]; step: FormStep};

export function FormHeader({placeName, questions, step}: Props) {
  const {t} = useTranslation('measure');
  const isLargeText = useIsLargeText();
  const isReview = step === 'review';
  const total = questions.length;
  const position = isReview ? total : questions.indexOf(step) + 1;

  const counter = (
    <AppText
      aria-hidden
      size="secondary"
      color="textSecondary"
      className="pr-3">
      {isReview
        ? t('progress.review')
        : t('progress.position', {position, total})}
    </AppText>
  );
  return (
    <>
      <ScreenHeader
        leading="close"
        // With large text a long name would fill the screen, so FormSection scrolls it.
        title={isLargeText ? undefined : placeName}
        trailing={counter}
      />
      <View
        accessible
        role="progressbar"
        aria-label={
          isReview
            ? t('progress.review')
            : t('progress.label', {position, total})
        }
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={position}
        className="flex-row gap-1 px-5 pb-2">
        {questions.map((question, index) => (
          <View
            key={question}
            className={clsx(
              'h-1.5 flex-1 rounded-full border border-outline',
              index < position ? 'bg-primary' : 'bg-placeholder',
            )}
          />
        ))}
      </View>
    </>
  );
}
