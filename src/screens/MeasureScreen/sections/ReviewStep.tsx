import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {OsmPushField} from '@/components/osm/OsmPushField';
import {TextField} from '@/components/TextField';
import {
  isAnswered,
  MAX_NOTE_LENGTH,
  type Question,
} from '@/domain/measurementAnswers';
import {listApplicableQuestions, validateForm} from '@/domain/measurementForm';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AnswerRow} from '../components/AnswerRow';
import {DroppedAnswersCard} from '../components/DroppedAnswersCard';
import type {StepProps} from '../stepProps';

type Props = StepProps & {
  isEdit: boolean;
  pushToOsm: boolean;
  onInputLayout: ViewProps['onLayout'];
  onOpenQuestion: (question: Question) => void;
};

export function ReviewStep({
  isEdit,
  pushToOsm,
  onInputLayout,
  onOpenQuestion,
  ...stepProps
}: Props) {
  const {t} = useTranslation('measure');
  const {category, definition, answers, onAnswer} = stepProps;
  const questions = listApplicableQuestions(definition, answers);
  const isLargeText = useIsLargeText();
  const title = t(isEdit ? 'review.editTitle' : 'review.title');
  useAnnouncement(title);

  return (
    <>
      <View className="gap-1.5">
        <AppText
          role="heading"
          size={isLargeText ? 'heading' : 'title'}
          weight="bold">
          {title}
        </AppText>
        <AppText color="textSecondary">{t('review.instruction')}</AppText>
      </View>
      {validateForm(definition, answers) === 'empty' && (
        <Notice
          isAnnounced
          tone="warning"
          message={t(
            isAnswered('entranceNote', answers)
              ? 'review.noteOnly'
              : 'review.empty',
          )}
        />
      )}
      <DroppedAnswersCard {...stepProps} />
      <Card tone="outlined" padding="rows">
        {questions.map((question, index) => (
          <AnswerRow
            key={question}
            question={question}
            category={category}
            answers={answers}
            hasDivider={index < questions.length - 1}
            onPress={() => onOpenQuestion(question)}
          />
        ))}
      </Card>
      <OsmPushField category={category} pushToOsm={pushToOsm} isEdit={isEdit} />
      {!category.isParking && (
        <View onLayout={onInputLayout}>
          <TextField
            multiline
            label={t('note.label')}
            placeholder={
              category.hasEntrance ? t('note.placeholder') : undefined
            }
            hint={t('note.hint', {
              length: answers.entranceNote.length,
              max: MAX_NOTE_LENGTH,
            })}
            maxLength={MAX_NOTE_LENGTH}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            value={answers.entranceNote}
            onChangeText={text => onAnswer('entranceNote', text)}
          />
        </View>
      )}
    </>
  );
}
