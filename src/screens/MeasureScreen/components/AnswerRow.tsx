import {clsx} from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon, type IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {ROW_CLASSES} from '@/components/RowContent';
import type {Category} from '@/domain/categories';
import {
  type Answers,
  isAnswerInvalid,
  type Question,
} from '@/domain/measurementAnswers';
import {joinLabels} from '@/i18n/joinLabels';

import {formatAnswer, formatFieldLabel} from '../questionText';

const QUESTION_ICONS: Record<Question, IconComponent> = {
  doorWidthCm: MoveHorizontal,
  stepHeightCm: MoveVertical,
  hasRamp: TriangleRight,
  toiletAccessible: CATEGORY_ICONS.toilet,
  toiletDoorCm: MoveHorizontal,
  bayWidthCm: MoveHorizontal,
  bayLengthCm: MoveVertical,
};

const APPEARANCES = {
  answered: {tone: 'primary', color: 'text', weight: 'bold'},
  skipped: {tone: 'neutral', color: 'textSecondary', weight: 'regular'},
  invalid: {tone: 'danger', color: 'notAccessible', weight: 'bold'},
} as const;

type Props = {
  question: Question;
  category: Category;
  answers: Answers;
  hasDivider: boolean;
  onPress: () => void;
};

export function AnswerRow({
  question,
  category,
  answers,
  hasDivider,
  onPress,
}: Props) {
  const {t, i18n} = useTranslation('measure');
  const label = formatFieldLabel(question, category, i18n);
  const answer = formatAnswer(question, answers, i18n);
  const missingReason = isAnswerInvalid(question, answers)
    ? 'invalid'
    : 'skipped';
  const value = answer ?? t(`review.${missingReason}`);
  const {tone, color, weight} =
    APPEARANCES[answer === null ? missingReason : 'answered'];

  return (
    <AppPressable
      role="button"
      label={joinLabels(label, value)}
      onPress={onPress}
      className={clsx(ROW_CLASSES, hasDivider && 'border-b border-divider')}>
      <IconTile icon={QUESTION_ICONS[question]} tone={tone} size="small" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText weight="medium" className="max-w-full">
          {label}
        </AppText>
        <AppText weight={weight} color={color} className="max-w-full">
          {value}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={20} color="textSecondary" />
    </AppPressable>
  );
}
