import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {listDroppedFields} from '@/domain/measurementForm';

import {formatAnswer, formatFieldLabel} from '../questionText';
import type {StepProps} from '../stepProps';
import {KnownAnswerRow} from './KnownAnswerRow';

/** Lists the known values that saving would remove. Renders nothing when there are none. */
export function DroppedAnswersCard({
  category,
  definition,
  answers,
  onAnswer,
}: StepProps) {
  const {t, i18n} = useTranslation('measure');
  const {knownAnswers} = definition;
  const fields = listDroppedFields(definition, answers);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Card tone="outlined" padding="none" className="p-1">
      <Notice
        isAnnounced
        tone="warning"
        title={t('review.droppedTitle', {count: fields.length})}
        message={t('review.droppedMessage')}
      />
      <View className="px-2.5 pt-1">
        {fields.map(field => (
          <KnownAnswerRow
            key={field}
            label={formatFieldLabel(field, category, i18n)}
            value={formatAnswer(field, knownAnswers, i18n) ?? ''}
            onConfirm={() => onAnswer(field, knownAnswers[field])}
          />
        ))}
      </View>
    </Card>
  );
}
