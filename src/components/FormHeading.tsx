import {View} from 'react-native';

import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppText} from './AppText';

export function FormHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}) {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1">
      <AppText
        role="heading"
        size={isLargeText ? 'subtitle' : 'title'}
        weight="bold">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
}
