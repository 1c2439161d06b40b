import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {OptionTiles} from '@/components/OptionTiles';
import {
  getLengthRange,
  isChoiceQuestion,
  type Question,
} from '@/domain/measurementAnswers';

import {KnownAnswerRow} from '../components/KnownAnswerRow';
import {LengthField} from '../components/LengthField';
import {QuestionGuide} from '../components/QuestionGuide';
import {CHOICE_KEYS, formatAnswer, getQuestionVariant} from '../questionText';
import type {StepProps} from '../stepProps';

const CHOICES = {
  hasRamp: ['yes', 'no', 'portable'],
  toiletAccessible: ['yes', 'no'],
} as const;

const CHOICE_ICONS = {yes: CircleCheck, no: CircleX, portable: BellRing};

type Props = StepProps & {
  question: Question;
  onInputLayout: ViewProps['onLayout'];
  onConfirmKnown: () => void;
  /** undefined while the answer is empty or invalid. */
  onSubmit: (() => void) | undefined;
};

export function QuestionStep({
  category,
  definition,
  answers,
  onAnswer,
  question,
  onInputLayout,
  onConfirmKnown,
  onSubmit,
}: Props) {
  const {t, i18n} = useTranslation('measure');
  const variant = getQuestionVariant(question, category);
  const label = t(`question.${variant}.label`);
  const knownValue = formatAnswer(question, definition.knownAnswers, i18n);
  const maxLengthCm = isChoiceQuestion(question)
    ? undefined
    : getLengthRange(question).max;

  return (
    <>
      <QuestionGuide variant={variant} />
      {knownValue !== null && (
        <Card tone="outlined" padding="rows">
          <KnownAnswerRow
            label={t('known.title')}
            value={knownValue}
            onConfirm={onConfirmKnown}
          />
        </Card>
      )}
      {isChoiceQuestion(question) ? (
        <OptionTiles<string>
          label={label}
          options={CHOICES[question].map(value => ({
            value,
            icon: CHOICE_ICONS[value],
            label: i18n.t(CHOICE_KEYS[value]),
          }))}
          value={answers[question]}
          onChange={choice => onAnswer(question, choice)}
        />
      ) : (
        <View onLayout={onInputLayout}>
          <LengthField
            question={question}
            label={label}
            text={answers[question]}
            onChangeText={text => onAnswer(question, text)}
            onSubmit={onSubmit}
          />
        </View>
      )}
      <View className="flex-row gap-2">
        <Icon icon={Lightbulb} size={18} color="textSecondary" />
        <AppText size="caption" color="textSecondary" className="flex-1">
          {t(`question.${variant}.tip`, {max: maxLengthCm})}
        </AppText>
      </View>
    </>
  );
}
