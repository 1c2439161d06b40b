import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to navigation.goBack. */
  onBack?: () => void;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  trailing,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={t(leading)}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" weight="semibold" className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">
        {trailing}
      </View>
    </View>
  );
}
