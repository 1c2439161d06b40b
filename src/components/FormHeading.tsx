import {View} from 'react-native';

import {AppText} from './AppText';

export function FormHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}) {
  return (
    <View className="gap-1">
      <AppText role="heading" size="title" weight="bold">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
}
