import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

import type {QuestionVariant} from '../questionText';
import {useIsKeyboardVisible} from '../useIsKeyboardVisible';
import {QuestionIllustration} from './illustrations/QuestionIllustration';

/** The question, its instruction and its illustration, compact while the keypad is open. */
export function QuestionGuide({variant}: {variant: QuestionVariant}) {
  const {t} = useTranslation('measure');
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTextCompact = isKeyboardVisible || isLargeText;
  const isRow = isKeyboardVisible && !isLargeText;
  const title = t(`question.${variant}.title`);
  const instruction = t(`question.${variant}.instruction`);
  useAnnouncement(joinLabels(title, instruction));

  return (
    <View className="gap-1.5">
      <AppText
        role="heading"
        size={isTextCompact ? 'subtitle' : 'title'}
        weight="bold">
        {title}
      </AppText>
      <View className={clsx('gap-4', isRow && 'flex-row items-center')}>
        <AppText
          size={isTextCompact ? 'secondary' : 'body'}
          color="textSecondary"
          className={clsx(isRow && 'flex-1')}>
          {instruction}
        </AppText>
        <View className={clsx(isRow && 'w-[124px]')}>
          <QuestionIllustration
            variant={variant}
            isCompact={isKeyboardVisible}
          />
        </View>
      </View>
    </View>
  );
}
