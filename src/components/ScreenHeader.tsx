import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useInitialFocus} from '@/hooks/useInitialFocus';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to navigation.goBack. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** For a step that replaces another in the same screen, where the system moves no focus. */
  shouldFocusTitle?: boolean;
};

export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  trailing,
  shouldFocusTitle = false,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const titleRef = useInitialFocus();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={t(leading)}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText
            ref={shouldFocusTitle ? titleRef : undefined}
            role="heading"
            weight="semibold"
            className={clsx(!isLargeText && 'text-center')}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View
        className={clsx(
          'flex-row items-center justify-end',
          !isLargeText && 'min-w-11',
        )}>
        {trailing}
      </View>
    </View>
  );
}
