import {useIsFocused, useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';

type Props = PropsWithChildren<{title: string; trailing: ReactNode}>;

export function ViewerLayout({title, trailing, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-surfaceInverse"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <IconButton
          icon={X}
          color="textInverse"
          label={t('close')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          weight="semibold"
          color="textInverse"
          className="flex-1 text-center">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}
